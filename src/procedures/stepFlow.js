export const MAX_SAMPLE_COUNT = 36_000;

/** Returns the index of the first make-safe step after `stepIndex`, or the step count if there is none. */
export function getMakeSafeStepIndex(procedure, stepIndex) {
  const makeSafeIndex = procedure.steps.findIndex((step, index) => index > stepIndex && step.isMakeSafe);
  return makeSafeIndex === -1 ? procedure.steps.length : makeSafeIndex;
}

/** Returns the index of the stabilisation that leads into the step at `stepIndex`, or null. */
export function getStabilisationStepIndex(procedure, stepIndex) {
  return procedure.steps[stepIndex - 1]?.isStabilisation ? stepIndex - 1 : null;
}

function getStepSampleCount({ channels, durationSec, sampleIntervalMs }) {
  const intervalCount = durationSec && sampleIntervalMs ? Math.ceil((durationSec * 1000) / sampleIntervalMs) : 0;
  return (intervalCount + 1) * channels.length;
}

/** Counts the samples of all steps and channels, including the one at the start of each run. */
export function getPlannedSampleCount(procedure) {
  return procedure.steps.reduce((sampleCount, step) => sampleCount + getStepSampleCount(step), 0);
}

export function exceedsSampleLimit(procedure) {
  return getPlannedSampleCount(procedure) > MAX_SAMPLE_COUNT;
}

/** Returns the duration of all timed runs, or null if a parameter that sets one is missing. */
export function getTotalDurationSec(procedure) {
  const durationsSec = procedure.steps.filter((step) => step.kind === "timed_log").map((step) => step.durationSec);
  return durationsSec.includes(null) ? null : durationsSec.reduce((totalSec, durationSec) => totalSec + durationSec, 0);
}
