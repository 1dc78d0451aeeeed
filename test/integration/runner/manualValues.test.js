import { TEMPLATES } from "../../../src/procedures/templates";
import { getActiveReading, isRunOpen } from "../../../src/state/runner/runnerSelectors";
import { createRunnerDriver, FLUE_GAS_LOSS, LOAD_TEST, TIGHTNESS_TEST } from "../../support/createRunnerDriver";
import { REQUIRED_PARAMETERS } from "../../support/procedureAttempts";

async function startPressureHold(point, startText) {
  const runner = await createRunnerDriver(point);
  await runner.answerSteps(true, true, true);
  await runner.submitValue(startText);
  return runner;
}

async function completeCountdown(runner) {
  await runner.runAction("startManualRun");
  await runner.advanceTime(runner.getState().step.durationSec * 1000);
}

describe("validation", () => {
  test.each([
    ["", "blank"],
    ["-", "invalid"],
    ["1200.1", "outOfRange"],
    ["-50.1", "outOfRange"],
    ["1200", null],
    ["0", null],
  ])("the temperature %p has the error %p", async (text, expectedError) => {
    const runner = await createRunnerDriver({ templateId: "general-temperature" });

    await runner.submitValue(text);

    expect(runner.getState().manualError).toBe(expectedError);
  });

  test("a failed write keeps the text", async () => {
    const runner = await createRunnerDriver({ templateId: "general-temperature" });
    runner.simulatedDevice.setState({ isWritingFailing: true });

    await expect(runner.submitValue("-5.5")).rejects.toThrow();

    expect(runner.getState().manualText).toBe("-5.5");
  });

  test("a highest value below the lowest is refused", async () => {
    const runner = await createRunnerDriver({ templateId: "gas-flow-pressure", parameters: { pipeSection: "A" } });
    await runner.answerSteps(true, true);
    await runner.submitValue("23");
    await completeCountdown(runner);

    await runner.submitValue("22");
    await runner.submitValue("17");

    expect(runner.getState().manualError).toBe("minAboveMax");
  });
});

describe("timed runs", () => {
  test.each([
    [599_999, undefined],
    [600_000, "end"],
  ])("after %i ms the reading that is due is %p", async (elapsedMs, expectedRole) => {
    const runner = await startPressureHold(LOAD_TEST, "1.05");

    await runner.advanceTime(elapsedMs);

    expect(getActiveReading(runner.getState())?.role).toBe(expectedRole);
  });

  test("setting the clock forward does not shorten the countdown", async () => {
    const runner = await startPressureHold(LOAD_TEST, "1.05");

    jest.setSystemTime(Date.now() + 3_600_000);
    await runner.advanceTime(1000);

    expect(runner.getState().manualElapsedMs).toBe(1000);
  });

  test("a start value below the test pressure prompts before the countdown starts", async () => {
    const runner = await startPressureHold(LOAD_TEST, "0.9");

    expect(runner.getState()).toMatchObject({ manualElapsedMs: null, prompt: { kind: "startPressure" } });
  });

  test("time that only the wall clock measured has to be confirmed", async () => {
    const runner = await startPressureHold(LOAD_TEST, "1.05");
    await runner.runAction("suspend");

    jest.setSystemTime(Date.now() + 3_600_000);
    await runner.runAction("resume");

    expect(runner.getState().prompt).toMatchObject({ kind: "unverifiedTime", elapsedMs: 3_600_000 });
  });

  test("selecting another channel stores the current text", async () => {
    const runner = await createRunnerDriver(FLUE_GAS_LOSS);
    await runner.answerSteps(true, true);
    await completeCountdown(runner);
    await runner.runAction("pressKey", "6", ".");

    await runner.runAction("selectReading", { index: 2, text: "" }, "en-GB");

    expect((await runner.listRecordings())[0].samples).toEqual([{ offsetMs: 30_000, value: 6 }]);
  });

  test("a run survives a restart", async () => {
    const runner = await startPressureHold(LOAD_TEST, "1.05");
    await runner.restartStore(700_000);

    await runner.submitValue("1.02");

    expect((await runner.listRecordings())[0].samples).toEqual([
      { offsetMs: 0, value: 1.05 },
      { offsetMs: 600_000, value: 1.02 },
    ]);
  });

  test("a run that is stopped early is incomplete", async () => {
    const runner = await startPressureHold(LOAD_TEST, "1.05");
    await runner.runAction("requestManualStop");
    await runner.runAction("acceptPrompt");

    await runner.answerSteps(true, true, true);

    expect((await runner.getAttempt()).evaluation).toMatchObject({ result: "none", isIncomplete: true });
  });

  test("the last value of a stabilisation starts its test from zero", async () => {
    const runner = await createRunnerDriver(TIGHTNESS_TEST);
    await runner.answerSteps(true, true, true);
    await completeCountdown(runner);

    await runner.submitValue("155");

    expect(runner.getState()).toMatchObject({ step: { id: "test" }, manualElapsedMs: 0 });
  });

  test("an earlier channel can be corrected until the last one is submitted", async () => {
    const runner = await createRunnerDriver(FLUE_GAS_LOSS);
    await runner.answerSteps(true, true);
    await completeCountdown(runner);
    await runner.submitValue("16");
    await runner.submitValue("140");

    await runner.runAction("selectReading", { index: 0, text: "" }, "en-GB");
    await runner.submitValue("6");
    await runner.submitValue("20");

    expect(runner.getState().evaluation.headline.value).toBe(6.4);
  });
});

// The formulas reject values that cannot come from flue gas or fresh air.
const TEXTS_BY_STEP_OR_CHANNEL = { baseline: "20.9", flueTemperature: "140", oxygen: "6" };

function performNextAction(runner) {
  const state = runner.getState();
  if (state.prompt) {
    return runner.runAction("acceptPrompt");
  }
  if (state.step.channels.length === 0) {
    return runner.answerSteps(state.step.expectedAnswer ?? true);
  }
  const reading = getActiveReading(state);
  if (reading) {
    return runner.submitValue(
      TEXTS_BY_STEP_OR_CHANNEL[state.step.id] ?? TEXTS_BY_STEP_OR_CHANNEL[reading.channel.id] ?? "20",
    );
  }
  return isRunOpen(state) ? runner.advanceTime(30_000) : runner.runAction("startManualRun");
}

test.each(TEMPLATES.map(({ id }) => id))("%s is fully evaluated from manual values alone", async (templateId) => {
  const runner = await createRunnerDriver({ templateId, parameters: REQUIRED_PARAMETERS[templateId] ?? {} });

  while (!runner.getState().isFinished) {
    await performNextAction(runner);
  }

  const { findings } = (await runner.getAttempt()).evaluation;
  expect(findings.filter(({ status, defect }) => status === "incomplete" || defect)).toEqual([]);
});
