import { closeOpenAttempt, hasRecordedFailure } from "./attempts";
import { beginJobPointEdit, refreshJobStatus } from "./jobLifeCycle";
import { setCurrentJobPoint } from "./jobPoints";
import { syncJobBuilding } from "./jobSync";
import { HAS_ATTEMPT, IN_ID_LIST } from "./sqlFragments";

const SELECTED_POINTS = `job_id = ? AND status = ? AND id ${IN_ID_LIST}`;

async function preserveFailures(connection, jobId, jobPointIds) {
  const attemptedPoints = await connection.getAll(
    `SELECT id FROM job_points WHERE ${SELECTED_POINTS} AND ${HAS_ATTEMPT}`,
    [jobId, "pending", jobPointIds],
  );
  for (const { id } of attemptedPoints) {
    await closeOpenAttempt(connection, id);
    if (await hasRecordedFailure(connection, id)) {
      await connection.updateRow("job_points", id, { result: "fail" });
    }
  }
}

/** Skips the pending points among `jobPointIds`, which belong to one job. A point with a recorded failure stays failed. */
export async function skipJobPoints(connection, jobPointIds, skipReason) {
  const jobId = await beginJobPointEdit(connection, jobPointIds[0]);
  await preserveFailures(connection, jobId, jobPointIds);
  await connection.run(`UPDATE job_points SET status = 'skipped', skip_reason = ? WHERE ${SELECTED_POINTS}`, [
    skipReason,
    jobId,
    "pending",
    jobPointIds,
  ]);
  await refreshJobStatus(connection, jobId);
}

/** Makes the skipped points among `jobPointIds` pending again. The job resumes at the first of them. */
export async function restoreSkippedJobPoints(connection, jobPointIds) {
  const jobId = await beginJobPointEdit(connection, jobPointIds[0]);
  await connection.run(
    `UPDATE job_points SET status = 'pending', skip_reason = NULL, result = 'none' WHERE ${SELECTED_POINTS}`,
    [jobId, "skipped", jobPointIds],
  );
  await syncJobBuilding(connection, jobId);
  await setCurrentJobPoint(connection, jobId, jobPointIds[0]);
  await refreshJobStatus(connection, jobId);
}
