import { fireEvent, screen } from "@testing-library/react-native";
import { FAKE_MULTIMETER } from "../../../dev/fakeSensorDevices";
import { runnerDataSets } from "../../../dev/sampleData/sets/runnerDataSets";
import { connectFakeSensor } from "../../../test/support/connectFakeSensor";
import { TIGHTNESS_TEST } from "../../../test/support/createRunnerDriver";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  advanceTime,
  changeAppState,
  openScreen,
  pressButton,
  pressButtons,
  renderApp,
  restartApp,
} from "../../../test/support/renderApp";
import { openQuickPoint } from "../../../test/support/runnerScreen";

const STAGE_DURATION_MS = 600_000;

/** The headline of the result precedes the findings, which have outcomes of their own. */
async function findOutcome() {
  const [outcomeElement] = await screen.findAllByText(/^(Pass|Fail|Incomplete)$/);
  return outcomeElement;
}

async function waitInBackground(durationMs) {
  await changeAppState("background");
  await advanceTime(durationMs);
  await changeAppState("active");
  await advanceTime(2000);
}

/** The stabilisation passes in the background, which spares the test 600 renders. */
async function completeStabilisation(waveform, { pressurePa = null } = {}) {
  const { fakeSensor } = await openQuickPoint(TIGHTNESS_TEST, { device: FAKE_MULTIMETER });
  fakeSensor.setWaveform(waveform);
  fakeSensor.setValue("pressure", pressurePa);
  await advanceTime(1000);
  await pressButtons("Confirm and zero", "Confirm", "Next", "Start");
  await waitInBackground(STAGE_DURATION_MS);
}

describe("gas tightness test", () => {
  test("a tight pipe passes despite a phone call in the middle", async () => {
    await completeStabilisation("tightPipe");

    await advanceTime(10_000);
    await waitInBackground(580_000);
    await advanceTime(10_000);
    await pressButtons("Yes", "Yes", "Confirm");

    expect(await findOutcome()).toHaveTextContent("Pass");
  });

  test("a leaking pipe fails", async () => {
    await completeStabilisation("leakingPipe");

    await advanceTime(STAGE_DURATION_MS + 1000);
    await pressButtons("Yes", "Yes", "Confirm");

    expect(await findOutcome()).toHaveTextContent("Fail");
  });

  test("shows the drop so far", async () => {
    await completeStabilisation("leakingPipe");

    await advanceTime(25_000);

    expect(screen.getByText("Drop so far: 0.3 hPa")).toBeOnTheScreen();
  });

  test("a pipe that was never pressurised fails despite its steady reading", async () => {
    await completeStabilisation("tightPipe", { pressurePa: 0 });

    await pressButton("Start anyway");
    await advanceTime(10_000);
    await waitInBackground(STAGE_DURATION_MS);
    await pressButtons("End as failed", "Confirm");

    expect(await findOutcome()).toHaveTextContent("Fail");
  });

  test("a test that is stopped early is incomplete", async () => {
    await completeStabilisation("tightPipe");
    await advanceTime(20_000);

    await pressButtons("Stop", "Stop now", "Yes", "Yes", "Confirm");

    expect(await findOutcome()).toHaveTextContent("Incomplete");
  });
});

describe("hot tap in a planned job", () => {
  let environment;

  beforeEach(async () => {
    environment = await createTestEnvironment();
    const routeParams = await runnerDataSets.plannedPoint(environment);
    environment.fakeSensor.setWaveform("warmingTap");
    await connectFakeSensor(environment);
    await renderApp(environment);
    await openScreen("Runner", routeParams);
  });

  async function measureTap() {
    await pressButtons("Confirm", "Start");
    await advanceTime(31_000);
  }

  test("announces the change of room", () => {
    expect(screen.getByText("Flat 4 › Bathroom")).toBeOnTheScreen();
  });

  test("shows the planning note", () => {
    expect(screen.getByText("Use the basin tap, not the shower mixer.")).toBeOnTheScreen();
  });

  test("the warming tap passes", async () => {
    await measureTap();

    expect(await findOutcome()).toHaveTextContent("Pass");
  });

  test("reaches the next point in three taps", async () => {
    const pressSpy = jest.spyOn(fireEvent, "press");

    await measureTap();
    await pressButton("Next point");

    expect(screen.getByText("Flat 5 › Kitchen")).toBeOnTheScreen();
    expect(pressSpy).toHaveBeenCalledTimes(3);
  });

  test("continues at the same step after a restart", async () => {
    await pressButton("Confirm");

    await restartApp(environment);
    await pressButton("Continue");

    expect(screen.getByText("2nd floor › Flat 4 › Bathroom")).toBeOnTheScreen();
    expect(screen.getByText("Step 2 of 2")).toBeOnTheScreen();
  });

  test("has the flushed samples of a run after a restart", async () => {
    await pressButtons("Confirm", "Start");
    await advanceTime(10_500);

    await restartApp(environment);
    await pressButton("Continue");

    expect(screen.getByText(/Your 10 samples are saved/)).toBeOnTheScreen();
  });

  test("a photo taken after the run has ended belongs to the point that opened the camera", async () => {
    await pressButtons("Confirm", "Start", "Add photo");
    await advanceTime(35_000);

    await pressButtons("Take photo", "Done");

    expect(await screen.findByText("1 of 10")).toBeOnTheScreen();
  });

  test("skipping during a run leads to the next point once it is confirmed", async () => {
    await pressButtons("Confirm", "Start");
    await advanceTime(5000);

    await pressButtons("Skip point", "Choose a reason", "No access");

    expect(await screen.findByText("Flat 5 › Kitchen")).toBeOnTheScreen();
  });
});
