import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";

/** Labelled figures in equal columns. Each of `figures` is `{ label, value, tone? }`. */
export function FigureRow({ figures, isValueFirst = false }) {
  return (
    <View className="flex-row">
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          className={mergeClasses(
            "flex-1 items-center",
            isValueFirst && "flex-col-reverse justify-end",
            index > 0 && "border-l border-primary/10",
          )}
        >
          <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
          <AppText variant="heading" tone={tone} isTabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
