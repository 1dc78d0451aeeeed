import * as fc from "fast-check";
import { roundToPrecision } from "./decimals";
import { createDropTracker } from "./pressureDrop";

/** `values` has one entry a second; null is a second without a sample. */
function trackValues(values, windowMs = 5000) {
  const tracker = createDropTracker(windowMs);
  values
    .map((value, index) => ({ offsetMs: index * 1000, value }))
    .filter(({ value }) => value !== null)
    .forEach(tracker.addSample);
  return tracker;
}

function repeatValue(value, count) {
  return Array(count).fill(value);
}

test("the initial value is the mean of the first window", () => {
  expect(trackValues([152, 148, 151, 149, 150, 100]).getInitialValue()).toBe(150);
});

test("the drop is null within the first window", () => {
  expect(trackValues([150, 149, 148]).getDrop()).toBeNull();
});

test("the drop reaches the lowest window although the pressure recovers", () => {
  expect(trackValues([...repeatValue(150, 5), ...repeatValue(147, 5), ...repeatValue(150, 5)]).getDrop()).toBe(3);
});

test("a rising pressure has no drop", () => {
  expect(trackValues([150, 152], 0).getDrop()).toBe(0);
});

test("the first sample after a gap is averaged with those that follow", () => {
  const values = [...repeatValue(150, 5), ...repeatValue(null, 20), 149, 151, 150, 150, 150];

  expect(trackValues(values).getDrop()).toBe(0);
});

test("the displayed drop equals that of exact integer arithmetic", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 14_900, max: 15_100 }), { minLength: 6, maxLength: 60 }), (hundredths) => {
      const [initialSum, ...laterSums] = hundredths
        .slice(4)
        .map((_, index) => hundredths.slice(index, index + 5).reduce((sum, value) => sum + value));
      const expectedTenths = Math.floor((Math.max(0, initialSum - Math.min(...laterSums)) + 25) / 50);

      const drop = trackValues(hundredths.map((value) => value / 100)).getDrop();

      expect(roundToPrecision(drop, 1)).toBe(expectedTenths / 10);
    }),
    { numRuns: 1000 },
  );
});
