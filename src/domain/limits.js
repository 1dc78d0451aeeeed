import { roundToPrecision } from "./decimals";

const MAX_LIMIT_DECIMAL_COUNT = 6;

/**
 * @typedef {object} Limit
 * @property {number | null} min Inclusive.
 * @property {number | null} max Inclusive unless `isMaxExclusive`.
 * @property {boolean} isMaxExclusive
 * @property {string} unit
 * @property {number} decimalCount Precision at which a value is displayed and tested.
 */

function roundBound(bound) {
  return bound === null ? null : roundToPrecision(bound, MAX_LIMIT_DECIMAL_COUNT);
}

/** Returns a Limit, or null without bounds. Rounding removes the floating-point error of a bound such as 1.3 × 1.5. */
export function createLimit({ min = null, max = null, isMaxExclusive = false, unit, decimalCount }) {
  if (min === null && max === null) {
    return null;
  }
  return { min: roundBound(min), max: roundBound(max), isMaxExclusive, unit, decimalCount };
}

/** Returns "below", "above" or "within" for `value` as it is displayed. */
export function compareToLimit(value, { min, max, isMaxExclusive, decimalCount }) {
  const displayedValue = roundToPrecision(value, decimalCount);
  if (min !== null && displayedValue < min) {
    return "below";
  }
  if (max !== null && (isMaxExclusive ? displayedValue >= max : displayedValue > max)) {
    return "above";
  }
  return "within";
}

export function isWithinLimit(value, limit) {
  return Number.isFinite(value) && compareToLimit(value, limit) === "within";
}

/** Returns the decimals that display `bound` exactly: a rounded bound could contradict the result beside it. */
export function getBoundDecimalCount(bound, minDecimalCount) {
  let decimalCount = minDecimalCount;
  while (decimalCount < MAX_LIMIT_DECIMAL_COUNT && roundToPrecision(bound, decimalCount) !== bound) {
    decimalCount += 1;
  }
  return decimalCount;
}
