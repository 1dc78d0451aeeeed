import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";

export const LABEL_FONT_SIZE_PT = 11;

const LABEL_CHARACTER_WIDTH_PT = 6.8;
const MARGINS_PT = { top: 8, right: 21, bottom: 26, label: 10 };
const VALUE_PADDING_FRACTION = 0.14;
const VALUE_TICK_SPACING_PT = 48;
const TIME_TICK_SPACING_PT = 64;

// Without a minimum span, noise below the displayed precision would fill the chart and look like a change.
const MIN_SPAN_STEP_COUNT = 10;

const TIME_UNITS = [
  { symbol: "s", unitMs: 1000, maxDurationMs: 150_000 },
  { symbol: "min", unitMs: 60_000, maxDurationMs: 10_800_000 },
  { symbol: "h", unitMs: 3_600_000, maxDurationMs: Infinity },
];

function getValueDomain(points, bounds, decimalCount) {
  const values = [...points.map((point) => point.value), ...bounds];
  const min = values.length > 0 ? Math.min(...values) : 0;
  const max = values.length > 0 ? Math.max(...values) : 0;
  const minSpan = MIN_SPAN_STEP_COUNT / 10 ** decimalCount;
  const padding = Math.max((max - min) * VALUE_PADDING_FRACTION, (minSpan - (max - min)) / 2);
  return [min - padding, max + padding];
}

function getTimeTicks(scaleX) {
  const [left, right] = scaleX.range();
  const [, endMs] = scaleX.domain();
  const { symbol, unitMs } = TIME_UNITS.find(({ maxDurationMs }) => endMs <= maxDurationMs);
  return scaleLinear([0, endMs / unitMs], [left, right])
    .ticks(Math.max(2, Math.floor((right - left) / TIME_TICK_SPACING_PT)))
    .filter(Number.isInteger)
    .map((tick) => ({ label: `${tick} ${symbol}`, x: scaleX(tick * unitMs) }));
}

function getValueTicks(scaleY) {
  const [bottom, top] = scaleY.range();
  const tickCount = Math.max(3, Math.floor((bottom - top) / VALUE_TICK_SPACING_PT));
  const values = scaleY.ticks(tickCount);
  const decimalCount = Math.max(...values.map((value) => String(value).split(".")[1]?.length ?? 0));
  return values.map((value) => ({ value, decimalCount, y: scaleY(value) }));
}

/** Splits `points` wherever a gap lies between two of them, so that no line suggests values that were not measured. */
function splitAtGaps(points, gaps) {
  const segments = [];
  let gapIndex = 0;
  for (const point of points) {
    const previousGapIndex = gapIndex;
    while (gapIndex < gaps.length && gaps[gapIndex].endMs <= point.offsetMs) {
      gapIndex += 1;
    }
    if (segments.length === 0 || gapIndex > previousGapIndex) {
      segments.push([]);
    }
    segments.at(-1).push(point);
  }
  return segments;
}

function getBand({ min, max }, scaleY, plot) {
  return {
    top: max === null ? plot.top : scaleY(max),
    bottom: min === null ? plot.bottom : scaleY(min),
    hasMin: min !== null,
    hasMax: max !== null,
  };
}

/** Calculates the coordinates and SVG paths of a chart. `points` is a decimated series, so the cost is bounded. */
export function calculateChartGeometry({ points, gaps, durationMs, limit, decimalCount, width, height }) {
  const bounds = limit ? [limit.min, limit.max].filter((bound) => bound !== null) : [];
  const scaleY = scaleLinear(getValueDomain(points, bounds, decimalCount), [
    height - MARGINS_PT.bottom,
    MARGINS_PT.top,
  ]);
  const valueTicks = getValueTicks(scaleY);
  const labelLength = Math.max(...valueTicks.map((tick) => tick.value.toFixed(tick.decimalCount).length));
  const plot = {
    left: labelLength * LABEL_CHARACTER_WIDTH_PT + MARGINS_PT.label,
    right: width - MARGINS_PT.right,
    top: MARGINS_PT.top,
    bottom: height - MARGINS_PT.bottom,
  };
  const scaleX = scaleLinear([0, Math.max(durationMs, points.at(-1)?.offsetMs ?? 0)], [plot.left, plot.right]);
  const segments = splitAtGaps(points, gaps).map((segment) =>
    segment.map((point) => [scaleX(point.offsetMs), scaleY(point.value)]),
  );
  const drawLine = line().digits(1);
  const drawArea = area().digits(1).y0(plot.bottom);

  return {
    plot,
    valueTicks,
    timeTicks: getTimeTicks(scaleX),
    band: limit ? getBand(limit, scaleY, plot) : null,
    gapRanges: gaps.map((gap) => ({ left: scaleX(gap.startMs), right: scaleX(gap.endMs) })),
    positions: segments.flat(),
    linePath: segments.map((segment) => drawLine(segment)).join(""),
    areaPath: segments.map((segment) => drawArea(segment)).join(""),
  };
}
