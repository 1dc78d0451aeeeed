import { fireEvent, screen } from "@testing-library/react-native";
import { createSamplePlannedJob, measureSampleTaps } from "../../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../../test/support/jobFixtures";
import {
  advanceTime,
  beginPress,
  enterText,
  openScreen,
  pressButton,
  pressButtons,
  renderApp,
  waitUntilSettled,
} from "../../../test/support/renderApp";
import { listJobPoints } from "../../database/jobPoints";

let fixtures;
let job;

beforeEach(async () => {
  fixtures = await createJobFixtures();
  job = await fixtures.write(createSamplePlannedJob, { unitCount: 1 });
  await fixtures.write(measureSampleTaps, job.jobPoints.slice(0, 1));
  await renderApp(fixtures);
});

describe("while the database is busy", () => {
  beforeEach(() => fixtures.simulatedDevice.setState({ isReadingStalled: true }));

  afterEach(() => {
    fixtures.simulatedDevice.setState({ isReadingStalled: false });
    return waitUntilSettled();
  });

  test("a job opens with its loading state", async () => {
    await pressButton(/Lindenallee 14/);

    expect(screen.getByRole("progressbar", { busy: true })).toBeOnTheScreen();
  });

  test("Continue shows a spinner", async () => {
    await pressButton("Continue");

    expect(screen.getByRole("button", { name: "Continue" })).toBeBusy();
  });
});

describe("in the first frame after a tap", () => {
  test("a tab is selected before its screen is rendered", async () => {
    await beginPress("tab", "Customers");

    expect(screen.getByRole("tab", { name: "Customers" })).toBeSelected();
    expect(screen.queryByRole("heading", { name: "Customers" })).not.toBeOnTheScreen();
  });

  test("a closed dialog leaves only its backdrop", async () => {
    await pressButtons("Settings", /^Language/);

    await beginPress("button", "Cancel");

    expect(screen.queryByRole("button", { name: "Cancel" })).not.toBeOnTheScreen();
    expect(screen.getByTestId("dialog-backdrop")).toBeOnTheScreen();
  });
});

describe("a second tap within that frame", () => {
  test("opens a screen that the tab change does not close", async () => {
    await beginPress("tab", "Customers");

    await beginPress("button", "Settings");
    await waitUntilSettled();

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  test("withdraws a backup by leaving its screen", async () => {
    await pressButton("Settings");
    await beginPress("button", /^Back up now/);

    await beginPress("button", "Back");
    await advanceTime(1000);

    expect(fixtures.services.sharingService.shareFile).not.toHaveBeenCalled();
  });

  test("does not submit a dialog again", async () => {
    await openScreen("Runner", { jobId: job.jobId, jobPointId: job.jobPoints[1].id });
    await pressButton("Add room/point here");
    await enterText("Point name", "Bidet");
    const addButton = screen.getByRole("button", { name: "Add" });
    await beginPress("button", "Add");

    fireEvent.press(addButton);
    await waitUntilSettled();

    const jobPoints = await fixtures.read(listJobPoints, job.jobId);
    expect(jobPoints.filter(({ name }) => name === "Bidet")).toHaveLength(1);
  });
});
