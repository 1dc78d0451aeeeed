import { getJobRow } from "../database/jobLifeCycle";

/** Parents come before their children. */
const PLANNING_TABLES = ["customers", "contact_persons", "buildings", "structure_nodes", "measuring_points"];

/** Tables whose rows an import adds where the primary key is new, and never changes. */
export const ADDITIVE_TABLES = ["procedure_templates", "sensor_devices", "export_runs", "settings"];

export const ALL_ROWS = { condition: "TRUE", parameters: [] };

const PAGE_SIZE = 1000;

const createFilter = (condition, ...parameters) => ({ condition, parameters });

function getPlanningFilters({ customerId, buildingId, includeArchived }) {
  const customerIds = "(?, (SELECT customer_id FROM buildings WHERE id = ?))";
  const structureFilter = createFilter("building_id = ? AND (? OR is_archived = 0)", buildingId, includeArchived);
  return {
    customers: createFilter(`id IN ${customerIds}`, customerId, buildingId),
    contact_persons: createFilter(`customer_id IN ${customerIds}`, customerId, buildingId),
    buildings: createFilter("id = ?", buildingId),
    structure_nodes: structureFilter,
    measuring_points: structureFilter,
  };
}

export function listJobIds(connection) {
  return connection.getColumn("SELECT id FROM jobs ORDER BY rowid");
}

/**
 * Returns the content of a file: `jobIds`, and `filters`, the rows of each table that is not part of a job.
 * `scope` is `{ jobId }`, `{ buildingId }`, or `{}` for everything.
 */
export async function resolveScope(connection, { jobId, buildingId }) {
  if (jobId) {
    const job = await getJobRow(connection, jobId);
    const templateKeys = "SELECT template_id, template_version FROM job_points WHERE job_id = ?";
    const filters = {
      ...getPlanningFilters({ ...job, includeArchived: true }),
      procedure_templates: createFilter(`(id, version) IN (${templateKeys})`, jobId),
    };
    return { jobIds: [jobId], filters };
  }
  if (buildingId) {
    return { jobIds: [], filters: getPlanningFilters({ buildingId, includeArchived: false }) };
  }
  const filters = Object.fromEntries([...PLANNING_TABLES, ...ADDITIVE_TABLES].map((name) => [name, ALL_ROWS]));
  return { jobIds: await listJobIds(connection), filters };
}

/** Calls `handleRows(rows)` for each page of the rows of `tableName` that match the filter. */
export async function forEachPage(connection, tableName, { condition, parameters }, handleRows) {
  const getPageAfter = (rowKey) =>
    connection.getAll(
      `SELECT rowid AS row_key, * FROM ${tableName} WHERE rowid > ? AND ${condition} ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [rowKey, ...parameters],
    );

  for (let rows = await getPageAfter(0); rows.length > 0; rows = await getPageAfter(rows.at(-1).rowKey)) {
    await handleRows(rows.map(({ rowKey, ...row }) => row));
  }
}
