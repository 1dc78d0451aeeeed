import { screen } from "@testing-library/react-native";
import { createFinishedQuickJobs } from "../../dev/sampleData/sampleArchive";
import { advanceUntilText, listSharedEntryNames, openArchive, waitForExportEnd } from "../support/archiveScreen";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { pressButton } from "../support/renderApp";
import { listExportRuns } from "../support/runExport";

describe("acceptance 11: exporting 50 finished jobs", () => {
  let environment;

  beforeEach(async () => {
    environment = await createTestEnvironment();
    await createFinishedQuickJobs(environment, 50);
    await openArchive(environment);
    await pressButton("Select all");
    await pressButton("Export selected");
  });

  test("the progress counts to 50", async () => {
    await advanceUntilText("25/50");
    await advanceUntilText("50/50");

    expect(screen.getByRole("progressbar", { name: "Exporting reports" })).toHaveAccessibilityValue({ now: 100 });
  });

  test("Cancel stops the export", async () => {
    await advanceUntilText("10/50");

    await pressButton("Cancel");
    await waitForExportEnd();

    expect(await listExportRuns(environment)).toMatchObject([{ total: 50, done: 10, status: "cancelled" }]);
    expect(environment.services.sharingService.shareFile).not.toHaveBeenCalled();
  });

  test("a completed run offers a ZIP of 50 PDFs with the CSV", async () => {
    await waitForExportEnd();

    const extensions = (await listSharedEntryNames(environment)).map((name) => name.split(".").at(-1));
    expect(extensions).toEqual([...Array(50).fill("pdf"), "csv"]);
  });
});
