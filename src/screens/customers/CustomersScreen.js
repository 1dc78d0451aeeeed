import { listCustomers } from "../../database/customers";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordListScreen } from "../records/RecordListScreen";
import { CUSTOMER_RECORD_TYPE } from "./customerRecordType";

export function CustomersScreen({ navigation }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(listCustomers);

  return (
    <RecordListScreen
      title={t("common:tabs.Customers")}
      recordType={CUSTOMER_RECORD_TYPE}
      query={query}
      onOpen={(customer) => navigation.navigate("Customer", { customerId: customer.id })}
      onCreate={() => navigation.navigate("CustomerEditor")}
    />
  );
}
