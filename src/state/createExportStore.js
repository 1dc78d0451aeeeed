import { exportJobs } from "../reports/export/exportJobs";
import { assertSharingAvailable } from "./assertSharingAvailable";
import { createTaskStore } from "./createTaskStore";

/** A task store with `completedExport`, the result of `exportJobs`, which can be shared until it is dismissed. */
export function createExportStore({ services, database }) {
  const store = createTaskStore("export");

  store.setState({
    completedExport: null,
    dismissExport: () => store.setState({ completedExport: null }),
    shareExport: () => services.sharingService.shareFile(store.getState().completedExport.zipPath, "application/zip"),

    runExport: (jobIds, title, localizer) =>
      store.getState().runTask({ done: 0, total: jobIds.length }, async (taskOptions) => {
        store.setState({ completedExport: null });
        await assertSharingAvailable(services.sharingService, "archive:errors.sharingUnavailable");
        const completedExport = await exportJobs({ services, database }, { jobIds, title, ...taskOptions }, localizer);
        store.setState({ completedExport });
      }),
  });
  return store;
}
