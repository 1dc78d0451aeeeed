import { calculateStatistics } from "../domain/statistics";
import { getTimestamp } from "./getTimestamp";
import { beginJobPointEdit } from "./jobLifeCycle";
import { insertSamples, listSamples } from "./samples";

/**
 * @typedef {object} RecordingFields
 * @property {string} attemptId
 * @property {string} stepId
 * @property {string} channelId
 * @property {string} unit
 * @property {"sensor" | "manual" | "simulated"} source
 * @property {object} [device] `{ id, name, model, serialNumber, calibrationDate, channel }`; absent for manual values.
 * @property {number} [plannedDurationMs] Absent for a single reading.
 * @property {number} [intervalMs]
 * @property {string} [startedAt] Defaults to now.
 */

/** A finished attempt is refused, because its stored evaluation would no longer match its recordings. */
async function beginAttemptEdit(connection, attemptId) {
  const attempt = await connection.getFirst("SELECT job_point_id FROM attempts WHERE id = ? AND finished_at IS NULL", [
    attemptId,
  ]);
  if (!attempt) {
    throw new Error(`attemptId ${attemptId} is unknown or finished`);
  }
  await beginJobPointEdit(connection, attempt.jobPointId);
}

async function beginRecordingEdit(connection, recordingId) {
  const recording = await connection.getFirst(
    "SELECT attempt_id FROM recordings WHERE id = ? AND finished_at IS NULL",
    [recordingId],
  );
  if (!recording) {
    throw new Error(`recordingId ${recordingId} is unknown or finished`);
  }
  await beginAttemptEdit(connection, recording.attemptId);
}

export function listRecordings(connection, attemptId) {
  return connection.getAll("SELECT * FROM recordings WHERE attempt_id = ? ORDER BY id", [attemptId]);
}

export async function listRecordingsWithSamples(connection, attemptId) {
  const recordings = await listRecordings(connection, attemptId);
  for (const recording of recordings) {
    recording.samples = await listSamples(connection, recording.id);
  }
  return recordings;
}

/**
 * Creates an unfinished recording in place of an earlier one of the same step and channel, and returns its id.
 * @param {RecordingFields} fields
 */
export async function createRecording(connection, { startedAt = getTimestamp(), ...fields }) {
  const { attemptId, stepId, channelId } = fields;
  await beginAttemptEdit(connection, attemptId);
  await connection.run("DELETE FROM recordings WHERE attempt_id = ? AND step_id = ? AND channel_id = ?", [
    attemptId,
    stepId,
    channelId,
  ]);
  const { lastInsertRowId } = await connection.insertRow("recordings", { ...fields, startedAt });
  return lastInsertRowId;
}

/** Adds `samples` to an unfinished recording. `gaps` is the complete list so far. */
export async function appendSamples(connection, recordingId, { samples, gaps = [] }) {
  await beginRecordingEdit(connection, recordingId);
  await insertSamples(connection, recordingId, samples);
  await connection.updateRow("recordings", recordingId, { gaps });
}

export async function finishRecording(connection, recordingId, { isPartial }) {
  await beginRecordingEdit(connection, recordingId);
  const statistics = calculateStatistics(await listSamples(connection, recordingId));
  await connection.updateRow("recordings", recordingId, { statistics, isPartial, finishedAt: getTimestamp() });
}

/** Finishes the interrupted recordings of an attempt as partial. */
export async function finishOpenRecordings(connection, attemptId) {
  const recordings = await listRecordings(connection, attemptId);
  for (const recording of recordings.filter(({ finishedAt }) => !finishedAt)) {
    await finishRecording(connection, recording.id, { isPartial: true });
  }
}

/** Stores a single reading, or a run whose samples are all known, and returns its id. */
export async function saveCompletedRecording(connection, { samples, gaps, isPartial = false, ...fields }) {
  const recordingId = await createRecording(connection, fields);
  await appendSamples(connection, recordingId, { samples, gaps });
  await finishRecording(connection, recordingId, { isPartial });
  return recordingId;
}

export async function deleteStepRecordings(connection, attemptId, stepId) {
  await beginAttemptEdit(connection, attemptId);
  await connection.run("DELETE FROM recordings WHERE attempt_id = ? AND step_id = ?", [attemptId, stepId]);
}
