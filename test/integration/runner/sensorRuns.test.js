import { FAKE_MULTIMETER } from "../../../dev/fakeSensorDevices";
import { createRunnerDriver, TIGHTNESS_TEST, TIMED_LOG } from "../../support/createRunnerDriver";

async function startTimedLog(conditions = {}) {
  const runner = await createRunnerDriver(TIMED_LOG, { device: FAKE_MULTIMETER });
  runner.simulatedDevice.setState(conditions);
  await runner.runAction("startSensorRun");
  return runner;
}

async function startStabilisation(pressurePa) {
  const runner = await createRunnerDriver(TIGHTNESS_TEST, { device: FAKE_MULTIMETER });
  await runner.setSensorValue("pressure", 100);
  await runner.runAction("zeroSensor");
  await runner.answerSteps(true, true);
  await runner.setSensorValue("pressure", pressurePa);
  await runner.runAction("startSensorRun");
  return runner;
}

describe("starting", () => {
  test.each([
    [49_999_999, "idle"],
    [50_000_000, "running"],
  ])("with %i free bytes the recorder is %s", async (freeByteCount, expectedStatus) => {
    const runner = await startTimedLog({ freeByteCount });

    expect(runner.getState().recorderStatus).toBe(expectedStatus);
  });

  test("accepting the storage warning starts the run", async () => {
    const runner = await startTimedLog({ freeByteCount: 10_000_000 });

    await runner.runAction("acceptPrompt");

    expect(runner.getState().recorderStatus).toBe("running");
  });

  test("a run logs zeroed values", async () => {
    const runner = await startStabilisation(16_100);

    await runner.advanceTime(3000);

    expect((await runner.listRecordings())[0].samples[0].value).toBe(160);
  });
});

describe("stabilisation", () => {
  test("leads into its test by itself", async () => {
    const runner = await startStabilisation(16_100);

    await runner.advanceTime(602_000);

    expect(runner.getState()).toMatchObject({ step: { id: "test" }, recorderStatus: "running" });
  });

  test("prompts instead of starting a test below the test pressure", async () => {
    const runner = await startStabilisation(14_600);

    await runner.advanceTime(602_000);

    expect(runner.getState()).toMatchObject({
      recorderStatus: "idle",
      prompt: { kind: "startPressure", violation: { value: 145 } },
    });
  });

  test("can be repeated from that prompt", async () => {
    const runner = await startStabilisation(14_600);
    await runner.advanceTime(602_000);

    await runner.runAction("repeatStabilisation");

    expect(runner.getState()).toMatchObject({ step: { id: "stabilisation" }, recorderStatus: "idle" });
  });

  test("does not start the test after being stopped early", async () => {
    const runner = await startStabilisation(16_100);
    await runner.advanceTime(5000);

    await runner.runAction("stopSensorRun");

    expect(runner.getState()).toMatchObject({ step: { id: "test" }, recorderStatus: "idle" });
  });

  test("keeps logging while Stop waits for confirmation", async () => {
    const runner = await startStabilisation(16_100);

    await runner.runAction("requestSensorStop");

    expect(runner.getState()).toMatchObject({ recorderStatus: "running", prompt: { kind: "earlyStop" } });
  });
});

describe("interruptions", () => {
  test("Stop ends a log without limits at once, as partial", async () => {
    const runner = await startTimedLog();
    await runner.advanceTime(10_000);

    await runner.runAction("requestSensorStop");

    expect((await runner.getAttempt()).evaluation.isPartial).toBe(true);
  });

  test("a run is interrupted after a restart", async () => {
    const runner = await startTimedLog();
    await runner.advanceTime(10_000);

    await runner.restartStore(5000);

    expect(runner.getState().recorderStatus).toBe("interrupted");
  });

  test("a resumed run completes the point", async () => {
    const runner = await startTimedLog();
    await runner.advanceTime(10_000);
    await runner.restartStore(5000);

    await runner.runAction("resumeSensorRun");
    await runner.advanceTime(107_000);

    expect(runner.getState().isFinished).toBe(true);
  });

  test("a run whose final write failed is stored whole by a retry", async () => {
    const runner = await startTimedLog();
    runner.simulatedDevice.setState({ isWritingFailing: true });
    await runner.advanceTime(125_000);
    runner.simulatedDevice.setState({ isWritingFailing: false });

    await runner.runAction("stopSensorRun");

    expect(await runner.listRecordings()).toMatchObject([{ isPartial: false, statistics: { sampleCount: 121 } }]);
  });
});
