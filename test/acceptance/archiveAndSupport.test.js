import { screen } from "@testing-library/react-native";
import { createFinishedQuickJobs } from "../../dev/sampleData/sampleArchive";
import { advanceUntilText, listSharedEntryNames, openArchive, waitForExportEnd } from "../support/archiveScreen";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { enterText, pressButton, pressControl, renderApp } from "../support/renderApp";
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

describe("acceptance 12: searching the support centre offline", () => {
  beforeEach(async () => {
    jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
    await renderApp(await createTestEnvironment());
    await pressControl("tab", "Support");
    await enterText("Search help", "pairing");
  });

  test("the matching article is listed with an excerpt", () => {
    expect(screen.getByRole("button", { name: /Pairing a module/ })).toHaveTextContent(
      /Pairing happens inside Gaugebook/,
    );
  });

  test("the matching article opens", async () => {
    await pressButton(/Pairing a module/);

    expect(screen.getByText("Switch the module on and hold it close to the phone.")).toBeOnTheScreen();
  });
});
