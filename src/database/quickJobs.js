import { beginJobEdit, getJobRow } from "./jobLifeCycle";
import { deleteJob } from "./jobs";

export async function setJobLocation(connection, jobId, location) {
  const job = await getJobRow(connection, jobId);
  if (job.location !== location) {
    await beginJobEdit(connection, jobId);
    await connection.updateRow("jobs", jobId, { location });
  }
}

/** Deletes a quick job that was never started and has no location, customer or added point. Any other job stays. */
export async function deleteEmptyQuickJob(connection, jobId) {
  const emptyJob = await connection.getFirst(
    `SELECT id FROM jobs
     WHERE id = ? AND mode = 'quick' AND status = 'draft' AND location IS NULL AND customer_id IS NULL
       AND (SELECT count(*) FROM job_points WHERE job_id = jobs.id) = 1`,
    [jobId],
  );
  if (emptyJob) {
    await deleteJob(connection, jobId);
  }
}
