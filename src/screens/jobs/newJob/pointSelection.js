import { getSubtreeRows, isPoint } from "../../../domain/structureTree";
import { getIds } from "../../../utils/collections";

// A selection is stored as the Set of excluded point ids, so that every point is included by default.

export function getSelectedPoints(rows, excludedIds) {
  return rows.filter((row) => isPoint(row) && !excludedIds.has(row.id));
}

/** Returns a Map from the id of a point or node to the number of `selectedPoints` in its subtree. */
export function countSelectedPoints(selectedPoints) {
  const selectedCounts = new Map();
  for (const point of selectedPoints) {
    selectedCounts.set(point.id, 1);
    for (const { id } of point.locationPath) {
      selectedCounts.set(id, (selectedCounts.get(id) ?? 0) + 1);
    }
  }
  return selectedCounts;
}

/** Returns `excludedIds` with the branch of `rowId` excluded if it was fully selected, and otherwise fully selected. */
export function toggleBranch(rows, rowId, excludedIds) {
  const branchIds = new Set(getIds(getSubtreeRows(rows, rowId).filter(isPoint)));
  const otherIds = [...excludedIds].filter((id) => !branchIds.has(id));
  const isFullySelected = otherIds.length === excludedIds.size;
  return new Set(isFullySelected ? [...otherIds, ...branchIds] : otherIds);
}
