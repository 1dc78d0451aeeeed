import { listExportJobs } from "../../database/archive";
import { getReportData } from "../../database/reportData";
import { createTimeSlicer, raceWithCancellation } from "../../utils/cancellation";
import { ensureReportFile } from "../finishJob";
import { formatCsvHeader, formatCsvRows, getCsvDialect } from "./csvFormat";
import { buildCsvRows } from "./csvRows";
import { createJobChangedError } from "./planExport";
import { writeZip } from "./writeZip";

/** The app stays usable during an export, so a job can be reopened or deleted before its turn. */
async function getUnchangedReportData(connection, { jobId, finishedAt }) {
  const [job] = await listExportJobs(connection, [jobId]);
  if (job?.finishedAt !== finishedAt) {
    throw createJobChangedError(`Job was reopened or deleted during the export, jobId: ${jobId}`);
  }
  return getReportData(connection, jobId);
}

async function openCsvWriter({ services, database }, { csvPath, signal }, localizer) {
  const dialect = getCsvDialect(services.systemSettings.getLocale());
  const fileWriter = await services.fileStorage.openWriter(csvPath);
  const writeText = (text) => fileWriter.write(new TextEncoder().encode(text));
  let closePromise = null;

  async function writeJobRows(report) {
    const readPromise = database.read((connection) => getUnchangedReportData(connection, report));
    const { job, points } = await raceWithCancellation(readPromise, signal);
    const yieldIfDue = createTimeSlicer(signal);
    for (const point of points) {
      const rows = buildCsvRows(job, point, localizer).map((row) => ({ ...row, fileName: report.fileName }));
      await writeText(formatCsvRows(rows, dialect));
      await yieldIfDue();
    }
  }

  return {
    writeHeader: () => writeText(formatCsvHeader(dialect, localizer)),
    writeJobRows,
    close: () => (closePromise ??= fileWriter.close()),
  };
}

/** Writes the ZIP of the planned `reports`. The CSV grows at `csvPath` with each job and becomes the last entry. */
export async function writeExportFiles(context, reports, { zipPath, csvPath, signal, onJobExported }, localizer) {
  const csvWriter = await openCsvWriter(context, { csvPath, signal }, localizer);
  const pdfEntries = reports.map((report, index) => ({
    name: report.fileName,
    modifiedAt: report.finishedAt,
    async prepareFile() {
      await csvWriter.writeJobRows(report);
      return raceWithCancellation(ensureReportFile(context, report.jobId, { signal }), signal);
    },
    onWritten: () => onJobExported(index + 1),
  }));
  const csvEntry = {
    name: `${localizer.t("archive:csv.fileName")}.csv`,
    modifiedAt: Date.now(),
    async prepareFile() {
      await csvWriter.close();
      return csvPath;
    },
  };

  try {
    await csvWriter.writeHeader();
    await writeZip(context.services.fileStorage, zipPath, [...pdfEntries, csvEntry], signal);
  } finally {
    await csvWriter.close();
  }
}
