import { isWithinLimit } from "../domain/limits";
import { calculateCriterionValue, calculateSourceValue } from "./criterionValue";
import { createSourceTracker } from "./sourceTracker";

// For the other statistics, the live reading itself is the figure.
const RUNNING_STATISTICS = ["mean", "min", "max", "drop", "formula"];

/**
 * Tracks the value on which a running sensor step will be evaluated, in constant time for each sample. `recordings`
 * are those of earlier steps, which a formula may read.
 */
export function createFigureTracker({ procedure, stepId, recordings = [] }) {
  const criteria = procedure.criteria.filter(
    ({ statistic, sources }) =>
      RUNNING_STATISTICS.includes(statistic) && sources.some((source) => source.stepId === stepId),
  );
  const trackers = new Map();
  const earlierValues = new Map();
  for (const source of criteria.flatMap((criterion) => criterion.sources)) {
    if (source.stepId === stepId) {
      trackers.set(source, createSourceTracker(source, { isManual: false }));
    } else {
      earlierValues.set(source, calculateSourceValue(source, recordings));
    }
  }

  function addSample(channelId, sample) {
    for (const [source, tracker] of trackers) {
      if (source.channelId === channelId) {
        tracker.addSample(sample);
      }
    }
  }

  function getSourceValue(source) {
    return trackers.has(source) ? trackers.get(source).getValue() : earlierValues.get(source);
  }

  function calculateFigure(criterion) {
    const { unit, decimalCount, statistic, label, limit } = criterion;
    const value = calculateCriterionValue(criterion, getSourceValue);
    return { value, unit, decimalCount, statistic, label, limit, isWithinLimit: limit && isWithinLimit(value, limit) };
  }

  /** Returns the first figure outside its limit, otherwise the first one, or null if none has a value yet. */
  function getFigure() {
    const figures = criteria.map(calculateFigure).filter((figure) => figure.value !== null);
    return figures.find((figure) => figure.isWithinLimit === false) ?? figures[0] ?? null;
  }

  return { addSample, getFigure };
}
