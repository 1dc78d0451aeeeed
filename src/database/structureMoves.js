import { isPoint } from "../domain/structureTree";
import { getTimestamp } from "./getTimestamp";
import { syncEditedItem, syncItemOrder } from "./jobSync";
import { assertValidParent } from "./structure";
import { getNextSortIndex } from "./structureEdits";

function getTableName(row) {
  return isPoint(row) ? "measuring_points" : "structure_nodes";
}

/** Stores `orderedIds` as the order of the StructureRow `row` and its siblings. */
export async function reorderSiblings(connection, row, orderedIds) {
  await connection.run(
    `UPDATE ${getTableName(row)} AS siblings SET sort_index = ordered.key, updated_at = ?
     FROM json_each(?) AS ordered WHERE siblings.id = ordered.value`,
    [getTimestamp(), orderedIds],
  );
  await syncItemOrder(connection, row.buildingId);
}

/** Makes the StructureRow `row` the last child of the node `parentId`, or of the building if that is null. */
export async function moveItem(connection, row, parentId) {
  const target = { buildingId: row.buildingId, parentId };
  await assertValidParent(connection, target, [row]);
  await connection.updateRow(getTableName(row), row.id, {
    [isPoint(row) ? "nodeId" : "parentId"]: parentId,
    sortIndex: await getNextSortIndex(connection, target),
    updatedAt: getTimestamp(),
  });
  await syncEditedItem(connection, row.buildingId, row.id);
  await syncItemOrder(connection, row.buildingId);
}
