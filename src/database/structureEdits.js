import { countItemsByKind, isPoint } from "../domain/structureTree";
import { getMainChannel, getTemplate, hasOwnLimits } from "../procedures/templates";
import { getTimestamp } from "./getTimestamp";
import { syncEditedItem } from "./jobSync";
import { assertCapacity, assertValidParent } from "./structure";

/**
 * An item that is not stored yet: `{ kind, name, children? }` for a node, and for a point
 * `{ kind: "point", name, templateId, parameters?, targetMin?, targetMax?, notes? }`.
 *
 * @typedef {object} StructureDraft
 */

function getPointFields({ name, templateId, parameters = {}, targetMin = null, targetMax = null, notes = null }) {
  const template = getTemplate(templateId);
  const target = hasOwnLimits(template) ? { targetMin: null, targetMax: null } : { targetMin, targetMax };
  const { unit } = getMainChannel(template);
  return { name, quantity: template.quantity, templateId, parameters, ...target, unit, notes };
}

/** Returns a `sortIndex` after those of all children of `parentId`. */
export async function getNextSortIndex(connection, { buildingId, parentId }) {
  const { nextSortIndex } = await connection.getFirst(
    `SELECT COALESCE(MAX(sort_index) + 1, 0) AS next_sort_index FROM (
       SELECT sort_index FROM structure_nodes WHERE building_id = ? AND parent_id IS ?
       UNION ALL SELECT sort_index FROM measuring_points WHERE building_id = ? AND node_id IS ?)`,
    [buildingId, parentId, buildingId, parentId],
  );
  return nextSortIndex;
}

// Parents precede their children, as the foreign keys require.
function flattenDrafts(drafts, { parentId, firstSortIndex }, createId) {
  return drafts.flatMap(({ children = [], ...draft }, index) => {
    const item = { ...draft, id: createId(), parentId, sortIndex: firstSortIndex + index };
    return [item, ...flattenDrafts(children, { parentId: item.id, firstSortIndex: 0 }, createId)];
  });
}

async function insertItems(connection, buildingId, items) {
  const updatedAt = getTimestamp();
  const getCommonFields = ({ id, name, sortIndex }) => ({ id, buildingId, name, sortIndex, updatedAt });
  const getNodeRecord = (item) => ({ ...getCommonFields(item), parentId: item.parentId, kind: item.kind });
  const getPointRecord = (item) => ({ ...getCommonFields(item), nodeId: item.parentId, ...getPointFields(item) });

  await connection.insertRows("structure_nodes", items.filter((item) => !isPoint(item)).map(getNodeRecord));
  await connection.insertRows("measuring_points", items.filter(isPoint).map(getPointRecord));
}

/** Appends the StructureDrafts `drafts` to the node `parentId`, or to the building, and returns their ids. */
export async function addDrafts(connection, { buildingId, parentId = null }, drafts) {
  await assertValidParent(connection, { buildingId, parentId }, drafts);
  const firstSortIndex = await getNextSortIndex(connection, { buildingId, parentId });
  const items = flattenDrafts(drafts, { parentId, firstSortIndex }, connection.createId);
  await assertCapacity(connection, buildingId, countItemsByKind(items));
  await insertItems(connection, buildingId, items);
  return items.filter((item) => item.parentId === parentId).map((item) => item.id);
}

export async function addNode(connection, { buildingId, parentId, kind, name }) {
  const [nodeId] = await addDrafts(connection, { buildingId, parentId }, [{ kind, name }]);
  return nodeId;
}

export async function addPoint(connection, { buildingId, nodeId, ...values }) {
  const [pointId] = await addDrafts(connection, { buildingId, parentId: nodeId }, [{ ...values, kind: "point" }]);
  return pointId;
}

export async function renameNode(connection, { id, buildingId }, name) {
  await connection.updateRow("structure_nodes", id, { name, updatedAt: getTimestamp() });
  await syncEditedItem(connection, buildingId, id);
}

export async function updatePoint(connection, { id, buildingId }, values) {
  await connection.updateRow("measuring_points", id, { ...getPointFields(values), updatedAt: getTimestamp() });
  await syncEditedItem(connection, buildingId, id);
}
