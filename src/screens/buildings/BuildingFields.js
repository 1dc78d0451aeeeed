import { useController } from "react-hook-form";
import { FormTextField } from "../../components/forms/FormTextField";
import { SelectField } from "../../components/forms/SelectField";
import { getCustomer } from "../../database/customers";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useCustomerPicker } from "../customers/useCustomerPicker";

function findCustomer(connection, customerId) {
  return customerId ? getCustomer(connection, customerId) : null;
}

function CustomerField({ control }) {
  const { t } = useLocalizer();
  const pickCustomer = useCustomerPicker();
  const { field, fieldState } = useController({ control, name: "customerId" });
  const customerQuery = useDatabaseQuery(findCustomer, [field.value]);

  async function changeCustomer() {
    const customer = await pickCustomer({ selectedId: field.value, canCreate: true });
    if (customer) {
      field.onChange(customer.id);
    }
  }

  return (
    <SelectField
      label={t("customers:title")}
      value={customerQuery.data?.name}
      placeholder={t("customers:choose")}
      error={fieldState.error?.message}
      onPress={changeCustomer}
    />
  );
}

export function BuildingFields({ form: { control } }) {
  const { t } = useLocalizer();
  const getFieldProps = (name) => ({ control, name, label: t(`buildings:field.${name}`) });

  return (
    <>
      <FormTextField
        {...getFieldProps("name")}
        placeholder={t("customers:field.required")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField {...getFieldProps("address")} autoCapitalize="words" autoCorrect={false} />
      <CustomerField control={control} />
      <FormTextField {...getFieldProps("notes")} placeholder={t("buildings:field.notesPlaceholder")} multiline />
    </>
  );
}
