import { calculateChartGeometry } from "./chartGeometry";

function createPoints(valuesByOffsetSec) {
  return Object.entries(valuesByOffsetSec).map(([offsetSec, value]) => ({ offsetMs: offsetSec * 1000, value }));
}

function calculateGeometry(overrides) {
  const defaults = { points: [], gaps: [], durationMs: 30_000, limit: null, decimalCount: 1, width: 326, height: 176 };
  return calculateChartGeometry({ ...defaults, ...overrides });
}

test("draws no line across a gap", () => {
  const points = createPoints({ 0: 20, 5: 30, 20: 50, 30: 58 });

  const { linePath } = calculateGeometry({ points, gaps: [{ startMs: 5000, endMs: 20_000 }] });

  expect(linePath.replace(/[^ML]/g, "")).toBe("MLML");
});

test("shows a limit that is far from the values", () => {
  const { valueTicks } = calculateGeometry({ points: createPoints({ 0: 20, 1: 21 }), limit: { min: 60, max: null } });

  expect(valueTicks.map((tick) => tick.value)).toEqual([20, 40, 60]);
});

test("treats zero as a limit", () => {
  const { band } = calculateGeometry({ limit: { min: null, max: 0 } });

  expect(band).toEqual({ top: 79, bottom: 150, hasMin: false, hasMax: true });
});

test("draws noise below the displayed precision as a nearly flat line", () => {
  const { positions } = calculateGeometry({ points: createPoints({ 0: 150, 1: 150.01 }) });

  expect(Math.abs(positions[0][1] - positions[1][1])).toBeLessThan(2);
});

test("extends the time axis to a reading after the planned duration", () => {
  const { positions, plot } = calculateGeometry({ points: createPoints({ 0: 20, 90: 58 }) });

  expect(positions[1][0]).toBe(plot.right);
});

test.each([
  [1000, ["0 s", "1 s"]],
  [30_000, ["0 s", "10 s", "20 s", "30 s"]],
  [1_800_000, ["0 min", "10 min", "20 min", "30 min"]],
  [21_600_000, ["0 h", "2 h", "4 h", "6 h"]],
])("labels a duration of %i ms with %j", (durationMs, expectedLabels) => {
  expect(calculateGeometry({ durationMs }).timeTicks.map((tick) => tick.label)).toEqual(expectedLabels);
});
