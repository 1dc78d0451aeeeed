import { Buffer } from "buffer";
import { UserFacingError } from "../../domain/UserFacingError";

// Android's WebView prints a blank page for HTML above about 15 MB. The margin to 5 MB is for the document's head.
const MAX_BODY_BYTE_COUNT = 4_950_000;
const MIME_TYPES = { png: "image/png", svg: "image/svg+xml" };

function getDataUriPrefix(imagePath) {
  return `data:${MIME_TYPES[imagePath.split(".").at(-1)] ?? "image/jpeg"};base64,`;
}

async function getSegmentByteCount(fileStorage, segment) {
  if (typeof segment === "string") {
    return Buffer.byteLength(segment);
  }
  const fileByteCount = await fileStorage.getSize(segment.imagePath);
  if (fileByteCount === null) {
    throw new UserFacingError(`Missing image file: ${segment.imagePath}`, {
      messageKey: "signing:errors.missingImage",
      articleId: "known-problems",
    });
  }
  return getDataUriPrefix(segment.imagePath).length + 4 * Math.ceil(fileByteCount / 3);
}

async function getBlockByteCount(fileStorage, block) {
  let byteCount = 0;
  for (const segment of block.segments) {
    byteCount += await getSegmentByteCount(fileStorage, segment);
  }
  return byteCount;
}

/** Groups consecutive `blocks` of Markup into parts of at most 5 MB, without reading any image. */
export async function splitIntoParts(fileStorage, blocks) {
  const parts = [];
  let partByteCount = Infinity;
  for (const block of blocks) {
    const blockByteCount = await getBlockByteCount(fileStorage, block);
    if (partByteCount + blockByteCount > MAX_BODY_BYTE_COUNT) {
      parts.push([]);
      partByteCount = 0;
    }
    parts.at(-1).push(block);
    partByteCount += blockByteCount;
  }
  return parts;
}

async function readDataUri(fileStorage, imagePath) {
  return getDataUriPrefix(imagePath) + (await fileStorage.readBase64(imagePath));
}

/** Converts Markup to HTML with data URIs, because the WebView of expo-print cannot load the app's files. */
export async function serializeMarkup(fileStorage, { segments }) {
  const texts = [];
  for (const segment of segments) {
    texts.push(typeof segment === "string" ? segment : await readDataUri(fileStorage, segment.imagePath));
  }
  return texts.join("");
}
