import { useDialogs } from "../../components/dialogs/useDialogs";
import { listCustomers } from "../../database/customers";
import { useLocalizer } from "../../locales/useLocalizer";
import { RecordFormDialog } from "../records/RecordFormDialog";
import { RecordPickerDialog } from "../records/RecordPickerDialog";
import { CustomerFields } from "./CustomerFields";
import { createCustomerForm } from "./customerForm";
import { CUSTOMER_RECORD_TYPE } from "./customerRecordType";

/** Returns `pickCustomer({ selectedId, canCreate, includeArchived })`, which resolves to a customer or null. */
export function useCustomerPicker() {
  const localizer = useLocalizer();
  const { openDialog } = useDialogs();

  const createCustomer = (name) =>
    openDialog(RecordFormDialog, {
      title: localizer.t("customers:list.create"),
      definition: createCustomerForm({ name }, localizer),
      Fields: CustomerFields,
    });

  return ({ selectedId, canCreate = false, includeArchived = false } = {}) =>
    openDialog(RecordPickerDialog, {
      title: localizer.t("customers:choose"),
      recordType: CUSTOMER_RECORD_TYPE,
      listRecords: (connection) => listCustomers(connection, { includeArchived }),
      selectedId,
      createRecord: canCreate ? createCustomer : null,
    });
}
