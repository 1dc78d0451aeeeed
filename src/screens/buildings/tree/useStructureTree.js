import { useDeferredValue, useMemo, useState } from "react";
import { getVisibleRows } from "../../../domain/structureTree";
import { useOptimisticOrder } from "./useOptimisticOrder";

const MAX_INITIALLY_EXPANDED_ROW_COUNT = 20;

function getIds(items) {
  return items.map(({ id }) => id);
}

/** Returns the rows of `structure` with the state of the collapsible tree. */
export function useStructureTree(structure, refetch) {
  const { rows, saveOrder } = useOptimisticOrder(structure, refetch);
  const [expandedIds, setExpandedIds] = useState(
    () => new Set(rows.length <= MAX_INITIALLY_EXPANDED_ROW_COUNT ? getIds(rows) : []),
  );
  // The chevron turns before the rows below it are rendered.
  const appliedIds = useDeferredValue(expandedIds);
  const visibleRows = useMemo(() => getVisibleRows(rows, appliedIds), [rows, appliedIds]);

  const expandNodes = (nodes) => setExpandedIds((ids) => new Set([...ids, ...getIds(nodes)]));

  return {
    rows,
    visibleRows,
    expandedIds,
    saveOrder,
    /** Expands `node` and its ancestors. */
    expandNode: (node) => expandNodes([...node.locationPath, node]),
    collapseNode: (node) => setExpandedIds((ids) => new Set([...ids].filter((id) => id !== node.id))),
    expandAll: () => expandNodes(rows),
    collapseAll: () => setExpandedIds(new Set()),
  };
}
