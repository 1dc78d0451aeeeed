import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useTheme } from "../theme/ThemeScope";
import { mergeClasses } from "../utils/mergeClasses";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label, tone = "accent", className }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses("h-2 overflow-hidden rounded-full bg-primary/15", className)}
    >
      <Animated.View style={[{ height: "100%", borderRadius: 4, backgroundColor: colors[tone] }, widthStyle]} />
    </View>
  );
}
