import { useController } from "react-hook-form";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { SelectField } from "../../components/forms/SelectField";
import { SegmentedControl } from "../../components/SegmentedControl";

const MAX_SEGMENT_COUNT = 3;

/** A choice among `options`, each `{ value, label }`: segments where they fit a small phone, otherwise a dialog. */
export function ChoiceParameterField({ control, name, options, label, hint, placeholder }) {
  const { chooseOption } = useDialogs();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const frameProps = { label, hint, error: error?.message };

  async function selectOption() {
    const selectedValue = await chooseOption({
      title: label,
      options: options.map((option) => ({
        value: option.value,
        title: option.label,
        isSelected: option.value === value,
      })),
    });
    if (selectedValue) {
      onChange(selectedValue);
    }
  }

  if (options.length > MAX_SEGMENT_COUNT) {
    const selectedLabel = options.find((option) => option.value === value)?.label;
    return <SelectField {...frameProps} value={selectedLabel} placeholder={placeholder} onPress={selectOption} />;
  }
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
