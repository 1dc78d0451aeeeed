import { getChildKinds, isPoint } from "./structureTree";

/** Points always precede the child nodes of their parent, so points and nodes are ordered separately. */
export function getSiblingIds(rows, row) {
  return rows.filter((other) => other.parentId === row.parentId && isPoint(other) === isPoint(row)).map(({ id }) => id);
}

function moveElement(elements, fromIndex, toIndex) {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the sibling ids after a drag in `visibleRows`. A row dropped beyond its siblings becomes the first or last. */
export function getOrderAfterDrop(visibleRows, fromIndex, toIndex) {
  return getSiblingIds(moveElement(visibleRows, fromIndex, toIndex), visibleRows[fromIndex]);
}

/** Returns the sibling ids with `row` moved by `offset` positions. */
export function getOrderAfterShift(rows, row, offset) {
  const siblingIds = getSiblingIds(rows, row);
  const index = siblingIds.indexOf(row.id);
  return moveElement(siblingIds, index, Math.max(0, index + offset));
}

/** Returns `{ nodes, points }` with the siblings `orderedIds` in that order. */
export function applySiblingOrder({ nodes, points }, orderedIds) {
  const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
  const sortRecords = (records) =>
    records
      .map((record) => (indexesById.has(record.id) ? { ...record, sortIndex: indexesById.get(record.id) } : record))
      .sort((first, second) => first.sortIndex - second.sortIndex);
  return { nodes: sortRecords(nodes), points: sortRecords(points) };
}

/** Returns the nodes that can contain `row`, except its parent. Its descendants are of lower kinds, so none qualifies. */
export function listMoveTargets(rows, row) {
  return rows.filter((node) => node.id !== row.parentId && getChildKinds(node.kind).includes(row.kind));
}
