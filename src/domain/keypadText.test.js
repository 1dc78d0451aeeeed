import * as fc from "fast-check";
import { parseDecimal } from "./decimals";
import { applyKey } from "./keypadText";

test.each([
  ["", "6", "6"],
  ["62", "separator", "62,"],
  ["62,5", "separator", "62,5"],
  ["", "separator", "0,"],
  ["-", "separator", "-0,"],
  ["0", "7", "7"],
  ["-0", "7", "-7"],
  ["0,", "0", "0,0"],
  ["5,5", "sign", "-5,5"],
  ["-5,5", "sign", "5,5"],
  ["62,5", "backspace", "62,"],
  ["", "backspace", ""],
  ["1234567,8", "9", "1234567,8"],
])("turns %p with the key %s into %p", (text, key, expectedText) => {
  expect(applyKey(text, key, ",")).toBe(expectedText);
});

test.each([
  ["de-DE", ","],
  ["en-GB", "."],
])("any keys followed by a digit give a number in %s", (locale, decimalSeparator) => {
  const keysArbitrary = fc.array(fc.constantFrom(..."0123456789", "separator", "sign", "backspace"));

  fc.assert(
    fc.property(keysArbitrary, (keys) => {
      const text = [...keys, "1"].reduce((currentText, key) => applyKey(currentText, key, decimalSeparator), "");

      expect(parseDecimal(text, locale)).not.toBeNull();
    }),
  );
});
