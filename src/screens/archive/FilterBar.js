import { View } from "react-native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAction } from "../../state/useAction";
import { useBuildingPicker } from "../buildings/useBuildingPicker";
import { useCustomerPicker } from "../customers/useCustomerPicker";
import { DateRangeDialog } from "./DateRangeDialog";
import { describeDateRange } from "./describeDateRange";
import { FilterChip } from "./FilterChip";

/** The chips of the `customer`, `building` and `dateRange` filters. `onChange` receives the changed field. */
export function FilterBar({ filters: { customer, building, dateRange }, onChange }) {
  const localizer = useLocalizer();
  const { openDialog } = useDialogs();
  const pickCustomer = useCustomerPicker();
  const pickBuilding = useBuildingPicker();

  const chips = [
    {
      field: "customer",
      valueText: customer?.name,
      pickValue: () => pickCustomer({ selectedId: customer?.id, includeArchived: true }),
    },
    {
      field: "building",
      valueText: building?.name,
      pickValue: () => pickBuilding({ customerId: customer?.id, selectedId: building?.id, includeArchived: true }),
    },
    {
      field: "dateRange",
      valueText: dateRange && describeDateRange(dateRange, localizer),
      pickValue: () => openDialog(DateRangeDialog, { dateRange }),
    },
  ];

  const editAction = useAction(async ({ field, pickValue }) => {
    const value = await pickValue();
    if (value) {
      onChange({ [field]: value });
    }
  });

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {chips.map((chip) => (
        <FilterChip
          key={chip.field}
          label={localizer.t(`archive:filters.${chip.field}`)}
          valueText={chip.valueText}
          onPress={() => editAction.run(chip)}
          onRemove={() => onChange({ [chip.field]: null })}
        />
      ))}
    </View>
  );
}
