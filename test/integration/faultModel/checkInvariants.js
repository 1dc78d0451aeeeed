import { getReportData } from "../../../src/database/reportData";
import { buildReport } from "../../../src/reports/html/buildReport";
import { serializeMarkup } from "../../../src/reports/pdf/reportParts";
import { checkJobPoint } from "./checkJobPoint";
import { listJobs } from "./model";

// The queries are the test's own, so that a fault in one of the app's cannot hide a loss.
const QUERIES = {
  violations: "PRAGMA foreign_key_check",
  files: `SELECT path FROM (
    SELECT pdf_path AS path FROM jobs UNION SELECT signed_header ->> '$.logoPath' FROM jobs
    UNION SELECT svg_path FROM signatures UNION SELECT chart_image_path FROM recordings
    UNION SELECT file_path FROM photos UNION SELECT preview_path FROM photos
    UNION SELECT json_value ->> '$' FROM settings WHERE key = 'logoPath') WHERE path IS NOT NULL`,
  records: `SELECT id, name, NULL AS parent_id FROM customers WHERE NOT is_archived
    UNION ALL SELECT id, name, customer_id FROM buildings WHERE NOT is_archived
    UNION ALL SELECT id, name, coalesce(parent_id, building_id) FROM structure_nodes WHERE NOT is_archived
    UNION ALL SELECT id, name, coalesce(node_id, building_id) FROM measuring_points WHERE NOT is_archived`,
  outdatedPoints: `SELECT job_points.name FROM job_points JOIN measuring_points ON measuring_points.id = point_id
    WHERE status = 'pending' AND NOT is_archived AND job_points.name != measuring_points.name
      AND job_points.id NOT IN (SELECT job_point_id FROM attempts)`,
  jobs: "SELECT jobs.*, signer_name FROM jobs LEFT JOIN signatures ON job_id = id",
  jobPoints: "SELECT job_points.*, text AS note FROM job_points LEFT JOIN notes ON job_point_id = id",
  photos: "SELECT * FROM photos ORDER BY rowid",
  attempts: "SELECT * FROM attempts ORDER BY attempt_number",
  recordings: `SELECT attempt_id, step_id, count(*) AS sample_count, min(value) AS min, max(value) AS max
    FROM recordings JOIN samples ON recording_id = id GROUP BY id`,
};

async function readStoredRows(connection) {
  const storedRows = {};
  for (const [queryName, sql] of Object.entries(QUERIES)) {
    storedRows[queryName] = await connection.getAll(sql);
  }
  return storedRows;
}

async function checkFilesExist(files, fileStorage) {
  const byteCounts = await Promise.all(files.map(({ path }) => fileStorage.getSize(path)));
  expect(files.filter((file, index) => !byteCounts[index])).toEqual([]);
}

/** An import can bring back deleted records, so the app may have more than the model. */
function checkRecords(model, records) {
  const expectedRecords = Object.values(model.records).map(({ id, name, parentId = null }) => ({ id, name, parentId }));
  expect(records).toEqual(expect.arrayContaining(expectedRecords));
}

/** The file is the one that was written, and Regenerate would print what was signed. */
async function checkReport(phone, job, { pdfPath }) {
  const { fileStorage } = phone.services;
  const { renderPart, blocks } = buildReport(await phone.read(getReportData, job.id));
  expect(await fileStorage.readBase64(pdfPath)).toBe(job.report.pdfBase64);
  expect(await serializeMarkup(fileStorage, renderPart(blocks))).toBe(job.report.html);
}

async function checkJob(phone, job, storedRows) {
  const row = storedRows.jobs.find(({ id }) => id === job.id);
  expect(row).toMatchObject({ revision: job.revision, signerName: job.signerName });
  expect(row.status === "finished").toBe(job.report !== null);
  for (const point of Object.values(job.points)) {
    await checkJobPoint(point, storedRows, phone.services.fileStorage);
  }
  if (job.report) {
    await checkReport(phone, job, row);
  }
}

export async function checkInvariants(model, phone) {
  const storedRows = await phone.read(readStoredRows);
  expect(storedRows.violations).toEqual([]);
  expect(storedRows.outdatedPoints).toEqual([]);
  expect(storedRows.jobs).toHaveLength(listJobs(model).length);
  await checkFilesExist(storedRows.files, phone.services.fileStorage);
  checkRecords(model, storedRows.records);
  for (const job of listJobs(model)) {
    await checkJob(phone, job, storedRows);
  }
}
