import { createTimeSlicer } from "../../utils/cancellation";
import "./installBuffer";
import JSZip from "jszip";
import { Readable } from "readable-stream";
import { assertWithinZipLimits } from "./zipLimits";

// The CRC-32 of one read takes about 10 ms without a JIT compiler and cannot be interrupted.
const READ_BYTE_COUNT = 128 * 1024;
const MS_PER_MINUTE = 60_000;

/** A ZIP stores local time, but jszip writes a date's UTC fields. */
function convertToZipDate(instant) {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
}

/** jszip needs every entry before it starts, so each gets an empty stream that is filled later. */
async function addEntryStreams(zip, entries, yieldIfDue) {
  const inputStreams = [];
  for (const { name, modifiedAt } of entries) {
    // Without objectMode each Uint8Array becomes a Buffer, which jszip copies back byte by byte.
    const inputStream = new Readable({ objectMode: true, read() {} });
    zip.file(name, inputStream, { date: convertToZipDate(modifiedAt) });
    inputStreams.push(inputStream);
    await yieldIfDue();
  }
  return inputStreams;
}

function waitForEnd(stream) {
  return new Promise((resolve, reject) => stream.on("end", resolve).on("error", reject));
}

async function pipeFile(fileStorage, path, inputStream, yieldIfDue) {
  const reader = await fileStorage.openReader(path);
  try {
    let bytes = await reader.read(READ_BYTE_COUNT);
    while (bytes.length > 0) {
      inputStream.push(bytes);
      await yieldIfDue();
      bytes = await reader.read(READ_BYTE_COUNT);
    }
  } finally {
    await reader.close();
  }
  inputStream.push(null);
  await waitForEnd(inputStream);
}

/**
 * Starts generating `zip`. `streamFiles` stays off, so jszip holds one entry until it knows the CRC-32: streaming
 * readers such as Java's ZipInputStream refuse a stored entry whose header has no size.
 */
function startOutput(zip, writer, yieldIfDue) {
  const outputStream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
  const outputEnd = waitForEnd(outputStream);
  const pendingWrites = [];
  let byteCount = 0;
  outputStream.on("data", (bytes) => pendingWrites.push(bytes)).resume();

  async function flushOutput() {
    for (const bytes of pendingWrites.splice(0)) {
      byteCount += bytes.length;
      assertWithinZipLimits({ byteCount });
      await writer.write(bytes);
      await yieldIfDue();
    }
  }

  return { flushOutput, outputEnd };
}

/**
 * Writes an uncompressed ZIP with one entry in memory at a time. Each of `entries` is `{ name, modifiedAt,
 * prepareFile, onWritten? }`: `name` is unique, and `prepareFile()` resolves to the path of its content.
 */
export async function writeZip(fileStorage, zipPath, entries, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const zip = new JSZip();
  const inputStreams = await addEntryStreams(zip, entries, yieldIfDue);
  const writer = await fileStorage.openWriter(zipPath);
  try {
    const { flushOutput, outputEnd } = startOutput(zip, writer, yieldIfDue);
    for (const [index, entry] of entries.entries()) {
      await pipeFile(fileStorage, await entry.prepareFile(), inputStreams[index], yieldIfDue);
      await flushOutput();
      await entry.onWritten?.();
    }
    await outputEnd;
    await flushOutput();
  } finally {
    await writer.close();
  }
}
