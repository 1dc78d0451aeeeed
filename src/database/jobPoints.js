import { beginJobPointEdit, getEditableJob, refreshJobStatus } from "./jobLifeCycle";

/** Returns the job's points in tree order. */
export function listJobPoints(connection, jobId) {
  return connection.getAll("SELECT * FROM job_points WHERE job_id = ? ORDER BY sort_index", [jobId]);
}

/** Returns the row with the stored version of its `template` and the `planningNotes` of the building's point. */
export async function getJobPoint(connection, jobPointId) {
  const jobPoint = await connection.getFirst(
    `SELECT job_points.*, procedure_templates.template, measuring_points.notes AS planning_notes
     FROM job_points
     JOIN procedure_templates
       ON procedure_templates.id = job_points.template_id AND procedure_templates.version = job_points.template_version
     LEFT JOIN measuring_points ON measuring_points.id = job_points.point_id
     WHERE job_points.id = ?`,
    [jobPointId],
  );
  if (!jobPoint) {
    throw new Error(`Unknown jobPointId: ${jobPointId}`);
  }
  return jobPoint;
}

/** Returns each template version that the job uses, in the order of first use. */
export function listJobTemplates(connection, jobId) {
  return connection.getColumn(
    `SELECT template
     FROM (
       SELECT template_id, template_version, min(sort_index) AS first_index
       FROM job_points WHERE job_id = ? GROUP BY template_id, template_version
     )
     JOIN procedure_templates ON id = template_id AND version = template_version
     ORDER BY first_index`,
    [jobId],
  );
}

function findPendingJobPoint(connection, jobId, minSortIndex) {
  return connection.getFirst(
    "SELECT * FROM job_points WHERE job_id = ? AND sort_index >= ? AND status = 'pending' ORDER BY sort_index LIMIT 1",
    [jobId, minSortIndex],
  );
}

/** Returns the first pending point after `afterJobPointId` (optional), else the job's first pending point, else null. */
export async function findNextPendingJobPoint(connection, jobId, afterJobPointId) {
  const previousPoint = await connection.getFirst("SELECT sort_index FROM job_points WHERE id = ?", [afterJobPointId]);
  const nextPoint = previousPoint && (await findPendingJobPoint(connection, jobId, previousPoint.sortIndex + 1));
  return nextPoint ?? findPendingJobPoint(connection, jobId, 0);
}

/** Returns the point at which work resumes: the job's current point while it is pending, else the next pending one. */
export async function findResumeJobPoint(connection, job) {
  const currentPoint = await connection.getFirst("SELECT * FROM job_points WHERE id = ? AND status = 'pending'", [
    job.currentJobPointId,
  ]);
  return currentPoint ?? findNextPendingJobPoint(connection, job.id, job.currentJobPointId);
}

/** Makes a job point done or pending, which also withdraws a skip. */
export async function updateJobPointStatus(connection, jobPointId, { status, result, isIncomplete }) {
  const jobId = await beginJobPointEdit(connection, jobPointId);
  await connection.updateRow("job_points", jobPointId, { status, result, isIncomplete, skipReason: null });
  await refreshJobStatus(connection, jobId);
}

/** Stores the runner's position. It is not report content, so the status and the signatures stay. */
export async function setCurrentJobPoint(connection, jobId, jobPointId) {
  await getEditableJob(connection, jobId);
  await connection.updateRow("jobs", jobId, { currentJobPointId: jobPointId });
}
