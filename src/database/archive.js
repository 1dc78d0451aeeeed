import { getSearchTerms } from "../domain/text";
import { addJobSummaries } from "./jobs";

/**
 * @typedef {object} ArchiveFilters
 * @property {string} [query]
 * @property {string} [customerId]
 * @property {string} [buildingId]
 * @property {{ startsAt: string, endsAt: string | null }} [dateRange]
 */

const NEWEST_FIRST = "ORDER BY finished_at DESC, id DESC";

function buildCondition({ query = "", customerId, buildingId, dateRange, afterRow }) {
  const conditions = [
    ["status = 'finished'"],
    customerId && ["customer_id = ?", customerId],
    buildingId && ["building_id = ?", buildingId],
    dateRange && ["finished_at >= ?", dateRange.startsAt],
    // SQLite seeks to only one upper bound, and that of afterRow is the tighter one.
    dateRange?.endsAt && !afterRow && ["finished_at <= ?", dateRange.endsAt],
    afterRow && ["(finished_at, id) < (?, ?)", afterRow.finishedAt, afterRow.id],
    ...getSearchTerms(query).map((term) => ["instr(search_text, ?) > 0", term]),
  ].filter(Boolean);

  return {
    sql: conditions.map(([sql]) => sql).join(" AND "),
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

/** Returns the `limit` finished jobs that match the ArchiveFilters and follow `afterRow`, newest first. */
export async function listFinishedJobs(connection, { limit, ...filters }) {
  const { sql, parameters } = buildCondition(filters);
  const jobRows = await connection.getAll(`SELECT * FROM jobs WHERE ${sql} ${NEWEST_FIRST} LIMIT ?`, [
    ...parameters,
    limit,
  ]);
  return addJobSummaries(connection, jobRows);
}

/** @param {ArchiveFilters} filters */
export function listFinishedJobIds(connection, filters) {
  const { sql, parameters } = buildCondition(filters);
  return connection.getColumn(`SELECT id FROM jobs WHERE ${sql} ${NEWEST_FIRST}`, parameters);
}

/** Returns those of `jobIds` that are finished, in that order, with what an export needs to name and size them. */
export function listExportJobs(connection, jobIds) {
  return connection.getAll(
    `SELECT jobs.id, revision, report_number, signed_header, pdf_path, finished_at,
       (SELECT count(*) FROM job_points WHERE job_id = jobs.id) AS point_count
     FROM json_each(?) AS selection CROSS JOIN jobs ON jobs.id = selection.value
     WHERE status = 'finished'
     ORDER BY selection.key`,
    [jobIds],
  );
}
