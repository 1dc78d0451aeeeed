import { fireEvent, screen } from "@testing-library/react-native";
import { finishSampleJob } from "../../../dev/sampleData/finishSampleJob";
import { createFinishedQuickJob } from "../../../dev/sampleData/sampleArchive";
import { createSampleCustomer } from "../../../dev/sampleData/sampleBuildings";
import { createMeasuredBuildingJob } from "../../../dev/sampleData/sampleReportJobs";
import { listSharedEntryNames, openArchive, waitForExportEnd } from "../../../test/support/archiveScreen";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  enterText,
  openScreen,
  pressButton,
  pressButtonTwice,
  pressControl,
  restartApp,
} from "../../../test/support/renderApp";
import { listExportRuns } from "../../../test/support/runExport";

const JOB_TITLES = ["Lindenallee 14", "Boiler", "Cellar"];

let environment;
let customerId;

beforeEach(async () => {
  environment = await createTestEnvironment();
  const { database } = environment;
  customerId = await database.write((connection) => createSampleCustomer(connection));
  const { jobId } = await database.write((connection) => createMeasuredBuildingJob(connection, { customerId }));
  await finishSampleJob(environment, jobId);
  await createFinishedQuickJob(environment, {
    name: "Boiler",
    location: "Mühlweg 3",
    finishedAt: new Date(2027, 0, 5, 23, 30).toISOString(),
  });
  await createFinishedQuickJob(environment, { name: "Cellar", finishedAt: "2026-11-15T12:00:00.000Z" });
});

function listShownJobs() {
  return JOB_TITLES.filter((title) => screen.queryByLabelText(new RegExp(`^Select ${title},`)));
}

async function startExportOfAll() {
  await openArchive(environment);
  await pressButton("Select all");
  await pressButton("Export selected");
}

describe("the list", () => {
  beforeEach(() => openArchive(environment));

  test("has a heading for each month, newest first", () => {
    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

    expect(headings).toStrictEqual(["Archive", "January 2027", "November 2026"]);
  });

  test("opens a job's report on a tap", async () => {
    await pressButton(/Boiler/);

    expect(await screen.findByRole("button", { name: "Share" })).toBeOnTheScreen();
  });

  test("keeps the signed name of a renamed building", async () => {
    await environment.database.write((connection) => connection.run("UPDATE buildings SET name = 'Renamed'"));

    await enterText("Search reports", "lindenallee");

    expect(listShownJobs()).toStrictEqual(["Lindenallee 14"]);
  });

  test("is narrowed by a search", async () => {
    await enterText("Search reports", "muhlweg");

    expect(listShownJobs()).toStrictEqual(["Boiler"]);
  });

  test("is complete again after a search without a match is cleared", async () => {
    await enterText("Search reports", "Hafenweg");

    await pressButton("Show all reports");

    expect(listShownJobs()).toStrictEqual(JOB_TITLES);
  });

  test("is narrowed by a date preset", async () => {
    await pressButton("Date");
    await pressControl("radio", "Last year");

    expect(listShownJobs()).toStrictEqual(["Cellar"]);
  });

  test.each([[["2", "5"]], [["5", "2"]], [["5"]]])("is narrowed by the calendar days %j", async (days) => {
    await pressButton("Date");
    await pressButton(/Choose dates/);
    for (const day of days) {
      await pressButton(day);
    }
    await pressButton("Show reports");

    expect(listShownJobs()).toStrictEqual(["Boiler"]);
  });

  test.each([
    ["Customer", "customers", /Wohnbau Nord/],
    ["Building", "buildings", /Lindenallee 14/],
  ])("is narrowed by an archived %s", async (filterLabel, tableName, recordName) => {
    await environment.database.write((connection) => connection.run(`UPDATE ${tableName} SET is_archived = 1`));

    await pressButton(filterLabel);
    await pressButton(recordName);

    expect(listShownJobs()).toStrictEqual(["Lindenallee 14"]);
  });
});

describe("the export", () => {
  test("leaves out selected jobs that a filter hides", async () => {
    await openArchive(environment);
    await pressButton("Select all");
    await enterText("Search reports", "boiler");

    await pressButton("Export selected");
    await waitForExportEnd();

    expect(await listSharedEntryNames(environment)).toEqual([expect.stringMatching(/^Boiler/), "Measurements.csv"]);
  });

  test("runs once after a double tap", async () => {
    await openArchive(environment);
    await pressControl("checkbox", /Cellar/);

    await pressButtonTwice("Export selected");
    await waitForExportEnd();

    expect(await listExportRuns(environment)).toMatchObject([{ total: 1, status: "done" }]);
  });

  test("can be shared again after the share sheet was dismissed", async () => {
    await startExportOfAll();
    await waitForExportEnd();

    await pressButton("Share ZIP");

    expect(environment.services.sharingService.shareFile).toHaveBeenCalledTimes(2);
    expect(await listSharedEntryNames(environment)).toHaveLength(4);
  });

  test("does not open the share sheet over another screen", async () => {
    await openArchive(environment);
    await pressButton("Select all");
    fireEvent.press(screen.getByRole("button", { name: "Export selected" }));

    await openScreen("Settings");
    await waitForExportEnd();

    expect(screen.getByRole("alert")).toHaveTextContent("Your export is ready to share in the Archive.");
    expect(environment.services.sharingService.shareFile).not.toHaveBeenCalled();
  });

  test("of the whole archive is not offered on a customer's screen", async () => {
    await startExportOfAll();
    await waitForExportEnd();

    await openScreen("Customer", { customerId });

    expect(screen.getByRole("button", { name: "New building" })).toBeOnTheScreen();
  });

  test("says so when sharing is unavailable", async () => {
    environment.simulatedDevice.setState({ isSharingAvailable: false });

    await startExportOfAll();

    expect(screen.getByRole("alert")).toHaveTextContent(/Sharing is not available.*Your reports stay in the archive/);
  });

  test("of a customer holds only that customer's jobs", async () => {
    await openArchive(environment);
    await openScreen("Customer", { customerId });

    await pressButton(/Export all jobs/);
    await waitForExportEnd();

    expect(await listSharedEntryNames(environment)).toEqual([
      expect.stringMatching(/^Lindenallee 14/),
      "Measurements.csv",
    ]);
  });
});

describe("after a kill during an export, the next start", () => {
  beforeEach(async () => {
    const { fileStorage } = environment.services;
    // A killed process never continues, so the second PDF never opens.
    fileStorage.openReader = jest.fn(() => new Promise(() => {})).mockImplementationOnce(fileStorage.openReader);
    await startExportOfAll();
    await waitForExportEnd();
    expect(fileStorage.listFiles("temporary")).toHaveLength(2);
    await restartApp(environment);
  });

  test("removes the partial files", () => {
    expect(environment.services.fileStorage.listFiles("temporary")).toEqual([]);
  });

  test("records the run as failed", async () => {
    expect(await listExportRuns(environment)).toMatchObject([{ total: 3, done: 1, status: "failed" }]);
  });
});
