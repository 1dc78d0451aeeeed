import { ImageManipulator } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

/** Re-encodes an image with a long side of at most `maxSidePx`, and returns the URI of the temporary result. */
export async function resizeImage(sourceUri, { maxSidePx, format }) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The first render applies the EXIF orientation, so its dimensions are those of the upright image.
  const uprightImage = await context.renderAsync();
  const { width, height } = uprightImage;
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const resizedImage = await context.renderAsync();
  const { uri } = await resizedImage.saveAsync({ format, compress: JPEG_QUALITY });
  // Each object holds a native bitmap of up to 200 MB until it is released or garbage-collected.
  [resizedImage, uprightImage, context].forEach((sharedObject) => sharedObject.release());
  return uri;
}
