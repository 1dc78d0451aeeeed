import { useMemo, useState } from "react";
import { reorderSiblings } from "../../../database/structureMoves";
import { applySiblingOrder } from "../../../domain/structureOrder";
import { flattenStructure } from "../../../domain/structureTree";
import { useAppContext, useMessageStore } from "../../../state/AppContext";

/**
 * Returns the `rows` of `structure` and `saveOrder(row, orderedIds)`, which resolves to whether the order was stored.
 * A new order shows at once, so that a dropped row does not jump back until `refetch` has delivered it.
 */
export function useOptimisticOrder(structure, refetch) {
  const { database } = useAppContext();
  const showError = useMessageStore((state) => state.showError);
  const [pendingOrders, setPendingOrders] = useState([]);
  const rows = useMemo(
    () => flattenStructure(pendingOrders.reduce(applySiblingOrder, structure)),
    [structure, pendingOrders],
  );

  // useDatabaseMutation would ignore a second drop while the first one is being written.
  async function saveOrder(row, orderedIds) {
    setPendingOrders((orders) => [...orders, orderedIds]);
    try {
      await database.write((connection) => reorderSiblings(connection, row, orderedIds));
      await refetch({ cancelRefetch: false });
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setPendingOrders((orders) => orders.filter((order) => order !== orderedIds));
    }
  }

  return { rows, saveOrder };
}
