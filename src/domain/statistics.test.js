import * as fc from "fast-check";
import { roundToPrecision } from "./decimals";
import { calculateStatistics } from "./statistics";

const hundredthsArbitrary = fc.array(fc.integer({ min: -5000, max: 120_000 }), { minLength: 1, maxLength: 200 });

function createSamples(values) {
  return values.map((value, index) => ({ offsetMs: index * 1000, value }));
}

/** Divides two BigInts, rounding halves away from zero. */
function divideExactly(dividend, divisor) {
  const sign = dividend < 0n ? -1n : 1n;
  return Number(sign * ((2n * sign * dividend + divisor) / (2n * divisor)));
}

test("returns null without samples", () => {
  expect(calculateStatistics([])).toBeNull();
});

test("summarises negative values", () => {
  expect(calculateStatistics(createSamples([-20, -22]))).toEqual({ sampleCount: 2, min: -22, max: -20, mean: -21 });
});

test("the displayed mean equals that of exact integer arithmetic", () => {
  fc.assert(
    fc.property(hundredthsArbitrary, (hundredths) => {
      const exactSum = hundredths.reduce((sum, value) => sum + BigInt(value), 0n);
      const expectedTenths = divideExactly(exactSum, BigInt(hundredths.length * 10));

      const { mean } = calculateStatistics(createSamples(hundredths.map((value) => value / 100)));

      expect(roundToPrecision(mean, 1)).toBe(expectedTenths / 10);
    }),
    { numRuns: 1000 },
  );
});

test("the extremes equal those of the integers", () => {
  fc.assert(
    fc.property(hundredthsArbitrary, (hundredths) => {
      const statistics = calculateStatistics(createSamples(hundredths.map((value) => value / 100)));

      expect(statistics).toMatchObject({ min: Math.min(...hundredths) / 100, max: Math.max(...hundredths) / 100 });
    }),
  );
});

test("the mean of 36,000 samples on a half rounds away from zero", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000 }), (tenths) => {
      const { mean } = calculateStatistics(createSamples(Array(36_000).fill((tenths * 10 + 5) / 100)));

      expect(roundToPrecision(mean, 1)).toBe((tenths + 1) / 10);
    }),
    { numRuns: 25 },
  );
});
