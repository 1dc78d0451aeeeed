import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { SHADOWS } from "../../theme/tokens";
import { mergeClasses } from "../../utils/mergeClasses";

/** The frosted surface of action bars, the tab bar and the runner's controls. It is readable without the blur. */
export function FloatingPanel({ className, children, ...viewProps }) {
  const { scheme } = useTheme();

  return (
    <View className={mergeClasses("gap-2.5 rounded-panel p-3.5", className)} style={SHADOWS.floating} {...viewProps}>
      <View className="pointer-events-none absolute inset-0 overflow-hidden rounded-panel">
        <BlurView intensity={40} tint={scheme} style={StyleSheet.absoluteFill} />
        <View
          className={mergeClasses(
            "flex-1 rounded-panel border bg-surface/95",
            scheme === "dark" ? "border-white/15" : "border-white",
          )}
        />
      </View>
      {children}
    </View>
  );
}
