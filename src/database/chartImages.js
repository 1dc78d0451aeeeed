import { decimateSamples } from "../domain/decimation";
import { getChannel } from "../procedures/templates";
import { resolveAttemptProcedure } from "./attempts";
import { getJobPoint } from "./jobPoints";
import { listSamples } from "./samples";

/**
 * Returns the recordings whose chart image a job's report still needs: timed runs with samples, of each point's latest
 * attempt. Each has the `jobPointId` and the `parameters` of its attempt.
 */
export function listUncapturedRecordings(connection, jobId) {
  return connection.getAll(
    `SELECT recordings.*, attempts.job_point_id, attempts.parameters
     FROM job_points
     JOIN attempts ON attempts.job_point_id = job_points.id
     JOIN recordings ON recordings.attempt_id = attempts.id
     WHERE job_points.job_id = ? AND job_points.status != 'pending' AND attempts.finished_at IS NOT NULL
       AND attempts.attempt_number = (SELECT max(attempt_number) FROM attempts WHERE job_point_id = job_points.id)
       AND planned_duration_ms IS NOT NULL AND statistics IS NOT NULL AND chart_image_path IS NULL
     ORDER BY recordings.id`,
    [jobId],
  );
}

/** Returns what a chart needs to draw a stored `recording`. */
export async function getChartData(connection, procedure, recording) {
  return {
    procedure,
    stepId: recording.stepId,
    channel: getChannel(procedure.template, recording.channelId),
    isManual: recording.source === "manual",
    series: { points: decimateSamples(await listSamples(connection, recording.id)), gaps: recording.gaps },
  };
}

/** `getChartData` for a row of `listUncapturedRecordings`. */
export async function getUncapturedChartData(connection, recording) {
  const jobPoint = await getJobPoint(connection, recording.jobPointId);
  return getChartData(connection, resolveAttemptProcedure(jobPoint, { parameters: recording.parameters }), recording);
}

/**
 * An image is derived from the samples, so storing it is no edit of the job and keeps the signatures. If the recording
 * was deleted during the capture, the image is removed.
 */
export async function saveChartImagePath(connection, { id, attemptId }, chartImagePath) {
  const { changes } = await connection.run(
    "UPDATE recordings SET chart_image_path = ? WHERE id = ? AND attempt_id = ?",
    [chartImagePath, id, attemptId],
  );
  if (changes === 0) {
    connection.removeFileAfterCommit(chartImagePath);
  }
}
