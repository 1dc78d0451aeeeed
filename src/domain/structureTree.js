/** The levels of a building from the top down. Any of them may be omitted. */
const ITEM_KINDS = ["section", "floor", "unit", "room", "point"];

/**
 * A node or measuring point with the fields of its record and its position in the tree.
 *
 * @typedef {object} StructureRow
 * @property {"section" | "floor" | "unit" | "room" | "point"} kind
 * @property {string | null} parentId Null for a child of the building itself.
 * @property {number} depth
 * @property {{ id: string, kind: string, name: string }[]} locationPath The ancestors, outermost first.
 * @property {number} descendantCount The descendants are the rows that directly follow this one.
 * @property {number} pointCount The points in the subtree; 1 for a point.
 */

/** Returns the kinds that a node of `parentKind` can contain. Without `parentKind`, the parent is the building. */
export function getChildKinds(parentKind) {
  return ITEM_KINDS.slice(ITEM_KINDS.indexOf(parentKind) + 1);
}

export function isPoint(item) {
  return item.kind === "point";
}

function groupByParentId({ nodes, points }) {
  const childrenByParentId = new Map([[null, []], ...nodes.map((node) => [node.id, []])]);
  const pointItems = points.map((point) => ({ ...point, kind: "point", parentId: point.nodeId }));
  for (const item of [...pointItems, ...nodes]) {
    childrenByParentId.get(item.parentId)?.push(item);
  }
  return childrenByParentId;
}

/**
 * Returns the StructureRows of `{ nodes, points }`, each sorted by `sortIndex`, in tree order: a node, its points, then
 * its child nodes.
 */
export function flattenStructure(structure) {
  const childrenByParentId = groupByParentId(structure);
  const rows = [];

  function appendSubtree(item, locationPath) {
    const row = { ...item, depth: locationPath.length, locationPath, descendantCount: 0, pointCount: 1 };
    rows.push(row);
    if (!isPoint(item)) {
      const firstDescendantIndex = rows.length;
      const childPath = [...locationPath, { id: item.id, kind: item.kind, name: item.name }];
      const childRows = childrenByParentId.get(item.id).map((child) => appendSubtree(child, childPath));
      row.pointCount = childRows.reduce((sum, childRow) => sum + childRow.pointCount, 0);
      row.descendantCount = rows.length - firstDescendantIndex;
    }
    return row;
  }

  childrenByParentId.get(null).forEach((item) => appendSubtree(item, []));
  return rows;
}

export function listPointsInTreeOrder(structure) {
  return flattenStructure(structure).filter(isPoint);
}

/** Returns the row of `itemId` followed by its descendants. */
export function getSubtreeRows(rows, itemId) {
  const index = rows.findIndex((row) => row.id === itemId);
  if (index === -1) {
    throw new Error(`Unknown itemId: ${itemId}`);
  }
  return rows.slice(index, index + 1 + rows[index].descendantCount);
}

/** Omits the descendants of every node whose id is not in the Set `expandedIds`. */
export function getVisibleRows(rows, expandedIds) {
  return rows.filter((row) => row.locationPath.every((node) => expandedIds.has(node.id)));
}

/** Returns `{ section, floor, unit, room, point }`. */
export function countItemsByKind(items) {
  const counts = Object.fromEntries(ITEM_KINDS.map((kind) => [kind, 0]));
  for (const item of items) {
    counts[item.kind] += 1;
  }
  return counts;
}
