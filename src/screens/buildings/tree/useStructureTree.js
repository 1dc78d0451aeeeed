import { useMemo, useState } from "react";
import { getVisibleRows } from "../../../domain/structureTree";
import { getIds } from "../../../utils/collections";
import { useOptimisticOrder } from "./useOptimisticOrder";

const MAX_INITIALLY_EXPANDED_ROW_COUNT = 20;

/** Returns the rows of `structure` with the state of the collapsible tree. */
export function useStructureTree(structure, refetch) {
  const { rows, saveOrder } = useOptimisticOrder(structure, refetch);
  const [expandedIds, setExpandedIds] = useState(
    () => new Set(rows.length <= MAX_INITIALLY_EXPANDED_ROW_COUNT ? getIds(rows) : []),
  );
  const visibleRows = useMemo(() => getVisibleRows(rows, expandedIds), [rows, expandedIds]);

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
