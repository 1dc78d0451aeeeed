import { getSizeError } from "../domain/structureLimits";
import { countItemsByKind, flattenStructure, getChildKinds } from "../domain/structureTree";
import { UserFacingError } from "../domain/UserFacingError";

// Merging a backup can give two siblings the same sort_index.
export const SIBLING_ORDER = "ORDER BY sort_index, id";

/** Returns `{ nodes, points }` without archived records, each sorted by `sortIndex`. */
export async function getStructure(connection, buildingId) {
  const listRecords = (tableName) =>
    connection.getAll(`SELECT * FROM ${tableName} WHERE building_id = ? AND is_archived = 0 ${SIBLING_ORDER}`, [
      buildingId,
    ]);

  return { nodes: await listRecords("structure_nodes"), points: await listRecords("measuring_points") };
}

/** Returns the part of `getStructure` that holds the points at or below the node or point `itemId`, and their ancestors. */
export async function getBranchStructure(connection, itemId) {
  const points = await connection.getAll(
    `WITH RECURSIVE subtree (id) AS (
       SELECT ? UNION SELECT structure_nodes.id FROM structure_nodes JOIN subtree ON parent_id = subtree.id)
     SELECT * FROM measuring_points WHERE (id = ? OR node_id IN subtree) AND is_archived = 0 ${SIBLING_ORDER}`,
    [itemId, itemId],
  );
  const nodes = await connection.getAll(
    `WITH RECURSIVE ancestors (id) AS (
       SELECT value FROM json_each(?) UNION SELECT parent_id FROM structure_nodes JOIN ancestors USING (id))
     SELECT * FROM structure_nodes WHERE id IN ancestors AND is_archived = 0 ${SIBLING_ORDER}`,
    [points.map((point) => point.nodeId)],
  );
  return { nodes, points };
}

export async function listStructureRows(connection, buildingId) {
  return flattenStructure(await getStructure(connection, buildingId));
}

/** Throws if the building cannot take `addedCounts`, the new items counted by kind. */
export async function assertCapacity(connection, buildingId, addedCounts) {
  const groups = await connection.getAll(
    `SELECT kind, COUNT(*) AS item_count FROM structure_nodes WHERE building_id = ? AND is_archived = 0 GROUP BY kind
     UNION ALL SELECT 'point', COUNT(*) FROM measuring_points WHERE building_id = ? AND is_archived = 0`,
    [buildingId, buildingId],
  );
  const storedCounts = Object.fromEntries(groups.map(({ kind, itemCount }) => [kind, itemCount]));
  const error = getSizeError({ ...countItemsByKind([]), ...storedCounts }, addedCounts);
  if (error) {
    throw error;
  }
}

/** Throws unless the node `parentId`, or the building if it is null, exists and can contain each of `items`. */
export async function assertValidParent(connection, { buildingId, parentId }, items) {
  const parent = parentId
    ? await connection.getFirst("SELECT * FROM structure_nodes WHERE id = ? AND building_id = ?", [
        parentId,
        buildingId,
      ])
    : await connection.getFirst("SELECT * FROM buildings WHERE id = ?", [buildingId]);
  if (!parent || parent.isArchived) {
    throw new UserFacingError(`No active parentId ${parentId} in buildingId ${buildingId}`, {
      messageKey: "buildings:errors.parentDeleted",
    });
  }
  const childKinds = getChildKinds(parent.kind);
  const invalidItem = items.find((item) => !childKinds.includes(item.kind));
  if (invalidItem) {
    throw new Error(`parentId ${parentId} of kind ${parent.kind} cannot contain kind ${invalidItem.kind}`);
  }
}
