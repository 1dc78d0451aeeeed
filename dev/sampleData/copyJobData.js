// Creating thousands of records through the app's functions takes minutes in a browser, so these copy rows in SQL.
import { getJobRow } from "../../src/database/jobLifeCycle";
import { listJobPoints } from "../../src/database/jobPoints";

// The copies share their PDFs, because IndexedDB stores only about a hundred files a second.
const PDF_COUNT = 50;
const SOURCE_ATTEMPT = "(SELECT id FROM attempts WHERE job_point_id = ?)";
const COPY_TIME = "strftime('%Y-%m-%dT%H:%M:%fZ', finished_at, (-4 * copy_number) || ' hours')";

// For each table, the condition that selects the source rows, and the SQL expressions of the columns that differ.
const JOB_TABLES = {
  jobs: {
    condition: "id = ?",
    id: "copy_id",
    location: "'Kirchweg ' || copy_number",
    search_text: "search_text || ' kirchweg ' || copy_number",
    pdf_path: `replace(pdf_path, id, copy_number % ${PDF_COUNT})`,
    finished_at: COPY_TIME,
    updated_at: COPY_TIME,
  },
  signatures: { condition: "job_id = ?", job_id: "copy_id", svg_path: "replace(svg_path, job_id, copy_id)" },
  job_points: { condition: "job_id = ?", id: "copy_id", job_id: "copy_id" },
};

const MEASUREMENT_TABLES = {
  attempts: { condition: "job_point_id = ?", id: "copy_id", job_point_id: "copy_id" },
  recordings: { condition: `attempt_id = ${SOURCE_ATTEMPT}`, id: "NULL", attempt_id: "copy_id" },
  samples: {
    condition: `recording_id = (SELECT id FROM recordings WHERE attempt_id = ${SOURCE_ATTEMPT})`,
    recording_id: "(SELECT id FROM recordings WHERE attempt_id = copy_id)",
  },
};

async function copyRows(connection, tables, sourceId, copyIds) {
  for (const [tableName, { condition, ...expressions }] of Object.entries(tables)) {
    const columns = await connection.getAll("SELECT name FROM pragma_table_info(?)", [tableName]);
    await connection.run(
      `INSERT INTO ${tableName} SELECT ${columns.map(({ name }) => expressions[name] ?? name).join(", ")}
       FROM ${tableName}, (SELECT key + 1 AS copy_number, value AS copy_id FROM json_each(?)) WHERE ${condition}`,
      [copyIds, sourceId],
    );
  }
}

/** Completes the job points `targetIds` like `jobPointId`, which has passed with one attempt and one recording. */
export async function copyMeasurement(connection, jobPointId, targetIds) {
  await copyRows(connection, MEASUREMENT_TABLES, jobPointId, targetIds);
  await connection.run(
    "UPDATE job_points SET status = 'done', result = 'pass' WHERE id IN (SELECT value FROM json_each(?))",
    [targetIds],
  );
}

/** Copies a finished quick job whose point has passed, without its signature files. */
export async function copyFinishedQuickJob({ services, database }, jobId, copyCount) {
  const copyIds = Array.from({ length: copyCount }, () => services.createId());
  const { pdfPath } = await database.write(async (connection) => {
    const [jobPoint] = await listJobPoints(connection, jobId);
    await copyRows(connection, JOB_TABLES, jobId, copyIds);
    await copyMeasurement(connection, jobPoint.id, copyIds);
    return getJobRow(connection, jobId);
  });
  for (let pdfIndex = 0; pdfIndex < PDF_COUNT; pdfIndex++) {
    await services.fileStorage.copy(pdfPath, pdfPath.replace(jobId, pdfIndex));
  }
}
