import { roundToPrecision } from "../domain/decimals";
import { applyFormula } from "./formulas";
import { createSourceTracker } from "./sourceTracker";

export function findRecording(recordings, { stepId, channelId }) {
  return recordings.find((recording) => recording.stepId === stepId && recording.channelId === channelId);
}

/** Returns the unrounded statistic of `source`, or null if `recordings` lack the samples for it. */
export function calculateSourceValue(source, recordings) {
  const recording = findRecording(recordings, source);
  if (!recording) {
    return null;
  }
  const tracker = createSourceTracker(source, { isManual: recording.source === "manual" });
  recording.samples.forEach(tracker.addSample);
  return tracker.getValue();
}

/** Returns the value of `criterion`, rounded once to its displayed precision, or null if there is none. */
export function calculateCriterionValue(criterion, getSourceValue) {
  const inputs = Object.fromEntries(criterion.sources.map((source) => [source.name, getSourceValue(source)]));
  const value = criterion.formula
    ? applyFormula(criterion.formula, { ...criterion.constants, ...inputs })
    : inputs.value;
  return Number.isFinite(value) ? roundToPrecision(value, criterion.decimalCount) : null;
}
