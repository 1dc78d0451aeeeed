import { View } from "react-native";
import { SHADOWS } from "../theme/tokens";
import { mergeClasses } from "../utils/mergeClasses";

export function Card({ className, ...viewProps }) {
  return (
    <View
      className={mergeClasses("gap-3 rounded-card bg-surface p-4", className)}
      style={SHADOWS.card}
      {...viewProps}
    />
  );
}
