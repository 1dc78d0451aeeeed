import { isWithinLimit } from "../domain/limits";
import { calculateCriterionValue, calculateSourceValue, findRecording } from "./criterionValue";

const WHOLE_RUN_STATISTICS = ["mean", "min", "max"];

/** Returns why `recording` cannot support a pass on the statistic of `source`, or null if it can. */
function findSourceDefect({ statistic }, recording, { isTarget }) {
  if (!recording) {
    return "notMeasured";
  }
  if (recording.implausibleValue) {
    return "implausibleValue";
  }
  if (WHOLE_RUN_STATISTICS.includes(statistic) && recording.isPartial && !isTarget) {
    return "partialRun";
  }
  if ((statistic === "initialValue" || statistic === "drop") && !recording.hasStart) {
    return "noStartReading";
  }
  return statistic === "drop" && !recording.hasEnd ? "endedEarly" : null;
}

function findDefect(criterion, value, recordings) {
  const sourceDefect = criterion.sources
    .map((source) => findSourceDefect(source, findRecording(recordings, source), criterion))
    .find(Boolean);
  if (sourceDefect) {
    return sourceDefect;
  }
  if (criterion.hasUnknownLimit || Object.values(criterion.constants).includes(null)) {
    return "missingParameter";
  }
  if (value === null) {
    return criterion.statistic === "valueAtOffset" ? "noOffsetReading" : "notComputable";
  }
  return null;
}

/** A value outside its limit fails whatever the defect: a leak found in a stopped run is still a leak. */
function getStatus(value, limit, defect) {
  if (value !== null && limit && !isWithinLimit(value, limit)) {
    return "fail";
  }
  if (defect) {
    return "incomplete";
  }
  return limit ? "pass" : "recorded";
}

function selectAdvice(criterion, value, status) {
  const rangeAdvice = criterion.adviceRanges.filter(({ limit }) => isWithinLimit(value, limit));
  const failureAdvice = status === "fail" && criterion.advice ? [criterion.advice] : [];
  return [...rangeAdvice.map(({ advice }) => advice), ...failureAdvice];
}

/** Returns the Finding of one criterion. `recordings` come from `assessRecording`. */
export function evaluateCriterion(criterion, recordings) {
  const { statistic, offsetSec, label, unit, decimalCount, limit, sources } = criterion;
  const value = calculateCriterionValue(criterion, (source) => calculateSourceValue(source, recordings));
  const defect = findDefect(criterion, value, recordings);
  const status = getStatus(value, limit, defect);
  return {
    kind: "criterion",
    status,
    statistic,
    offsetSec: offsetSec ?? null,
    label,
    value,
    unit,
    decimalCount,
    limit,
    defect,
    defectText: (defect === "notComputable" && criterion.invalidText) || null,
    isPartial: sources.some(
      (source) => WHOLE_RUN_STATISTICS.includes(source.statistic) && findRecording(recordings, source)?.isPartial,
    ),
    timing: (statistic === "drop" && findRecording(recordings, sources[0])?.timing) || null,
    advice: selectAdvice(criterion, value, status),
  };
}
