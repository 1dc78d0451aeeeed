import { getJobRow } from "./jobLifeCycle";

/** Makes `pdfPath` the PDF of a finished job and removes the previous file. */
export async function replaceReportFile(connection, jobId, pdfPath) {
  const job = await getJobRow(connection, jobId);
  await connection.updateRow("jobs", jobId, { pdfPath });
  if (job.pdfPath) {
    connection.removeFileAfterCommit(job.pdfPath);
  }
}
