import { Card } from "../../components/Card";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { getCustomer } from "../../database/customers";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordFormScreen } from "../records/RecordFormScreen";
import { ContactListFields } from "./ContactListFields";
import { CustomerFields } from "./CustomerFields";
import { createCustomerForm } from "./customerForm";

function getEditedCustomer(connection, customerId) {
  return customerId ? getCustomer(connection, customerId) : {};
}

export function CustomerEditorScreen({ navigation, route }) {
  const customerId = route.params?.customerId;
  const localizer = useLocalizer();
  const query = useDatabaseQuery(getEditedCustomer, [customerId]);
  const title = localizer.t(customerId ? "customers:editTitle" : "customers:list.create");

  function leaveEditor(savedCustomer) {
    if (customerId) {
      navigation.goBack();
    } else {
      navigation.replace("Customer", { customerId: savedCustomer.id });
    }
  }

  return (
    <QueryScreen query={query} title={title}>
      {(customer) => (
        <RecordFormScreen title={title} definition={createCustomerForm(customer, localizer)} onSaved={leaveEditor}>
          {(form) => (
            <>
              <Card>
                <CustomerFields form={form} />
              </Card>
              <ContactListFields form={form} />
            </>
          )}
        </RecordFormScreen>
      )}
    </QueryScreen>
  );
}
