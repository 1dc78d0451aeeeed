import { getOpenJobStatus, isJobFinished } from "../domain/jobStatus";
import { UserFacingError } from "../domain/UserFacingError";
import { getTimestamp } from "./getTimestamp";
import { refreshJobSearchText } from "./jobSearchText";

export async function getJobRow(connection, jobId) {
  const job = await connection.getFirst("SELECT * FROM jobs WHERE id = ?", [jobId]);
  if (!job) {
    throw new Error(`Unknown jobId: ${jobId}`);
  }
  return job;
}

/** Returns the job's row, or throws if the job is finished. */
export async function getEditableJob(connection, jobId) {
  const job = await getJobRow(connection, jobId);
  if (isJobFinished(job)) {
    throw new UserFacingError(`Job is finished and read-only, jobId: ${jobId}`, { messageKey: "jobs:errors.readOnly" });
  }
  return job;
}

async function deleteSignatures(connection, jobId) {
  const signatures = await connection.getAll("DELETE FROM signatures WHERE job_id = ? RETURNING svg_path", [jobId]);
  signatures.forEach(({ svgPath }) => connection.removeFileAfterCommit(svgPath));
}

/** Precedes every change to a job's content. It deletes the signatures, which confirm the content as it was. */
export async function beginJobEdit(connection, jobId) {
  const job = await getEditableJob(connection, jobId);
  await deleteSignatures(connection, jobId);
  await connection.updateRow("jobs", jobId, { updatedAt: getTimestamp() });
  return job;
}

/** Precedes every write at or below a job point: `beginJobEdit`, and a draft becomes in_progress. Returns the job id. */
export async function beginJobPointEdit(connection, jobPointId) {
  const jobPoint = await connection.getFirst("SELECT job_id FROM job_points WHERE id = ?", [jobPointId]);
  if (!jobPoint) {
    throw new Error(`Unknown jobPointId: ${jobPointId}`);
  }
  const job = await beginJobEdit(connection, jobPoint.jobId);
  if (job.status === "draft") {
    await connection.updateRow("jobs", job.id, { status: "in_progress", startedAt: getTimestamp() });
  }
  return job.id;
}

/** Derives the status of an unfinished job from its points, stores it and returns it. */
export async function refreshJobStatus(connection, jobId) {
  const job = await getEditableJob(connection, jobId);
  const { hasPoints, hasPendingPoints } = await connection.getFirst(
    `SELECT EXISTS (SELECT 1 FROM job_points WHERE job_id = ?) AS has_points,
       EXISTS (SELECT 1 FROM job_points WHERE job_id = ? AND status = 'pending') AS has_pending_points`,
    [jobId, jobId],
  );
  const status = getOpenJobStatus({ isStarted: job.status !== "draft", hasPoints, hasPendingPoints });
  await connection.updateRow("jobs", jobId, { status });
  return status;
}

async function assertReadyToFinish(connection, jobId) {
  const status = await refreshJobStatus(connection, jobId);
  if (status !== "signing") {
    throw new UserFacingError(`Cannot finish a job with status ${status}, jobId: ${jobId}`, {
      messageKey: "jobs:errors.pendingPoints",
    });
  }
  if (!(await connection.getFirst("SELECT role FROM signatures WHERE job_id = ?", [jobId]))) {
    throw new UserFacingError(`Cannot finish a job without a signature, jobId: ${jobId}`, {
      messageKey: "jobs:errors.unsigned",
    });
  }
}

export async function markJobFinished(connection, jobId, { finishedAt, reportNumber, signedHeader, pdfPath }) {
  await assertReadyToFinish(connection, jobId);
  await connection.updateRow("jobs", jobId, {
    status: "finished",
    finishedAt,
    reportNumber,
    signedHeader,
    pdfPath,
    currentJobPointId: null,
    updatedAt: getTimestamp(),
  });
  await refreshJobSearchText(connection, jobId);
}

/** Returns a finished job to in_progress with the next revision number. An unfinished job is left as it is. */
export async function markJobReopened(connection, jobId) {
  const job = await getJobRow(connection, jobId);
  if (!isJobFinished(job)) {
    return;
  }
  await connection.updateRow("jobs", jobId, {
    status: "in_progress",
    revision: job.revision + 1,
    finishedAt: null,
    reportNumber: null,
    signedHeader: null,
    pdfPath: null,
    updatedAt: getTimestamp(),
  });
  await deleteSignatures(connection, jobId);
  [job.pdfPath, job.signedHeader.logoPath].filter(Boolean).forEach((path) => connection.removeFileAfterCommit(path));
}
