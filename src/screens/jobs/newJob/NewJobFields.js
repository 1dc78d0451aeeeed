import { useController } from "react-hook-form";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/forms/FormTextField";
import { SelectField } from "../../../components/forms/SelectField";
import { IconTile } from "../../../components/IconTile";
import { findOnlyBuilding } from "../../../database/newJobDefaults";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useAppContext } from "../../../state/AppContext";
import { useAction } from "../../../state/useAction";
import { useBuildingPicker } from "../../buildings/useBuildingPicker";
import { useCustomerPicker } from "../../customers/useCustomerPicker";

/** Customer, building and technician. A building implies its customer, and a customer its only building. */
export function NewJobFields({ control }) {
  const { t } = useLocalizer();
  const { database } = useAppContext();
  const pickCustomer = useCustomerPicker();
  const pickBuilding = useBuildingPicker();
  const { field: customerField } = useController({ control, name: "customer" });
  const { field: buildingField, fieldState: buildingState } = useController({ control, name: "building" });

  const customerAction = useAction(async () => {
    const customer = await pickCustomer({ canCreate: true, selectedId: customerField.value?.id });
    if (customer && customer.id !== customerField.value?.id) {
      buildingField.onChange(await database.read((connection) => findOnlyBuilding(connection, customer.id)));
      customerField.onChange(customer);
    }
  });

  const buildingAction = useAction(async () => {
    const building = await pickBuilding({
      canCreate: true,
      customerId: customerField.value?.id,
      selectedId: buildingField.value?.id,
    });
    if (building) {
      buildingField.onChange(building);
      customerField.onChange({ id: building.customerId, name: building.customerName });
    }
  });

  return (
    <Card>
      <SelectField
        label={t("jobs:newJob.customer")}
        leading={<IconTile icon="person" size={30} />}
        placeholder={t("jobs:newJob.chooseCustomer")}
        value={customerField.value?.name}
        onPress={customerAction.run}
      />
      <SelectField
        label={t("jobs:newJob.building")}
        leading={<IconTile icon="business" tone="building" size={30} />}
        placeholder={t("jobs:newJob.chooseBuilding")}
        value={buildingField.value?.name}
        error={buildingState.error?.message}
        onPress={buildingAction.run}
      />
      <FormTextField
        control={control}
        name="technicianName"
        label={t("jobs:newJob.technician")}
        placeholder={t("jobs:newJob.technicianPlaceholder")}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </Card>
  );
}
