import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Reading } from "../../components/Reading";
import { useRunnerLayout } from "./useRunnerLayout";

export const MISSING_VALUE_TEXT = "– –";

/** The large value of the runner, between an optional `label` and the badges `children`. */
export function ReadingDisplay({ label, valueText, unit, isStale = false, children }) {
  const { isVeryShort } = useRunnerLayout();

  return (
    <View>
      {label ? (
        <AppText variant="strong" tone="secondary" className="text-center">
          {label}
        </AppText>
      ) : null}
      <Reading
        valueText={valueText || MISSING_VALUE_TEXT}
        unit={unit}
        isStale={isStale || !valueText}
        maxFontSize={isVeryShort ? 60 : 96}
        className="justify-center"
      />
      <View className="mt-1.5 min-h-[25px] flex-row flex-wrap justify-center gap-1.5">{children}</View>
    </View>
  );
}
