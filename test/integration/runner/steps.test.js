import { getJob } from "../../../src/database/jobs";
import { canEndAsFailed, canGoBack, needsParameters } from "../../../src/state/runner/runnerSelectors";
import { createRunnerDriver, FLUE_GAS_LOSS, TIGHTNESS_TEST } from "../../support/createRunnerDriver";

const SERVICEABILITY = { templateId: "gas-serviceability", parameters: { pipeSection: "A" } };

describe("parameters", () => {
  test.each([
    ["a missing parameter", { templateId: "gas-tightness" }, true],
    ["planned parameters", TIGHTNESS_TEST, false],
    ["over 36,000 samples", { templateId: "general-flow", parameters: { method: "timed", durationSec: 36_000 } }, true],
  ])("needsParameters for a point with %s", async (description, point, isExpectedToAsk) => {
    const runner = await createRunnerDriver(point);

    expect(needsParameters(runner.getState())).toBe(isExpectedToAsk);
  });

  test("saved parameters set the duration of the test", async () => {
    const runner = await createRunnerDriver({ templateId: "gas-tightness" });

    await runner.runAction("saveParameters", { pipeSection: "A", pipeVolume: "under200" });

    expect(runner.getState().procedure.steps[4]).toMatchObject({ id: "test", durationSec: 1200 });
  });

  test("going back from the first step asks for them again", async () => {
    const runner = await createRunnerDriver({ templateId: "gas-tightness" });
    await runner.runAction("saveParameters", TIGHTNESS_TEST.parameters);

    await runner.runAction("goBack");

    expect(needsParameters(runner.getState())).toBe(true);
  });
});

describe("answers", () => {
  test("opening a point leaves its job a draft", async () => {
    const { database, jobId } = await createRunnerDriver(FLUE_GAS_LOSS);

    expect(await database.read((connection) => getJob(connection, jobId))).toMatchObject({ status: "draft" });
  });

  test("a double tap confirms only one preparation", async () => {
    const runner = await createRunnerDriver(FLUE_GAS_LOSS);

    await Promise.all([runner.runAction("answerStep", true), runner.runAction("answerStep", true)]);

    expect((await runner.getAttempt()).stepAnswers).toEqual({ freshAir: true });
  });

  test("a preparation cannot be answered with no", async () => {
    const runner = await createRunnerDriver({ templateId: "hot-tap" });

    await expect(runner.answerSteps(false)).rejects.toThrow("does not accept the answer false");
  });

  test("a measuring step cannot be passed over", async () => {
    const runner = await createRunnerDriver({ templateId: "hot-tap" });

    await expect(runner.answerSteps(true, true)).rejects.toThrow("stepId run of kind timed_log");
  });

  test("an answer can be repeated after its write failed", async () => {
    const runner = await createRunnerDriver(FLUE_GAS_LOSS);
    runner.simulatedDevice.setState({ isWritingFailing: true });
    await expect(runner.answerSteps(true)).rejects.toThrow();
    runner.simulatedDevice.setState({ isWritingFailing: false });

    await runner.answerSteps(true);

    expect(runner.getState().step.id).toBe("preparation");
  });

  test("a restart continues at the same step", async () => {
    const runner = await createRunnerDriver(SERVICEABILITY);
    await runner.answerSteps(true, false);

    await runner.restartStore();

    expect(runner.getState().step.id).toBe("defectFree");
  });
});

describe("inspections", () => {
  test.each([
    [false, false],
    [true, true],
  ])("with the answer %p to a gas smell, End as failed is offered: %p", async (answer, isExpectedOffered) => {
    const runner = await createRunnerDriver(SERVICEABILITY);

    await runner.answerSteps(true, answer);

    expect(canEndAsFailed(runner.getState())).toBe(isExpectedOffered);
  });

  test("End as failed goes to the first make-safe step", async () => {
    const runner = await createRunnerDriver(SERVICEABILITY);
    await runner.answerSteps(true, true);

    await runner.runAction("endAsFailed");

    expect(runner.getState().step.id).toBe("openingSealed");
  });

  test("a point that was ended as failed has the result fail", async () => {
    const runner = await createRunnerDriver(SERVICEABILITY);
    await runner.answerSteps(true, true);
    await runner.runAction("endAsFailed");

    await runner.answerSteps(true, true);

    expect(await runner.getAttempt()).toMatchObject({ isEndedAsFailed: true, evaluation: { result: "fail" } });
  });

  test("going back corrects a mistaken answer", async () => {
    const runner = await createRunnerDriver(SERVICEABILITY);
    await runner.answerSteps(true, true);

    await runner.runAction("goBack");
    await runner.answerSteps(false);

    expect(runner.getState().evaluation.result).toBe("none");
  });

  test("there is no way back to a step that has recorded a value", async () => {
    const runner = await createRunnerDriver(SERVICEABILITY);
    await runner.answerSteps(true, false, true);

    await runner.submitValue("2.5");

    expect(canGoBack(runner.getState())).toBe(false);
  });
});
