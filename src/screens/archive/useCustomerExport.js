import { listFinishedJobIds } from "../../database/archive";
import { getCustomer } from "../../database/customers";
import { useAppContext } from "../../state/AppContext";
import { useExport } from "./useExport";

/** A `useExport` for all finished jobs of a customer, in a ZIP with the customer's name. */
export function useCustomerExport(customerId) {
  const { database } = useAppContext();

  return useExport(() =>
    database.read(async (connection) => ({
      jobIds: await listFinishedJobIds(connection, { customerId }),
      title: (await getCustomer(connection, customerId)).name,
    })),
  );
}
