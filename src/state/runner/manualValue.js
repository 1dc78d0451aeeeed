import { getDecimalError, parseDecimal } from "../../domain/decimals";
import { getPlausibleRange } from "../../domain/measurands";

function isMinAboveMax(value, reading, readings) {
  const getValue = (role) =>
    role === reading.role
      ? value
      : readings.find((other) => other.role === role && other.channel.id === reading.channel.id)?.value;
  return (getValue("min") ?? -Infinity) > (getValue("max") ?? Infinity);
}

/**
 * Returns why `text` cannot be the value of `reading`, which is one of the step's `readings`: "blank", "invalid",
 * "ambiguous", "outOfRange" or "minAboveMax". Returns null for a valid value.
 */
export function getManualValueError(text, { reading, readings, locale }) {
  const value = parseDecimal(text, locale);
  if (value === null) {
    return getDecimalError(text, locale);
  }
  const { min, max } = getPlausibleRange(reading.channel.measurand, reading.channel.unit);
  if (value < min || value > max) {
    return "outOfRange";
  }
  return isMinAboveMax(value, reading, readings) ? "minAboveMax" : null;
}
