import { getChannel } from "../procedures/templates";
import { resolveAttemptProcedure } from "./attempts";
import { getEditableJob } from "./jobLifeCycle";
import { getJobPoint } from "./jobPoints";
import { getChartSeries } from "./samples";

/**
 * Returns the timed runs with samples, of a job's finished attempts, that have no chart image yet, except those
 * for which `isSingleManualValue` holds. Each has its `jobId`, its `jobPointId` and the `parameters` of its attempt.
 */
export function listUncapturedRecordings(connection, jobId) {
  return connection.getAll(
    `SELECT recordings.*, job_points.job_id, attempts.job_point_id, attempts.parameters
     FROM job_points
     JOIN attempts ON attempts.job_point_id = job_points.id
     JOIN recordings ON recordings.attempt_id = attempts.id
     WHERE job_points.job_id = ? AND attempts.finished_at IS NOT NULL
       AND planned_duration_ms IS NOT NULL AND statistics IS NOT NULL AND chart_image_path IS NULL
       AND (source <> 'manual' OR is_partial OR json_extract(statistics, '$.sampleCount') > 1)
     ORDER BY recordings.id`,
    [jobId],
  );
}

/** Returns the props of the chart of a row of `listUncapturedRecordings`. */
export async function getChartData(connection, { id, jobPointId, parameters, stepId, channelId, source, gaps }) {
  const jobPoint = await getJobPoint(connection, jobPointId);
  return {
    procedure: resolveAttemptProcedure(jobPoint, { parameters }),
    stepId,
    channel: getChannel(jobPoint.template, channelId),
    isManual: source === "manual",
    series: { ...(await getChartSeries(connection, id)), gaps },
  };
}

/** An image is derived from the samples, so storing it keeps the job's status and signatures. */
export async function saveChartImagePath(connection, { id, jobId }, chartImagePath) {
  await getEditableJob(connection, jobId);
  await connection.updateRow("recordings", id, { chartImagePath });
}
