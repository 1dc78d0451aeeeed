import {
  buildSignatureSvg,
  convertTouchToPoint,
  createStroke,
  isSignatureTooSmall,
  parseSignatureSvg,
} from "./signatureStrokes";

function createLine(startX, startY, endX, endY) {
  return createStroke([
    [startX, startY],
    [endX, endY],
  ]);
}

test.each([
  [{ x: 150, y: 60 }, 300],
  [{ x: 250, y: 100 }, 500],
])("the centre %j of a canvas %i wide is the same point", (touch, canvasWidth) => {
  expect(convertTouchToPoint(touch, canvasWidth)).toEqual([300, 120]);
});

test("a touch outside the canvas stays on its edge", () => {
  expect(convertTouchToPoint({ x: -20, y: 500 }, 300)).toEqual([0, 240]);
});

test("a single touch is a stroke of non-zero length", () => {
  expect(createStroke([[10, 20]])).toBe("M10,20L10.2,20");
});

test.each([
  ["a dot", true, [createStroke([[300, 120]])]],
  ["a slipped touch", true, [createLine(300, 120, 310, 128)]],
  ["a horizontal line", false, [createLine(100, 120, 300, 120)]],
  ["a vertical line", false, [createLine(100, 40, 100, 200)]],
])("%s is too small: %p", (description, isTooSmall, strokes) => {
  expect(isSignatureTooSmall(strokes)).toBe(isTooSmall);
});

test("strokes are read back from their SVG unchanged", () => {
  const strokes = ["M0,0C-1.5,2,3,4,50,60.5", "M10,20L10.2,20"];

  expect(parseSignatureSvg(buildSignatureSvg(strokes, "#12297A"))).toEqual(strokes);
});
