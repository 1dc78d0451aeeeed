import { curveCatmullRom, line } from "d3-shape";

export const SIGNATURE_ROLES = ["technician", "customer"];

/** A stroke is SVG path data in these coordinates, which do not depend on the size or orientation of the screen. */
export const SIGNATURE_SIZE = { width: 600, height: 240 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
export const STROKE_WIDTH = 4;

const MIN_SIGNATURE_EXTENT = 24;

const createPathData = line().curve(curveCatmullRom).digits(1);

function clampCoordinate(value, maxValue) {
  return Math.min(Math.max(value, 0), maxValue);
}

/** Converts a touch on a canvas that is `canvasWidth` wide to `[x, y]` inside SIGNATURE_SIZE. */
export function convertTouchToPoint({ x, y }, canvasWidth) {
  const scale = SIGNATURE_SIZE.width / canvasWidth;
  return [clampCoordinate(x * scale, SIGNATURE_SIZE.width), clampCoordinate(y * scale, SIGNATURE_SIZE.height)];
}

/** Returns a smooth stroke through `points`. The last point is extended, so that a single touch leaves a dot. */
export function createStroke(points) {
  const [lastX, lastY] = points.at(-1);
  return createPathData([...points, [lastX + 0.2, lastY]]);
}

function getRange(values) {
  return values.reduce((max, value) => Math.max(max, value)) - values.reduce((min, value) => Math.min(min, value));
}

/** Tells whether the non-empty `strokes` are no more than the dot of an accidental touch. */
export function isSignatureTooSmall(strokes) {
  const coordinates = strokes
    .join(" ")
    .match(/-?[\d.]+/g)
    .map(Number);
  const axisRanges = [0, 1].map((axis) => getRange(coordinates.filter((value, index) => index % 2 === axis)));
  return axisRanges.every((range) => range < MIN_SIGNATURE_EXTENT);
}

export function buildSignatureSvg(strokes, color) {
  const style = `fill="none" stroke="${color}" stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"`;
  const paths = strokes.map((stroke) => `<path d="${stroke}"/>`).join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${SIGNATURE_VIEW_BOX}" ${style}>${paths}</svg>`;
}

/** Returns the strokes of a result of `buildSignatureSvg`. */
export function parseSignatureSvg(svg) {
  return Array.from(svg.matchAll(/<path d="([MLCZ\d.,-]+)"/g), (match) => match[1]);
}
