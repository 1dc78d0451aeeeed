import { exportJobs } from "../reports/export/exportJobs";
import { assertSharingAvailable } from "./assertSharingAvailable";
import { createTaskStore } from "./createTaskStore";

/** A task store with `completedExport`, a request with its ZIP, which can be shared until it is dismissed. */
export function createExportStore({ services, database }) {
  const store = createTaskStore("export");

  store.setState({
    completedExport: null,
    dismissExport: () => store.setState({ completedExport: null }),
    shareExport: () => services.sharingService.shareFile(store.getState().completedExport.zipPath, "application/zip"),

    /** `request` is `{ jobIds, title, customerId? }`. */
    runExport: (request, localizer) =>
      store.getState().runTask({ done: 0, total: request.jobIds.length }, async (taskOptions) => {
        store.setState({ completedExport: null });
        await assertSharingAvailable(services.sharingService, "archive:errors.sharingUnavailable");
        const result = await exportJobs({ services, database }, { ...request, ...taskOptions }, localizer);
        store.setState({ completedExport: { ...request, ...result } });
      }),
  });
  return store;
}
