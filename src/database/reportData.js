import { getOutcome } from "../domain/outcomes";
import { findResultAttempt } from "../domain/resultAttempt";
import { groupItems } from "../utils/collections";
import { listJobPoints, listJobTemplates } from "./jobPoints";
import { getJob } from "./jobs";
import { listSignatures } from "./signatures";
import { ATTEMPT_IDS, JOB_POINT_IDS } from "./sqlFragments";

const MANUAL_RECORDING_IDS = `SELECT id FROM recordings WHERE source = 'manual' AND attempt_id IN (${ATTEMPT_IDS})`;

const ATTEMPTS_QUERY = `SELECT * FROM attempts WHERE job_point_id IN (${JOB_POINT_IDS}) AND evaluation IS NOT NULL
  ORDER BY attempt_number`;
const RECORDINGS_QUERY = `SELECT * FROM recordings WHERE attempt_id IN (${ATTEMPT_IDS}) ORDER BY id`;
const MANUAL_SAMPLES_QUERY = `SELECT * FROM samples WHERE recording_id IN (${MANUAL_RECORDING_IDS}) ORDER BY offset_ms`;
const PHOTOS_QUERY = `SELECT * FROM photos WHERE job_point_id IN (${JOB_POINT_IDS}) ORDER BY rowid`;
const NOTES_QUERY = `SELECT * FROM notes WHERE job_point_id IN (${JOB_POINT_IDS})`;

/** Runs `sql` for the whole job and returns a function from a value of `parentField` to its rows. */
async function loadChildRows(connection, jobId, sql, parentField) {
  const rowsByParentId = groupItems(await connection.getAll(sql, [jobId]), (row) => row[parentField]);
  return (parentId) => rowsByParentId.get(parentId) ?? [];
}

async function loadAttempts(connection, jobId) {
  const getAttempts = await loadChildRows(connection, jobId, ATTEMPTS_QUERY, "jobPointId");
  const getRecordings = await loadChildRows(connection, jobId, RECORDINGS_QUERY, "attemptId");
  const getManualSamples = await loadChildRows(connection, jobId, MANUAL_SAMPLES_QUERY, "recordingId");
  const addManualSamples = (recording) => ({ ...recording, manualSamples: getManualSamples(recording.id) });
  const addRecordings = (attempt) => ({ ...attempt, recordings: getRecordings(attempt.id).map(addManualSamples) });
  return (jobPointId) => getAttempts(jobPointId).map(addRecordings);
}

/**
 * Returns `{ job, templates, signatures, points }` for the PDF and the CSV. A point has its `outcome`, `template`,
 * `photos`, `noteText`, its finished `attempts` (oldest first) and, of those, the `resultAttempt` that explains the
 * outcome, or null. An attempt has its `recordings`; of their samples only the `manualSamples` are loaded.
 */
export async function getReportData(connection, jobId) {
  const job = await getJob(connection, jobId);
  const templates = await listJobTemplates(connection, jobId);
  const getAttempts = await loadAttempts(connection, jobId);
  const getPhotos = await loadChildRows(connection, jobId, PHOTOS_QUERY, "jobPointId");
  const getNotes = await loadChildRows(connection, jobId, NOTES_QUERY, "jobPointId");

  const points = (await listJobPoints(connection, jobId)).map((point) => {
    const outcome = getOutcome(point);
    const attempts = getAttempts(point.id);
    return {
      ...point,
      outcome,
      template: templates.find(({ id, version }) => id === point.templateId && version === point.templateVersion),
      attempts,
      resultAttempt: findResultAttempt(outcome, attempts),
      photos: getPhotos(point.id),
      noteText: getNotes(point.id)[0]?.text ?? null,
    };
  });
  return { job, templates, points, signatures: await listSignatures(connection, jobId) };
}
