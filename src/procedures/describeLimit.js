import { getBoundDecimalCount } from "../domain/limits";

export function getLimitShape({ min, max, isMaxExclusive }) {
  if (max === null) {
    return "min";
  }
  if (min === null) {
    return isMaxExclusive ? "exclusiveMax" : "max";
  }
  return isMaxExclusive ? "exclusiveRange" : "range";
}

/** Returns the interpolation values `{ min, max, unit }` of a Limit, with each bound exactly as it is tested. */
export function formatBounds({ min, max, unit, decimalCount }, localizer) {
  const formatBound = (bound) =>
    bound === null ? null : localizer.formatNumber(bound, getBoundDecimalCount(bound, decimalCount));
  return { min: formatBound(min), max: formatBound(max), unit };
}

function allowsNoDrop({ statistic, limit }) {
  return statistic === "drop" && limit.max === 0;
}

function translateLimit(keyPrefix, criterion, localizer) {
  const shape = allowsNoDrop(criterion) ? "noDrop" : getLimitShape(criterion.limit);
  return localizer.t(`${keyPrefix}.${shape}`, formatBounds(criterion.limit, localizer));
}

/** Returns a phrase such as "at least 55.0 °C" for a criterion or finding. */
export function describeLimit(criterion, localizer) {
  return translateLimit("results:limit", criterion, localizer);
}

/** Returns a phrase such as "at least 55.0 °C after 30 s" for a criterion. */
export function describeCriterionPhrase(criterion, localizer) {
  return localizer.t(`results:criterion.${allowsNoDrop(criterion) ? "noDrop" : criterion.statistic}`, {
    limit: describeLimit(criterion, localizer),
    offset: criterion.offsetSec && localizer.formatDuration(criterion.offsetSec),
  });
}

/** Returns a sentence such as "At least 55.0 °C is required." for a criterion or finding. */
export function describeRequirement(criterion, localizer) {
  return translateLimit("results:requirement", criterion, localizer);
}

export function prefixLabel(label, text, localizer) {
  return label ? `${localizer.localizeText(label)}: ${text}` : text;
}
