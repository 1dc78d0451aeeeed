import { CustomerEditorScreen } from "./CustomerEditorScreen";
import { CustomerScreen } from "./CustomerScreen";
import { CustomersScreen } from "./CustomersScreen";

export const customersRoutes = {
  Customers: CustomersScreen,
  Customer: CustomerScreen,
  CustomerEditor: CustomerEditorScreen,
};
