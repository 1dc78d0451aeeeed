import { getOutcome } from "../domain/outcomes";
import { findResultAttempt } from "../domain/resultAttempt";
import { listAttempts, resolveAttemptProcedure } from "./attempts";
import { getJobPoint } from "./jobPoints";
import { getJob } from "./jobs";
import { listRecordings } from "./recordings";

/** Returns a job point with the attempt behind its outcome (or null), that attempt's recordings, and the others. */
export async function getPointResult(connection, jobPointId) {
  const jobPoint = await getJobPoint(connection, jobPointId);
  const attempts = (await listAttempts(connection, jobPointId)).filter(({ evaluation }) => evaluation);
  const attempt = findResultAttempt(getOutcome(jobPoint), attempts);
  return {
    job: await getJob(connection, jobPoint.jobId),
    jobPoint,
    attempt,
    procedure: resolveAttemptProcedure(jobPoint, attempt),
    recordings: attempt ? await listRecordings(connection, attempt.id) : [],
    otherAttempts: attempts.filter((otherAttempt) => otherAttempt !== attempt),
  };
}
