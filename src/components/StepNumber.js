import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";

export function StepNumber({ number, className }) {
  return (
    <View className={mergeClasses("min-h-7 min-w-7 items-center justify-center rounded-full bg-accentTint", className)}>
      <AppText variant="label" tone="accent" isTabular>
        {number}
      </AppText>
    </View>
  );
}
