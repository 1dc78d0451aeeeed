import { getTimestamp } from "../database/getTimestamp";
import { getJobRow, markJobFinished } from "../database/jobLifeCycle";
import { getReportData } from "../database/reportData";
import { replaceReportFile } from "../database/reportFile";
import { assertSignaturesUnchanged } from "../database/signatures";
import { isJobFinished } from "../domain/jobStatus";
import { UserFacingError } from "../domain/UserFacingError";
import { withNewJobFiles } from "../domain/withNewJobFiles";
import { createTaskQueue } from "../utils/createTaskQueue";
import { memoizeByKey } from "../utils/memoizeByKey";
import { buildReport } from "./html/buildReport";
import { writePdf } from "./pdf/writePdf";
import { createReportNumber } from "./reportNumber";
import { createSignedHeader } from "./signedHeader";

const getReportQueue = memoizeByKey(createTaskQueue);

// A repeated call waits for the first one and then finds its report instead of writing another.
function enqueueReportTask({ database }, task) {
  return getReportQueue(database)(task);
}

async function prepareFinishFields({ services, database }, job, finishedAt, createPath) {
  const deviceLocale = services.systemSettings.getLocale();
  const header = await database.read((connection) => createSignedHeader(connection, job, deviceLocale));
  const logoPath = header.logoPath && createPath("logo", header.logoPath.split(".").at(-1));
  if (logoPath) {
    await services.fileStorage.copy(header.logoPath, logoPath);
  }
  return {
    finishedAt,
    reportNumber: createReportNumber({ jobId: job.id, finishedAt, timeZone: header.timeZone }),
    signedHeader: { ...header, logoPath },
    pdfPath: createPath("report", "pdf"),
  };
}

async function writeFirstReport({ services, database }, jobId, { finishedAt = getTimestamp(), ...options }) {
  const reportData = await database.read((connection) => getReportData(connection, jobId));
  const { job, signatures } = reportData;
  if (isJobFinished(job)) {
    return job.pdfPath;
  }
  if (signatures.length === 0) {
    throw new UserFacingError(`Job has no signature, jobId: ${jobId}`, { messageKey: "signing:errors.unsigned" });
  }
  return withNewJobFiles(services, jobId, async (createPath) => {
    const fields = await prepareFinishFields({ services, database }, job, finishedAt, createPath);
    await writePdf(services, buildReport({ ...reportData, job: { ...job, ...fields } }), fields.pdfPath, options);
    await database.write(async (connection) => {
      await assertSignaturesUnchanged(connection, jobId, signatures);
      await markJobFinished(connection, jobId, fields);
    });
    return fields.pdfPath;
  });
}

async function rewriteReport({ services, database }, jobId, options) {
  const reportData = await database.read((connection) => getReportData(connection, jobId));
  if (!isJobFinished(reportData.job)) {
    throw new Error(`Cannot regenerate the report of a job with status ${reportData.job.status}, jobId: ${jobId}`);
  }
  return withNewJobFiles(services, jobId, async (createPath) => {
    const pdfPath = createPath("report", "pdf");
    await writePdf(services, buildReport(reportData), pdfPath, options);
    await database.write(async (connection) => {
      await assertSignaturesUnchanged(connection, jobId, reportData.signatures);
      await replaceReportFile(connection, jobId, pdfPath);
    });
    return pdfPath;
  });
}

/**
 * Writes the PDF of a job whose signatures are stored, marks the job finished and returns the PDF's path. `options`
 * are `{ signal, onProgress, finishedAt }`, all optional.
 */
export function finishJob(context, jobId, options = {}) {
  return enqueueReportTask(context, () => writeFirstReport(context, jobId, options));
}

/** Writes a finished job's PDF again and returns its new path. The old file stays until the new one is complete. */
export function regenerateReport(context, jobId, options) {
  return enqueueReportTask(context, () => rewriteReport(context, jobId, options));
}

async function findReportFile({ services, database }, jobId) {
  const { pdfPath } = await database.read((connection) => getJobRow(connection, jobId));
  return pdfPath && (await services.fileStorage.getSize(pdfPath)) > 0 ? pdfPath : null;
}

/** Returns the path of a finished job's PDF, which is regenerated if it is missing or empty. */
export async function ensureReportFile(context, jobId, options) {
  const restoreFile = async () => (await findReportFile(context, jobId)) ?? rewriteReport(context, jobId, options);
  return (await findReportFile(context, jobId)) ?? enqueueReportTask(context, restoreFile);
}
