import { createLimit } from "../domain/limits";
import { describeCriterionPhrase } from "./describeLimit";
import { describeLimitBand } from "./describeStep";
import { findStartPressureViolation, findStepCriterion, getLimitBand } from "./stepLimits";

function createDropBand({ max: allowedDrop, unit, decimalCount }, initialValue) {
  // The drop is tested as displayed, so it fails only from half a unit of its last digit above `allowedDrop`.
  const roundingMargin = 0.5 / 10 ** decimalCount;
  return createLimit({ min: initialValue - allowedDrop - roundingMargin, unit, decimalCount });
}

/**
 * Returns the `{ limit, limitLabel }` that a chart draws; both are null without a limit. A pressure hold with a valid
 * `initialValue` shows the lowest allowed pressure, because a leaking pipe can stay within the start range throughout.
 */
export function getChartBand({ procedure, stepId, channelId, initialValue }, localizer) {
  const dropCriterion = findStepCriterion(procedure, stepId, "drop");
  if (dropCriterion?.limit && initialValue !== null && !findStartPressureViolation(procedure, stepId, initialValue)) {
    return {
      limit: createDropBand(dropCriterion.limit, initialValue),
      limitLabel: describeCriterionPhrase(dropCriterion, localizer),
    };
  }
  const limit = getLimitBand(procedure, stepId, channelId);
  return { limit, limitLabel: limit && describeLimitBand(limit, localizer) };
}
