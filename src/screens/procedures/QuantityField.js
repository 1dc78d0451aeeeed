import { useDialogs } from "../../components/dialogs/useDialogs";
import { SelectField } from "../../components/forms/SelectField";
import { QUANTITY_IDS } from "../../domain/quantities";
import { useLocalizer } from "../../locales/useLocalizer";
import { QUANTITY_STYLES } from "../../theme/tokens";

export function QuantityField({ value, onChange }) {
  const { t } = useLocalizer();
  const { chooseOption } = useDialogs();
  const label = t("procedures:fields.quantity");

  async function selectQuantity() {
    const selectedId = await chooseOption({
      title: label,
      options: QUANTITY_IDS.map((quantityId) => ({
        value: quantityId,
        title: t(`common:quantity.${quantityId}`),
        isSelected: quantityId === value,
        ...QUANTITY_STYLES[quantityId],
      })),
    });
    if (selectedId && selectedId !== value) {
      onChange(selectedId);
    }
  }

  return <SelectField label={label} value={t(`common:quantity.${value}`)} onPress={selectQuantity} />;
}
