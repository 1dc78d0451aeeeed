import { useMemo, useState } from "react";
import { reorderSiblings } from "../../../database/structureMoves";
import { applySiblingOrder } from "../../../domain/structureOrder";
import { flattenStructure, getVisibleRows } from "../../../domain/structureTree";
import { useDatabaseMutation } from "../../../state/useAction";

const MAX_INITIALLY_EXPANDED_ROW_COUNT = 20;

function getIds(items) {
  return items.map(({ id }) => id);
}

/** Shows a new order at once, so that a dropped row does not jump back while the order is being stored. */
function useOptimisticOrder(structure) {
  const [pendingOrder, setPendingOrder] = useState(null);
  const mutation = useDatabaseMutation(reorderSiblings);

  const rows = useMemo(() => {
    const isPending = pendingOrder?.structure === structure;
    return flattenStructure(isPending ? applySiblingOrder(structure, pendingOrder.orderedIds) : structure);
  }, [structure, pendingOrder]);

  async function saveOrder(row, orderedIds) {
    setPendingOrder({ structure, orderedIds });
    const isSaved = await mutation.run(row, orderedIds);
    if (!isSaved) {
      setPendingOrder(null);
    }
    return isSaved;
  }

  return { rows, saveOrder };
}

/** Returns the rows of `structure` with the state of the collapsible tree. */
export function useStructureTree(structure) {
  const { rows, saveOrder } = useOptimisticOrder(structure);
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
