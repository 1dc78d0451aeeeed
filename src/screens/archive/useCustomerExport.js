import { listFinishedJobIds } from "../../database/archive";
import { getCustomer } from "../../database/customers";
import { useAppContext } from "../../state/AppContext";
import { useExport } from "./useExport";

async function getCustomerRequest(connection, customerId) {
  const { name } = await getCustomer(connection, customerId);
  return { customerId, title: name, jobIds: await listFinishedJobIds(connection, { customerId }) };
}

/** Returns `exportJobs()` for all finished jobs of a customer, and whether the footer should be the ExportPanel. */
export function useCustomerExport(customerId) {
  const { database } = useAppContext();
  const { exportJobs, isRunning, completedExport } = useExport(() =>
    database.read((connection) => getCustomerRequest(connection, customerId)),
  );

  // A ZIP of other reports is not offered here, where it could be taken for this customer's.
  return { exportJobs, isPanelVisible: isRunning || completedExport?.customerId === customerId };
}
