import * as fc from "fast-check";
import { decimateSamples } from "./decimation";
import { calculateStatistics } from "./statistics";

function createSamples(values) {
  return values.map((value, index) => ({ offsetMs: index * 250, value }));
}

const noisyValues = Array.from({ length: 36_000 }, (_, index) => 150 + Math.sin(index));
const anyValues = fc.array(fc.integer(), { minLength: 1, maxLength: 1500, size: "max" });

test("returns no points without samples", () => {
  expect(decimateSamples([])).toEqual([]);
});

test("keeps every sample of a short run", () => {
  const samples = createSamples([20, 20, 22, 21]);

  expect(decimateSamples(samples)).toEqual(samples);
});

test("reduces 36,000 samples to at most 322 points", () => {
  expect(decimateSamples(createSamples(noisyValues)).length).toBeLessThanOrEqual(322);
});

test.each([
  ["upward", 170],
  ["downward", 130],
])("keeps an %s spike of one sample in 36,000", (direction, spikeValue) => {
  const samples = createSamples(noisyValues.with(20_001, spikeValue));

  expect(decimateSamples(samples)).toContainEqual({ offsetMs: 5_000_250, value: spikeValue });
});

test("keeps both ends of any series", () => {
  fc.assert(
    fc.property(anyValues, (values) => {
      const samples = createSamples(values);
      const points = decimateSamples(samples);

      expect([points[0], points.at(-1)]).toEqual([samples[0], samples.at(-1)]);
    }),
  );
});

test("keeps the extremes of any series", () => {
  fc.assert(
    fc.property(anyValues, (values) => {
      const statistics = calculateStatistics(decimateSamples(createSamples(values)));

      expect(statistics).toMatchObject({ min: Math.min(...values), max: Math.max(...values) });
    }),
  );
});

test("keeps any series in ascending order", () => {
  fc.assert(
    fc.property(anyValues, (values) => {
      const offsetsMs = decimateSamples(createSamples(values)).map((point) => point.offsetMs);

      expect(offsetsMs).toEqual([...new Set(offsetsMs)].sort((first, second) => first - second));
    }),
  );
});
