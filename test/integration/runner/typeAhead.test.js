import { createRunnerDriver, FLUE_GAS_LOSS, LOAD_TEST } from "../../support/createRunnerDriver";

/** Submits `text`, and presses "1" while a slow query delays the write. */
async function submitAndTypeAhead(runner, text) {
  runner.database.read(() => new Promise((resolve) => setTimeout(resolve, 500)));
  const submission = Promise.allSettled([runner.submitValue(text)]);
  await runner.advanceTime(100);
  runner.getState().actions.pressKey("1", ".");
  await runner.advanceTime(400);
  await submission;
}

async function openFlueGasValues() {
  const runner = await createRunnerDriver(FLUE_GAS_LOSS);
  await runner.answerSteps(true, true);
  await runner.runAction("startManualRun");
  await runner.advanceTime(30_000);
  return runner;
}

test("a key pressed during a write starts the next value", async () => {
  const runner = await openFlueGasValues();

  await submitAndTypeAhead(runner, "6");

  expect(runner.getState().manualText).toBe("1");
});

test("a key pressed during a failing write leaves the submitted text unchanged", async () => {
  const runner = await openFlueGasValues();
  runner.simulatedDevice.setState({ isWritingFailing: true });

  await submitAndTypeAhead(runner, "6");

  expect(runner.getState().manualText).toBe("6");
});

test("a key pressed during a write is discarded if a countdown follows", async () => {
  const runner = await createRunnerDriver(LOAD_TEST);
  await runner.answerSteps(true, true, true);

  await submitAndTypeAhead(runner, "1.05");

  expect(runner.getState().manualText).toBe("");
});
