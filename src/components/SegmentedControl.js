import { View } from "react-native";
import { useTheme } from "../theme/ThemeScope";
import { SHADOWS } from "../theme/tokens";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

function Segment({ label, isSelected, onPress }) {
  const selectedTone = useTheme().scheme === "dark" ? "background" : "primary";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className="min-h-12 min-w-12 max-w-full grow p-[3px]"
      onPress={onPress}
    >
      <View
        // Android creates a flattened view from the changed props alone, so the selection would have square corners.
        collapsable={false}
        className={mergeClasses("grow items-center justify-center rounded-xl px-1", isSelected && "bg-white")}
        style={isSelected ? SHADOWS.raised : undefined}
      >
        <AppText
          variant="strong"
          tone={isSelected ? selectedTone : "primary"}
          className="text-center text-[14px] leading-[18px]"
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A single choice among a few `options`, each `{ value, label }`. They wrap, because shrinking would break words. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-control bg-primary/10">
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
