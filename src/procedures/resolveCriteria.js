import { createLimit } from "../domain/limits";
import { getConstantFields, getLimitFields, getSources } from "./criterionFields";
import { resolveNumber, resolveNumbers } from "./namedValues";
import { getChannel, getMainChannel, hasOwnLimits } from "./templates";

function resolveLimit({ min, max, exclusiveMax }, { unit, decimalCount }, namedValues) {
  return createLimit({
    min: resolveNumber(min, namedValues),
    max: resolveNumber(exclusiveMax ?? max, namedValues),
    isMaxExclusive: exclusiveMax !== undefined,
    unit,
    decimalCount,
  });
}

function resolveStatistic(criterion, steps) {
  if (criterion.formula) {
    return "formula";
  }
  const isTimed = steps.some((step) => step.id === criterion.stepId && step.kind === "timed_log");
  return isTimed ? criterion.statistic : "reading";
}

function resolveCriterion(criterion, { template, steps, namedValues }) {
  const { unit, decimalCount } = criterion.formula ? criterion : getChannel(template, criterion.channelId);
  const hasUnknownLimit = getLimitFields(criterion).some((field) => resolveNumber(field, namedValues) === null);
  return {
    statistic: resolveStatistic(criterion, steps),
    offsetSec: criterion.offsetSec,
    sources: getSources(criterion),
    formula: criterion.formula,
    constants: resolveNumbers(getConstantFields(criterion), namedValues),
    label: criterion.label ?? null,
    unit,
    decimalCount,
    limit: hasUnknownLimit ? null : resolveLimit(criterion, { unit, decimalCount }, namedValues),
    hasUnknownLimit,
    limitText: criterion.limitText,
    invalidText: criterion.invalidText,
    isTarget: Boolean(criterion.isTarget),
    advice: criterion.advice,
    adviceRanges: (criterion.adviceRanges ?? []).map((range) => ({
      limit: resolveLimit(range, { unit, decimalCount }, namedValues),
      advice: range.advice,
    })),
  };
}

/** Without a target and without any other criterion, the main step's mean is still recorded. */
function getTargetCriteria(template, targetMin, targetMax) {
  const hasTarget = targetMin !== null || targetMax !== null;
  if (hasOwnLimits(template) || (!hasTarget && template.criteria.length > 0)) {
    return [];
  }
  const channel = getMainChannel(template);
  return [
    {
      stepId: template.mainStepId,
      channelId: channel.id,
      statistic: "mean",
      label: template.channels.length > 1 ? channel.label : null,
      min: targetMin ?? undefined,
      max: targetMax ?? undefined,
      isTarget: true,
    },
  ];
}

/** @returns {import("./types").Criterion[]} */
export function resolveCriteria({ template, steps, namedValues, targetMin, targetMax }) {
  return [...template.criteria, ...getTargetCriteria(template, targetMin, targetMax)].map((criterion) =>
    resolveCriterion(criterion, { template, steps, namedValues }),
  );
}
