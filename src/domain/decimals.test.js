import { assert, integer, property } from "fast-check";
import { getDecimalError, parseDecimal, roundToPrecision } from "./decimals";

describe.each(["en-GB", "de-DE"])("parseDecimal in %s", (locale) => {
  test.each([
    ["62,5", 62.5],
    ["62.5", 62.5],
    ["-5,5", -5.5],
    ["−5.5", -5.5],
    [" - 5 ", -5],
    [",5", 0.5],
    ["7.", 7],
    ["0,125", 0.125],
    ["0.125", 0.125],
    ["-0", 0],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  test.each(["", "  ", "12abc", "-", "1e3", "1.2.3", "1.200,5", "1 2", "Infinity"])("returns null for %j", (text) => {
    expect(parseDecimal(text, locale)).toBeNull();
  });
});

test.each([
  ["1.200", "de-DE", "ambiguous"],
  ["1,200", "en-GB", "ambiguous"],
  ["1,200", "de-DE", null],
  ["1.200", "en-GB", null],
  ["", "en-GB", "blank"],
  ["12abc", "en-GB", "invalid"],
])("%j in %s has the error %p", (text, locale, expected) => {
  expect(getDecimalError(text, locale)).toBe(expected);
});

test("a number of 400 digits is invalid", () => {
  expect(getDecimalError("9".repeat(400), "en-GB")).toBe("invalid");
});

describe("roundToPrecision", () => {
  test.each([
    [10.049999999999999, 1, 10.1],
    [1.005, 2, 1.01],
    [-2.5, 0, -3],
    [10.0499, 1, 10],
    [-0.04, 1, 0],
    [100000.15 - 100000.1, 1, 0.1],
  ])("rounds %d at %d decimals to %d", (value, decimalCount, expected) => {
    expect(roundToPrecision(value, decimalCount)).toBe(expected);
  });

  test("matches integer arithmetic", () => {
    assert(
      property(integer({ min: -1e9, max: 1e9 }), (hundredths) => {
        const expectedTenths = (BigInt(hundredths) + (hundredths < 0 ? -5n : 5n)) / 10n;

        expect(roundToPrecision(hundredths / 100, 1)).toBe(Number(expectedTenths) / 10);
      }),
    );
  });
});
