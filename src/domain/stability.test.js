import { createStabilityDetector } from "./stability";

test.each([
  ["3 s within two digits", [20, 20.2, 20.1, 20], 1000, true],
  ["less than 3 s", [20, 20, 20], 1000, false],
  ["a value that is still rising", [20, 20.1, 20.2, 20.3], 1000, false],
  ["a value that has settled after rising", [20, 40, 58, 58, 58.1, 58], 1000, true],
  ["a jump after a steady value", [20, 20, 20, 20, 25], 1000, false],
  ["two readings of a slow sensor", [20, 20], 9000, false],
  ["three readings of a slow sensor", [20, 20, 20], 9000, true],
  ["a large value within 0.3 %", [1000, 1002, 1001, 1000], 1000, true],
])("reports stability for %s: %j every %i ms is %p", (description, values, intervalMs, isExpectedStable) => {
  const addSample = createStabilityDetector(1);

  const results = values.map((value, index) => addSample({ offsetMs: index * intervalMs, value }));

  expect(results.at(-1)).toBe(isExpectedStable);
});
