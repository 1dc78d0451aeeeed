import { evaluateAttempt } from "../procedures/evaluateAttempt";
import { listAttempts, resolveAttemptProcedure } from "./attempts";
import { getJobPoint } from "./jobPoints";
import { listRecordingsWithSamples } from "./recordings";

/**
 * @typedef {object} AttemptProgress
 * @property {object} jobPoint
 * @property {object | null} attempt The open attempt; null until the first step is answered.
 * @property {object} procedure
 * @property {number} stepIndex
 * @property {object} step
 * @property {object[]} recordings Those of the open attempt, with their samples.
 * @property {object} evaluation Of the steps so far.
 * @property {object} latestParameters Those of the latest attempt, else the planned ones.
 */

/** @returns {Promise<AttemptProgress>} */
export async function getAttemptProgress(connection, jobPointId) {
  const jobPoint = await getJobPoint(connection, jobPointId);
  const attempts = await listAttempts(connection, jobPointId);
  const attempt = attempts.find(({ finishedAt }) => !finishedAt) ?? null;
  const procedure = resolveAttemptProcedure(jobPoint, attempt);
  const stepIndex = attempt?.stepIndex ?? 0;
  const recordings = attempt ? await listRecordingsWithSamples(connection, attempt.id) : [];
  return {
    jobPoint,
    attempt,
    procedure,
    stepIndex,
    step: procedure.steps[stepIndex],
    recordings,
    evaluation: evaluateAttempt({ procedure, stepAnswers: attempt?.stepAnswers ?? {}, recordings }),
    latestParameters: (attempts.at(-1) ?? jobPoint).parameters,
  };
}

/** Tells whether a job point is in another location than the point of the job's most recent attempt. */
export async function isLocationChange(connection, { jobId, locationPath }) {
  const previousPoint = await connection.getFirst(
    `SELECT location_path FROM job_points JOIN attempts ON attempts.job_point_id = job_points.id
     WHERE job_id = ? ORDER BY attempts.rowid DESC LIMIT 1`,
    [jobId],
  );
  return locationPath.length > 0 && locationPath.at(-1).id !== previousPoint?.locationPath.at(-1)?.id;
}
