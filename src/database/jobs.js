import { getJobDirectory } from "../domain/filePaths";
import { isJobFinished } from "../domain/jobStatus";
import { countOutcomes } from "../domain/outcomes";
import { groupItems } from "../utils/collections";
import { purgeArchivedRecords } from "./archivedRecords";
import { getTimestamp } from "./getTimestamp";
import { beginJobEdit, getJobRow, markJobReopened } from "./jobLifeCycle";
import { refreshJobSearchText } from "./jobSearchText";
import { syncJobBuilding } from "./jobSync";
import { IN_ID_LIST } from "./sqlFragments";

async function getLabelsByJobId(connection, jobIds) {
  const rows = await connection.getAll(
    `SELECT jobs.id, customers.name AS customer_name, buildings.name AS building_name,
       coalesce(buildings.name, first_point.name) AS title, first_point.quantity
     FROM jobs
     LEFT JOIN customers ON customers.id = jobs.customer_id
     LEFT JOIN buildings ON buildings.id = jobs.building_id
     LEFT JOIN job_points AS first_point
       ON first_point.id = (SELECT id FROM job_points WHERE job_id = jobs.id ORDER BY sort_index LIMIT 1)
     WHERE jobs.id ${IN_ID_LIST}`,
    [jobIds],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

async function getPointGroupsByJobId(connection, jobIds) {
  const rows = await connection.getAll(
    `SELECT job_id, status, result, is_incomplete, count(*) AS point_count
     FROM job_points WHERE job_id ${IN_ID_LIST}
     GROUP BY job_id, status, result, is_incomplete`,
    [jobIds],
  );
  return groupItems(rows, (row) => row.jobId);
}

/**
 * Adds what a list row shows to rows of `jobs`: `customerName`, `buildingName`, `outcomeCounts`, `title` (the building,
 * or a quick job's first point) and the first point's `quantity` (null for a job without points).
 */
export async function addJobSummaries(connection, jobRows) {
  const jobIds = jobRows.map((job) => job.id);
  const labelsByJobId = await getLabelsByJobId(connection, jobIds);
  const pointGroupsByJobId = await getPointGroupsByJobId(connection, jobIds);
  return jobRows.map((job) => ({
    ...job,
    ...labelsByJobId.get(job.id),
    outcomeCounts: countOutcomes(pointGroupsByJobId.get(job.id) ?? []),
  }));
}

export async function getJob(connection, jobId) {
  const [job] = await addJobSummaries(connection, [await getJobRow(connection, jobId)]);
  return job;
}

/** Reopens a finished job and applies the edits to its building that it did not follow while it was finished. */
export async function reopenJob(connection, jobId) {
  await markJobReopened(connection, jobId);
  await syncJobBuilding(connection, jobId);
}

/** Deletes the job with its data, its files, and the archived records that only it referred to. */
export async function deleteJob(connection, jobId) {
  const job = await getJobRow(connection, jobId);
  await connection.run("DELETE FROM jobs WHERE id = ?", [job.id]);
  connection.removeFileAfterCommit(getJobDirectory(job.id));
  await purgeArchivedRecords(connection);
}

/** Files a quick job under a customer. A finished job's signed header and PDF stay as they are. */
export async function attachCustomer(connection, jobId, customerId) {
  const job = await getJobRow(connection, jobId);
  if (job.mode !== "quick") {
    throw new Error(`A planned job takes its customer from its building, jobId: ${jobId}`);
  }
  if (job.customerId === customerId) {
    return;
  }
  // A report that names a customer is refused, because it would reach the other customer's exports and mails.
  if (!isJobFinished(job) || job.signedHeader.customer) {
    await beginJobEdit(connection, jobId);
  }
  await connection.updateRow("jobs", jobId, { customerId, updatedAt: getTimestamp() });
  await refreshJobSearchText(connection, jobId);
  await purgeArchivedRecords(connection);
}
