import { fireEvent, screen } from "@testing-library/react-native";
import { finishSampleJob } from "../../../../dev/sampleData/finishSampleJob";
import { createSampleCustomer } from "../../../../dev/sampleData/sampleBuildings";
import { createSamplePlannedJob, createSampleQuickJob } from "../../../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../../../test/support/jobFixtures";
import {
  enterText,
  openScreen,
  pressButton,
  pressButtons,
  pressControl,
  renderApp,
  waitUntilSettled,
} from "../../../../test/support/renderApp";
import { signAndFinish } from "../../../../test/support/signJob";
import { simulateWriteFailure } from "../../../../test/support/simulateWriteFailure";
import { attachCustomer, getJob } from "../../../database/jobs";

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

async function openOverview({ jobId }) {
  await renderApp(fixtures);
  await openScreen("JobOverview", { jobId });
}

const openDraft = async () => openOverview(await fixtures.write(createSamplePlannedJob, { unitCount: 2 }));

describe("an open job", () => {
  test("skips a whole unit as No access in two taps", async () => {
    await openDraft();

    await pressButtons("Flat 1, 4 open", "No access");

    expect(screen.getByRole("button", { name: "Flat 1, Skipped" })).toBeVisible();
  });

  test("continues in the next unit after the runner skips a whole one", async () => {
    await openDraft();
    await pressButtons("Start in Flat 1", "Skip point");

    await pressControl("radio", "Whole unit");
    await pressButton("No access");

    expect(await screen.findByText("1st floor › Flat 2 › Kitchen")).toBeVisible();
  });

  test("keeps a typed skip reason when the write fails", async () => {
    await openDraft();
    await pressButtons("Flat 1, 4 open", "Skip…", "Other reason");
    await enterText("Reason", "Dog in the hall");

    simulateWriteFailure(fixtures);
    await pressButton("Skip");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Dog in the hall");
  });

  test("takes a skipped unit up again", async () => {
    await openOverview(await fixtures.createMeasuredJob({ lockedUnits: ["Flat 1"] }));

    await pressButtons("Flat 1, Skipped", "Take up again");

    expect(screen.getByRole("button", { name: "Continue in Flat 1" })).toBeVisible();
  });

  test("jumps to any point", async () => {
    await openDraft();

    await pressButton("Flat 2, 4 open");
    fireEvent.press(screen.getAllByText("Bathroom")[0]);
    await waitUntilSettled();

    expect(await screen.findByText("1st floor › Flat 2 › Bathroom")).toBeVisible();
  });

  test("filters the units by their failed points", async () => {
    await openOverview(await fixtures.createMeasuredJob({ failingUnits: ["Flat 2"] }));

    await pressControl("radio", "Failed");

    expect(screen.getByRole("button", { name: /^Flat/ })).toHaveAccessibleName("Flat 2, 2 fail");
  });

  test("renders only the first floors of 2,000 points", async () => {
    await openOverview(await fixtures.write(createSamplePlannedJob, { floorCount: 50, unitCount: 10 }));

    expect(screen.getAllByText(/^Flat \d+$/).length).toBeLessThan(100);
  });

  test("attaches a customer to a quick job", async () => {
    await fixtures.write(createSampleCustomer);
    await openOverview(await fixtures.write(createSampleQuickJob));

    await pressButtons("Attach customer", /^Wohnbau Nord/);

    expect(screen.getByText("Wohnbau Nord · 1 point")).toBeVisible();
  });

  test("returns to Home without the job after deleting it", async () => {
    await openDraft();

    await pressButtons("More actions", "Delete job", "Delete");

    expect(screen.getByRole("heading", { name: "Gaugebook" })).toBeVisible();
    expect(screen.queryByText("Lindenallee 14")).toBeNull();
  });
});

describe("a finished job", () => {
  let job;

  beforeEach(async () => {
    job = await fixtures.createFinishedJob({ lockedUnits: ["Flat 2"] });
    await openOverview(job);
  });

  test("offers no action on a unit", async () => {
    await pressButton("Flat 2, Skipped");

    expect(screen.queryByRole("button", { name: /Take up again|Add here/ })).toBeNull();
  });

  test("stays finished when Reopen is cancelled", async () => {
    await pressButtons("More actions", "Reopen", "Cancel");

    expect((await fixtures.read(getJob, job.jobId)).status).toBe("finished");
  });

  test("can be signed again as revision 2 after Reopen", async () => {
    await pressButtons("More actions", "Reopen", "Reopen", "Sign off");
    await signAndFinish();

    expect(await fixtures.read(getJob, job.jobId)).toMatchObject({ status: "finished", revision: 2 });
  });

  test("opens a follow-up job with the skipped unit", async () => {
    await pressButtons("More actions", /^Create follow-up job/);

    expect(await screen.findByRole("button", { name: /^Flat/ })).toHaveAccessibleName("Flat 2, 4 open");
  });
});

test("a quick job that was signed for a customer offers no other customer", async () => {
  const { jobId } = await fixtures.write(createSampleQuickJob, { values: 62 });
  await fixtures.write(attachCustomer, jobId, await fixtures.write(createSampleCustomer));
  await finishSampleJob(fixtures, jobId);
  await openOverview({ jobId });

  await pressButton("More actions");

  expect(screen.queryByText("Change customer", { includeHiddenElements: true })).toBeNull();
});
