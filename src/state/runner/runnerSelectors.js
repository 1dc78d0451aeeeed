import { resolveAttemptProcedure } from "../../database/attempts";
import { getManualReadings } from "../../procedures/manualReadings";
import { exceedsSampleLimit } from "../../procedures/stepFlow";
import { findZeroStepIndex } from "./sensorInput";

function lacksValidParameters(procedure) {
  return procedure.hasMissingParameters || exceedsSampleLimit(procedure);
}

export function needsParameters({ procedure, isEditingParameters }) {
  return isEditingParameters || lacksValidParameters(procedure);
}

export function listStepRecordings({ recordings, step }) {
  return recordings.filter((recording) => recording.stepId === step.id);
}

export function isSensorRunOpen({ recorderStatus }) {
  return recorderStatus !== "idle";
}

export function isRunOpen(state) {
  return isSensorRunOpen(state) || state.manualElapsedMs !== null;
}

export function hasRunEnded({ recorderStatus, manualElapsedMs, step }) {
  return recorderStatus === "finished" || (manualElapsedMs !== null && manualElapsedMs >= step.durationSec * 1000);
}

/** Returns "sensor" or "manual". A run keeps the mode in which it started. */
export function getInputMode(state) {
  if (state.step.kind === "manual_value" || state.manualElapsedMs !== null) {
    return "manual";
  }
  if (isSensorRunOpen(state)) {
    return "sensor";
  }
  return state.chosenInputMode ?? (state.device ? "sensor" : "manual");
}

/** Returns the `{ index, channel, role, offsetMs, value, isDue }` that the step needs. A single value has no role. */
export function listManualReadings(state) {
  const { procedure, step, manualElapsedMs } = state;
  const recordings = listStepRecordings(state);
  const readings =
    step.kind === "timed_log" ? getManualReadings(procedure, step.id) : [{ channel: step.channels[0], offsetMs: 0 }];
  return readings.map((reading, index) => {
    const samples = recordings.find(({ channelId }) => channelId === reading.channel.id)?.samples ?? [];
    return {
      ...reading,
      index,
      value: samples.find(({ offsetMs }) => offsetMs === reading.offsetMs)?.value ?? null,
      isDue: reading.offsetMs <= (manualElapsedMs ?? 0) || hasRunEnded(state),
    };
  });
}

/** Returns the manual reading that the keypad edits, or null while none is due. */
export function getActiveReading(state) {
  const readings = listManualReadings(state);
  const nextReading = readings.find(({ value }) => value === null) ?? readings.at(-1);
  const reading = readings[state.selectedReadingIndex] ?? nextReading;
  return reading.isDue ? reading : null;
}

/** Going back corrects an answer or a parameter. It never returns to a step that has recorded values. */
export function canGoBack(state) {
  const { jobPoint, attempt, procedure, stepIndex } = state;
  if (isRunOpen(state) || attempt?.isEndedAsFailed) {
    return false;
  }
  if (stepIndex === 0) {
    return lacksValidParameters(resolveAttemptProcedure(jobPoint, null));
  }
  return procedure.steps[stepIndex - 1].channels.length === 0;
}

export function canEndAsFailed(state) {
  return state.evaluation.result === "fail" && !state.step.isMakeSafe && !isRunOpen(state);
}

/** A zero offset is fixed once a step after the zeroing has recorded values. */
export function canRepeatZeroing(state, channel) {
  const { procedure, stepIndex } = state;
  const earlierSteps = procedure.steps.slice(findZeroStepIndex(procedure, channel), stepIndex);
  return !isRunOpen(state) && earlierSteps.every((step) => step.channels.length === 0);
}

/** A failure is shown at once. Any result is shown before the system is returned to service, which depends on it. */
export function hasInterimResult(state) {
  const remainingSteps = state.procedure.steps.slice(state.stepIndex);
  const isDecided = remainingSteps.every((step) => step.isMakeSafe && step.expectedAnswer === undefined);
  return isDecided || (state.evaluation.result === "fail" && !isRunOpen(state));
}

export function acceptsSensor({ step }) {
  return step.kind === "live_value" || step.kind === "timed_log" || step.zeroChannel !== null;
}
