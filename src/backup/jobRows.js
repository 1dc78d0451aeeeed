import { ATTEMPT_IDS, IN_ID_LIST, JOB_POINT_IDS } from "../database/sqlFragments";

/** The condition that selects one job's rows of each table with text ids, parents first. */
const JOB_CONDITIONS = {
  jobs: "id = ?",
  signatures: "job_id = ?",
  job_points: "job_id = ?",
  notes: `job_point_id IN (${JOB_POINT_IDS})`,
  photos: `job_point_id IN (${JOB_POINT_IDS})`,
  attempts: `job_point_id IN (${JOB_POINT_IDS})`,
};

const PATH_QUERIES = [
  "SELECT pdf_path AS path FROM jobs WHERE id = ?",
  "SELECT signed_header ->> '$.logoPath' FROM jobs WHERE id = ?",
  "SELECT svg_path FROM signatures WHERE job_id = ?",
  `SELECT file_path FROM photos WHERE ${JOB_CONDITIONS.photos}`,
  `SELECT preview_path FROM photos WHERE ${JOB_CONDITIONS.photos}`,
  `SELECT chart_image_path FROM recordings WHERE attempt_id IN (${ATTEMPT_IDS})`,
];

/** Returns the path of every file that a row of the job refers to. */
export function listJobFilePaths(connection, jobId) {
  return connection.getColumn(
    `SELECT path FROM (${PATH_QUERIES.join(" UNION ")}) WHERE path IS NOT NULL`,
    PATH_QUERIES.map(() => jobId),
  );
}

async function copyRecording(source, target, recording, targetId) {
  const { lastInsertRowId } = await target.insertRow("recordings", { ...recording, id: targetId });
  const samples = await source.getAll(
    "SELECT ? AS recording_id, offset_ms, value FROM samples WHERE samples.recording_id = ?",
    [lastInsertRowId, recording.id],
  );
  await target.insertRows("samples", samples);
}

/** Copies a job and all rows below it from the connection `source` to the connection `target`. */
export async function copyJobRows(source, target, jobId) {
  for (const [tableName, condition] of Object.entries(JOB_CONDITIONS)) {
    const rows = await source.getAll(`SELECT * FROM ${tableName} WHERE ${condition} ORDER BY rowid`, [jobId]);
    await target.insertRows(tableName, rows);
  }
  const recordings = await source.getAll(`SELECT * FROM recordings WHERE attempt_id IN (${ATTEMPT_IDS}) ORDER BY id`, [
    jobId,
  ]);
  // Each installation counts its own recording ids. They order a report, so one collision replaces all of the job's.
  const collidingRow = await target.getFirst(`SELECT id FROM recordings WHERE id ${IN_ID_LIST} LIMIT 1`, [
    recordings.map(({ id }) => id),
  ]);
  for (const recording of recordings) {
    await copyRecording(source, target, recording, collidingRow ? null : recording.id);
  }
}
