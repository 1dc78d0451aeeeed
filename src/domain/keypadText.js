const MAX_DIGIT_COUNT = 8;

function appendDigit(text, digit) {
  if (text.replace(/\D/g, "").length >= MAX_DIGIT_COUNT) {
    return text;
  }
  return text.replace(/^(-?)0$/, "$1") + digit;
}

function appendSeparator(text, decimalSeparator) {
  if (text.includes(decimalSeparator)) {
    return text;
  }
  return /\d/.test(text) ? text + decimalSeparator : `${text}0${decimalSeparator}`;
}

/** Returns `text` after a press of `key`, which is a digit, "separator", "sign" or "backspace". */
export function applyKey(text, key, decimalSeparator) {
  switch (key) {
    case "backspace":
      return text.slice(0, -1);
    case "sign":
      return text.startsWith("-") ? text.slice(1) : `-${text}`;
    case "separator":
      return appendSeparator(text, decimalSeparator);
    default:
      return appendDigit(text, key);
  }
}
