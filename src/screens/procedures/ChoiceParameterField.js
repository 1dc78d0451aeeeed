import { useController } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SelectionMark } from "../../components/SelectionMark";
import { Touchable } from "../../components/Touchable";
import { mergeClasses } from "../../utils/mergeClasses";

function RadioGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          className={mergeClasses(
            "min-h-12 flex-row items-center gap-2.5 rounded-control px-3 py-1.5",
            option.value === value ? "bg-accentTint" : "bg-field",
          )}
          onPress={() => onChange(option.value)}
        >
          <SelectionMark isSelected={option.value === value} />
          <AppText variant="strong" className="flex-1">
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** A choice among `options`, each `{ value, label }`. */
export function ChoiceParameterField({ control, name, options, hasDefault, label, hint }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  // Segments do not read as a control while none is selected, and three labels do not fit a small phone.
  const Control = hasDefault && options.length === 2 ? SegmentedControl : RadioGroup;

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Control label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
