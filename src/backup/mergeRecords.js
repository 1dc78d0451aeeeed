import { syncOpenJobs } from "../database/jobSync";
import { IN_ID_LIST } from "../database/sqlFragments";
import { listStructureRows } from "../database/structure";
import { getSizeError } from "../domain/structureLimits";
import { countItemsByKind } from "../domain/structureTree";
import { ALL_ROWS, forEachPage } from "./scopes";

/** Tables whose records have `updated_at` and are merged one by one. */
const RECORD_TABLES = ["customers", "buildings", "structure_nodes", "measuring_points"];

function getMergeAction(record, localUpdatedAt) {
  if (localUpdatedAt === undefined) {
    return "added";
  }
  // Archiving is how the app deletes, and an import never deletes.
  return record.updatedAt > localUpdatedAt && !record.isArchived ? "updated" : "unchanged";
}

/** Calls `handlePage({ added, updated, unchanged })` with each page of the file's records of `tableName`. */
function forEachComparedPage(source, target, tableName, handlePage) {
  return forEachPage(source, tableName, ALL_ROWS, async (records) => {
    const ids = records.map((record) => record.id);
    const localRows = await target.getAll(`SELECT id, updated_at FROM ${tableName} WHERE id ${IN_ID_LIST}`, [ids]);
    const localTimestamps = new Map(localRows.map((row) => [row.id, row.updatedAt]));
    const page = { added: [], updated: [], unchanged: [] };
    records.forEach((record) => page[getMergeAction(record, localTimestamps.get(record.id))].push(record));
    await handlePage(page);
  });
}

/** Returns `{ added, updated, unchanged }` for each table, counting the records that are not archived. */
export async function countRecordChanges(source, target) {
  const countsByTable = {};
  for (const tableName of RECORD_TABLES) {
    const counts = { added: 0, updated: 0, unchanged: 0 };
    await forEachComparedPage(source, target, tableName, (page) => {
      for (const [action, records] of Object.entries(page)) {
        counts[action] += records.filter((record) => !record.isArchived).length;
      }
    });
    countsByTable[tableName] = counts;
  }
  return countsByTable;
}

// Contact persons are fields of their customer: they have no timestamp, and every save gives them new ids.
async function replaceContacts(source, target, customers) {
  const customerIds = customers.map(({ id }) => id);
  const contacts = await source.getAll(`SELECT * FROM contact_persons WHERE customer_id ${IN_ID_LIST}`, [customerIds]);
  await target.run(`DELETE FROM contact_persons WHERE customer_id ${IN_ID_LIST}`, [customerIds]);
  await target.insertRows("contact_persons", contacts);
}

// A room that was added on another phone must not stay hidden below a floor that was deleted on this one.
function restoreArchivedAncestors(target) {
  return target.executeScript(`
    WITH RECURSIVE ancestors (id) AS (
      SELECT node_id FROM measuring_points WHERE is_archived = 0
      UNION SELECT parent_id FROM structure_nodes WHERE is_archived = 0
      UNION SELECT parent_id FROM structure_nodes JOIN ancestors USING (id)
    )
    UPDATE structure_nodes SET is_archived = 0 WHERE is_archived = 1 AND id IN ancestors;
    UPDATE buildings SET is_archived = 0 WHERE is_archived = 1 AND id IN (
      SELECT building_id FROM structure_nodes WHERE is_archived = 0
      UNION SELECT building_id FROM measuring_points WHERE is_archived = 0
    );
    UPDATE customers SET is_archived = 0
    WHERE is_archived = 1 AND id IN (SELECT customer_id FROM buildings WHERE is_archived = 0);
  `);
}

async function assertBuildingSize(target, buildingId) {
  const mergedCounts = countItemsByKind(await listStructureRows(target, buildingId));
  const sizeError = getSizeError(countItemsByKind([]), mergedCounts);
  if (sizeError) {
    throw sizeError;
  }
}

/** Adds and updates the records of `tableName`, and calls `handleMerged(records)` for each page of those. */
function mergeTable(source, target, tableName, handleMerged) {
  return forEachComparedPage(source, target, tableName, async ({ added, updated }) => {
    await target.insertRows(tableName, added);
    for (const { id, ...fields } of updated) {
      await target.updateRow(tableName, id, fields);
    }
    await handleMerged([...added, ...updated]);
  });
}

/** Merges the file's customers, buildings, nodes and points into the transaction `target`. */
export async function mergeRecords(source, target) {
  const changedBuildingIds = new Set();
  const markBuildings = (buildings) => buildings.forEach(({ id }) => changedBuildingIds.add(id));
  const markParentBuildings = (items) => items.forEach(({ buildingId }) => changedBuildingIds.add(buildingId));

  // A node that was moved can come before its parent.
  await target.executeScript("PRAGMA defer_foreign_keys = ON");
  await mergeTable(source, target, "customers", (customers) => replaceContacts(source, target, customers));
  await mergeTable(source, target, "buildings", markBuildings);
  await mergeTable(source, target, "structure_nodes", markParentBuildings);
  await mergeTable(source, target, "measuring_points", markParentBuildings);
  await restoreArchivedAncestors(target);

  for (const buildingId of changedBuildingIds) {
    await assertBuildingSize(target, buildingId);
    await syncOpenJobs(target, buildingId);
  }
}
