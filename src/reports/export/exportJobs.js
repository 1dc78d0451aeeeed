import { formatISO } from "date-fns/formatISO";
import { createExportRun, updateExportRun } from "../../database/exportRuns";
import { sanitizeFileName, TEMPORARY_DIRECTORY } from "../../domain/filePaths";
import { CancellationError, yieldToEventLoop } from "../../utils/cancellation";
import { planExport } from "./planExport";
import { writeExportFiles } from "./writeExportFiles";

// A ZIP stays here until the next export or start, because the receiving app reads it after the share sheet has closed.
const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;
const CSV_PATH = `${EXPORT_DIRECTORY}/rows.csv`;

function getZipPath(title) {
  return `${EXPORT_DIRECTORY}/${sanitizeFileName(title)} ${formatISO(new Date(), { representation: "date" })}.zip`;
}

/**
 * Writes a ZIP, named after `title`, of the finished jobs' PDFs and one CSV, records the ExportRun and returns
 * `{ zipPath, byteCount }`. `onProgress` receives `{ done, total }`. If it rejects, no file is left.
 */
export async function exportJobs(context, { jobIds, title, signal, onProgress }, localizer) {
  const {
    database,
    services: { fileStorage },
  } = context;
  await fileStorage.remove(EXPORT_DIRECTORY);
  const reports = await planExport(context, jobIds, signal);
  const zipPath = getZipPath(title);
  const runId = await database.write((connection) => createExportRun(connection, jobIds), { isSilent: true });
  const updateRun = (changes) =>
    database.write((connection) => updateExportRun(connection, runId, changes), { isSilent: true });

  async function onJobExported(done) {
    await updateRun({ done });
    onProgress({ done, total: reports.length });
    await yieldToEventLoop();
  }

  try {
    await writeExportFiles(context, reports, { zipPath, csvPath: CSV_PATH, signal, onJobExported }, localizer);
    await fileStorage.remove(CSV_PATH);
    await updateRun({ status: "done" });
  } catch (error) {
    // On a full disk the clean-up can fail too; the next start completes it, and the original error is the relevant one.
    await fileStorage.remove(EXPORT_DIRECTORY).catch(() => {});
    await updateRun({ status: error instanceof CancellationError ? "cancelled" : "failed" }).catch(() => {});
    throw error;
  }
  return { zipPath, byteCount: await fileStorage.getSize(zipPath) };
}
