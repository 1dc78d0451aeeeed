import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { deleteCustomer } from "../../database/customers";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseMutation } from "../../state/useAction";

/** Returns a function that asks, deletes `customer` and leaves the screen, or explains why that is not possible. */
export function useCustomerDeletion(customer, jobCount) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { confirmDeletion, showNotice } = useDialogs();
  const deleteMutation = useDatabaseMutation(deleteCustomer, { onSuccess: () => navigation.goBack() });

  const explainRefusal = () =>
    showNotice({
      icon: "business",
      tone: "warningMark",
      title: t("customers:delete.blockedTitle"),
      message: t("customers:delete.blockedMessage", { count: customer.buildingCount }),
    });

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t("customers:delete.title", { name: customer.name }),
      message: jobCount > 0 ? t("customers:delete.jobsKept", { count: jobCount }) : t("customers:delete.message"),
    });
    if (isConfirmed) {
      await deleteMutation.run(customer.id);
    }
  }

  return customer.buildingCount > 0 ? explainRefusal : requestDeletion;
}
