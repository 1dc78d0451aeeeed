import { ImageManipulator } from "expo-image-manipulator";
import { resizeImage } from "./resizeImage";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() } }));

function createFakeContext(size) {
  const image = { ...size, saveAsync: async () => ({ uri: "file:///cache/result.jpg" }), release: () => {} };
  return { renderAsync: async () => image, resize: jest.fn(), release: () => {} };
}

test.each([
  { width: 4000, height: 3000, expectedCalls: [[{ width: 1600 }]] },
  { width: 3000, height: 4000, expectedCalls: [[{ height: 1600 }]] },
  { width: 640, height: 480, expectedCalls: [] },
])("limits the long side of a $width × $height image to 1600 px", async ({ width, height, expectedCalls }) => {
  const context = createFakeContext({ width, height });
  ImageManipulator.manipulate.mockReturnValue(context);

  await resizeImage("file:///photo.jpg", { maxSidePx: 1600, format: "jpeg" });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});
