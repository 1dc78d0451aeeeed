const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const MAX_TEXT_LENGTH = 32;

// Binary floating-point error is removed at this many digits past the rounding position.
const GUARD_DIGIT_COUNT = 8;

const decimalSeparators = new Map();

export function getDecimalSeparator(locale) {
  if (!decimalSeparators.has(locale)) {
    decimalSeparators.set(locale, new Intl.NumberFormat(locale).format(1.5).includes(",") ? "," : ".");
  }
  return decimalSeparators.get(locale);
}

function normalizeSign(text) {
  return text
    .trim()
    .replace(/^[−–]/, "-")
    .replace(/^([+-])\s+/, "$1");
}

/** Returns why `text` is not a number ("blank", "invalid" or "ambiguous"), or null if it is one. */
export function getDecimalError(text, locale) {
  const normalizedText = normalizeSign(text);
  if (normalizedText === "") {
    return "blank";
  }
  if (normalizedText.length > MAX_TEXT_LENGTH || !DECIMAL_PATTERN.test(normalizedText)) {
    return "invalid";
  }
  const separator = GROUPED_THOUSANDS_PATTERN.exec(normalizedText)?.[1];
  return separator && separator !== getDecimalSeparator(locale) ? "ambiguous" : null;
}

/** Parses `text` with either decimal separator. Returns null where `getDecimalError` reports an error. */
export function parseDecimal(text, locale) {
  if (getDecimalError(text, locale)) {
    return null;
  }
  return removeNegativeZero(Number(normalizeSign(text).replace(",", ".")));
}

/** Rounds halves away from zero and never returns -0. */
export function roundToPrecision(value, decimalCount) {
  const scale = 10 ** decimalCount;
  const scaledMagnitude = Number((Math.abs(value) * scale).toFixed(GUARD_DIGIT_COUNT));
  return removeNegativeZero((Math.sign(value) * Math.round(scaledMagnitude)) / scale);
}

function removeNegativeZero(value) {
  return value === 0 ? 0 : value;
}
