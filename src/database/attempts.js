import { evaluateAttempt } from "../procedures/evaluateAttempt";
import { applyDefaultParameters } from "../procedures/parameters";
import { resolveProcedure } from "../procedures/resolveProcedure";
import { getTimestamp } from "./getTimestamp";
import { beginJobPointEdit } from "./jobLifeCycle";
import { getJobPoint, updateJobPointStatus } from "./jobPoints";
import { syncJobBuilding } from "./jobSync";
import { finishOpenRecordings, listRecordingsWithSamples } from "./recordings";

/** Returns the attempts of a job point, oldest first. */
export function listAttempts(connection, jobPointId) {
  return connection.getAll("SELECT * FROM attempts WHERE job_point_id = ? ORDER BY attempt_number", [jobPointId]);
}

/** Returns the unfinished attempt of a job point, or null. */
function getOpenAttempt(connection, jobPointId) {
  return connection.getFirst("SELECT * FROM attempts WHERE job_point_id = ? AND finished_at IS NULL", [jobPointId]);
}

/** Returns the open attempt of a pending job point, which is created with `parameters` if there is none. */
export async function startAttempt(connection, jobPointId, parameters) {
  await beginJobPointEdit(connection, jobPointId);
  const jobPoint = await getJobPoint(connection, jobPointId);
  if (jobPoint.status !== "pending") {
    throw new Error(`Cannot measure jobPointId ${jobPointId} with status ${jobPoint.status}`);
  }
  const attempts = await listAttempts(connection, jobPointId);
  if (attempts.every((attempt) => attempt.finishedAt)) {
    await connection.insertRow("attempts", {
      id: connection.createId(),
      jobPointId,
      attemptNumber: attempts.length + 1,
      parameters: applyDefaultParameters(jobPoint.template, parameters ?? jobPoint.parameters),
      startedAt: getTimestamp(),
    });
  }
  return getOpenAttempt(connection, jobPointId);
}

/** Resolves the procedure with the parameters of `attempt`, or with the planned ones if `attempt` is null. */
export function resolveAttemptProcedure({ template, parameters, targetMin, targetMax }, attempt) {
  return resolveProcedure({ template, parameters: attempt?.parameters ?? parameters, targetMin, targetMax });
}

async function evaluateStoredAttempt(connection, attempt, options) {
  return evaluateAttempt({
    ...options,
    procedure: resolveAttemptProcedure(await getJobPoint(connection, attempt.jobPointId), attempt),
    stepAnswers: attempt.stepAnswers,
    recordings: await listRecordingsWithSamples(connection, attempt.id),
  });
}

async function closeAttempt(connection, attempt, options) {
  await beginJobPointEdit(connection, attempt.jobPointId);
  await finishOpenRecordings(connection, attempt.id);
  const evaluation = await evaluateStoredAttempt(connection, attempt, options);
  await connection.updateRow("attempts", attempt.id, { evaluation, finishedAt: getTimestamp() });
  return evaluation;
}

/** Evaluates an open attempt, stores and returns the evaluation, and completes the job point with its result. */
export async function finishAttempt(connection, attemptId) {
  const attempt = await connection.getFirst("SELECT * FROM attempts WHERE id = ? AND finished_at IS NULL", [attemptId]);
  if (!attempt) {
    throw new Error(`No open attempt has attemptId ${attemptId}`);
  }
  const evaluation = await closeAttempt(connection, attempt);
  const { result, isIncomplete } = evaluation;
  await updateJobPointStatus(connection, attempt.jobPointId, { status: "done", result, isIncomplete });
  return evaluation;
}

/** Ends the open attempt of a job point, if there is one, as failed or incomplete, without changing the point's status. */
export async function closeOpenAttempt(connection, jobPointId) {
  const attempt = await getOpenAttempt(connection, jobPointId);
  if (attempt) {
    await closeAttempt(connection, attempt, { isAbandoned: true });
  }
}

/** Makes a job point pending. Its next attempt is created when the first step is answered. */
export async function redoJobPoint(connection, jobPointId) {
  const jobId = await beginJobPointEdit(connection, jobPointId);
  await closeOpenAttempt(connection, jobPointId);
  if ((await listAttempts(connection, jobPointId)).length === 0) {
    await syncJobBuilding(connection, jobId);
  }
  await updateJobPointStatus(connection, jobPointId, { status: "pending", result: "none", isIncomplete: false });
}

/** Tells whether a job point has a failure, in the open attempt or earlier, that no complete attempt has superseded. */
export async function hasRecordedFailure(connection, jobPointId) {
  const attempts = await listAttempts(connection, jobPointId);
  for (const attempt of attempts.reverse()) {
    const { result, isIncomplete } = attempt.evaluation ?? (await evaluateStoredAttempt(connection, attempt));
    if (!isIncomplete) {
      return result === "fail";
    }
  }
  return false;
}
