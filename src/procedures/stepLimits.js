import { isWithinLimit } from "../domain/limits";
import { DROP_WINDOW_MS, OFFSET_WINDOW_MS } from "./sourceTracker";

// The limits of these statistics are not on the scale of the channel's readings.
const RELATIVE_STATISTICS = ["drop", "formula"];

const MAX_SENSOR_INTERVALS_MS = { valueAtOffset: OFFSET_WINDOW_MS, initialValue: DROP_WINDOW_MS, drop: DROP_WINDOW_MS };

/** Returns the statistics that the procedure's criteria read from a step. */
export function getStepSources(procedure, stepId) {
  return procedure.criteria.flatMap((criterion) => criterion.sources).filter((source) => source.stepId === stepId);
}

/** Returns the Limit that applies to a channel's readings, or null. A stabilisation has the start range of its test. */
export function getLimitBand(procedure, stepId, channelId) {
  const stepIndex = procedure.steps.findIndex((step) => step.id === stepId);
  const evaluatedStep = procedure.steps[procedure.steps[stepIndex].isStabilisation ? stepIndex + 1 : stepIndex];
  const criterion = procedure.criteria.find(
    ({ statistic, limit, sources: [source] }) =>
      limit !== null &&
      !RELATIVE_STATISTICS.includes(statistic) &&
      source.stepId === evaluatedStep.id &&
      source.channelId === channelId,
  );
  return criterion?.limit ?? null;
}

export function findStepCriterion(procedure, stepId, statistic) {
  return procedure.criteria.find(
    (criterion) => criterion.statistic === statistic && criterion.sources[0].stepId === stepId,
  );
}

/** Returns `{ value, limit }` if a pressure hold that starts at `value` cannot pass, otherwise null. */
export function findStartPressureViolation(procedure, stepId, value) {
  const limit = findStepCriterion(procedure, stepId, "initialValue")?.limit;
  return limit && !isWithinLimit(value, limit) ? { value, limit } : null;
}

/** Returns the longest sensor update interval with which a step can be evaluated, or null if any will do. */
export function getMaxSensorIntervalMs(procedure, stepId) {
  const intervalsMs = getStepSources(procedure, stepId)
    .map((source) => MAX_SENSOR_INTERVALS_MS[source.statistic])
    .filter(Boolean);
  return intervalsMs.length > 0 ? Math.min(...intervalsMs) : null;
}
