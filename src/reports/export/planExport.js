import { listExportJobs } from "../../database/archive";
import { assertFreeSpace, BYTES_PER_MEGABYTE } from "../../domain/storageSpace";
import { UserFacingError } from "../../domain/UserFacingError";
import { createTimeSlicer } from "../../utils/cancellation";
import { splitIntoChunks } from "../../utils/collections";
import { getReportFileName } from "../reportFileName";
import { createNameRegistry } from "./entryNames";
import { assertWithinZipLimits } from "./zipLimits";

const JOBS_PER_QUERY = 100;

const MISSING_PDF_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE;
const ZIP_HEADER_BYTE_COUNT = 1200;
const CSV_BYTES_PER_POINT = 1000;
// The database must still be able to save when the ZIP is complete.
const RESERVED_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;

export function createJobChangedError(message) {
  return new UserFacingError(message, { messageKey: "archive:errors.jobChanged" });
}

/** Estimates the bytes that a job adds to the ZIP, and those that it first adds outside it. */
async function estimateByteCounts(fileStorage, { pdfPath, pointCount }) {
  const pdfByteCount = (await fileStorage.getSize(pdfPath)) ?? 0;
  const newFileByteCount = pointCount * CSV_BYTES_PER_POINT + (pdfByteCount > 0 ? 0 : MISSING_PDF_BYTE_COUNT);
  return { entryByteCount: ZIP_HEADER_BYTE_COUNT + pdfByteCount + newFileByteCount, newFileByteCount };
}

/** Returns `[{ jobId, fileName, finishedAt }]`, or throws if the ZIP would exceed its limits or the free space. */
export async function planExport({ services: { fileStorage }, database }, jobIds, signal) {
  // The CSV is one more entry.
  assertWithinZipLimits({ entryCount: jobIds.length + 1 });
  const yieldIfDue = createTimeSlicer(signal);
  const reserveName = createNameRegistry();
  const reports = [];
  let zipByteCount = 0;
  let otherByteCount = RESERVED_BYTE_COUNT;

  for (const jobIdChunk of splitIntoChunks(jobIds, JOBS_PER_QUERY)) {
    for (const job of await database.read((connection) => listExportJobs(connection, jobIdChunk))) {
      const { entryByteCount, newFileByteCount } = await estimateByteCounts(fileStorage, job);
      zipByteCount += entryByteCount;
      otherByteCount += newFileByteCount;
      assertWithinZipLimits({ byteCount: zipByteCount });
      reports.push({ jobId: job.id, fileName: reserveName(getReportFileName(job), "pdf"), finishedAt: job.finishedAt });
      await yieldIfDue();
    }
  }
  if (reports.length < jobIds.length) {
    throw createJobChangedError(`Only ${reports.length} of ${jobIds.length} jobIds are finished jobs`);
  }
  await assertFreeSpace(fileStorage, zipByteCount + otherByteCount, "archive:errors.lowStorage");
  return reports;
}
