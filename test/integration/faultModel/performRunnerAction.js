import { getActiveReading, isRunOpen, isSensorRunOpen } from "../../../src/state/runner/runnerSelectors";
import { resolveSensorInput } from "../../../src/state/runner/sensorInput";

const READING_INTERVAL_MS = 1000;
const LOGGING_SLICE_MS = 7300;

/** Applies `value` to the sensor, and returns whether the runner then shows it as a usable reading. */
async function applySensorValue({ runner, services, stores }, value) {
  const { measurand, unitFactor } = runner.procedureCase;
  services.sensorService.setValue(measurand, value * unitFactor);
  await jest.advanceTimersByTimeAsync(READING_INTERVAL_MS);
  const state = runner.store.getState();
  const reading = stores.sensorStore.getState().readings[measurand];
  return !resolveSensorInput(state, state.step).problem && reading?.value === value * unitFactor && !reading.isStale;
}

async function answerStep(phone, prefersSensor) {
  const { store, attempt } = phone.runner;
  const { step, actions } = store.getState();
  const answer = step.expectedAnswer ?? true;
  if (step.zeroChannel && prefersSensor && (await applySensorValue(phone, 0))) {
    await actions.zeroSensor();
  } else {
    await actions.answerStep(answer);
  }
  attempt.stepAnswers[step.id] = answer;
}

async function takeSensorValue({ runner: { store, attempt }, countEvent }) {
  const { step, actions } = store.getState();
  if (step.kind === "timed_log") {
    await actions.startSensorRun();
  } else {
    await actions.captureReading();
    attempt.sampleCounts[step.id] = 1;
  }
  countEvent("sensorValue");
}

async function continueSensorRun(phone) {
  const { store, attempt } = phone.runner;
  const { recorderStatus, actions } = store.getState();
  if (recorderStatus === "interrupted" || recorderStatus === "lost") {
    await applySensorValue(phone, attempt.value);
    phone.services.sensorService.restoreDevice();
    await actions.resumeSensorRun();
    phone.countEvent("resumedRun");
  } else if (recorderStatus === "saveFailed") {
    await actions.stopSensorRun();
  } else if (recorderStatus === "finished") {
    await actions.completeSensorRun();
  } else {
    await jest.advanceTimersByTimeAsync(LOGGING_SLICE_MS);
  }
}

async function continueManualInput({ runner: { store, attempt }, countEvent }) {
  const state = store.getState();
  const { step, actions, manualText } = state;
  if (getActiveReading(state)) {
    const remainingCharacters = Array.from(String(attempt.value).slice(manualText.length));
    remainingCharacters.forEach((character) => actions.pressKey(character === "." ? "separator" : character, "."));
    await actions.submitManualValue("en-GB");
    attempt.sampleCounts[step.id] = (attempt.sampleCounts[step.id] ?? 0) + (hasOpenPrompt(store, step) ? 0 : 1);
    countEvent("manualValue");
  } else if (isRunOpen(state)) {
    await jest.advanceTimersByTimeAsync((step.durationSec * 1000) / 2);
  } else {
    await actions.startManualRun();
  }
}

function hasOpenPrompt(store, submittedStep) {
  const { prompt, step } = store.getState();
  return prompt !== null && step.id === submittedStep.id;
}

/** Does the one thing that the runner's screen asks for next. */
export async function performRunnerAction(phone, prefersSensor) {
  const { store, attempt, procedureCase } = phone.runner;
  const state = store.getState();
  const usesSensor = prefersSensor && !procedureCase.isManualOnly;
  if (state.prompt) {
    // Dismissing this prompt confirms the elapsed time.
    await (state.prompt.kind === "unverifiedTime" ? state.actions.dismissPrompt() : state.actions.acceptPrompt());
  } else if (state.step.channels.length === 0) {
    await answerStep(phone, usesSensor);
  } else if (isSensorRunOpen(state)) {
    await continueSensorRun(phone);
  } else if (usesSensor && !isRunOpen(state) && (await applySensorValue(phone, attempt.value))) {
    await takeSensorValue(phone);
  } else {
    await continueManualInput(phone);
  }
  await jest.advanceTimersByTimeAsync(0);
}
