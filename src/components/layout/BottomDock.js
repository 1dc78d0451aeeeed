import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const DOCK_MARGIN_PT = 10;

export function useDockBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, DOCK_MARGIN_PT);
}

/** Centres a floating panel in the column, clear of the home indicator and of a navigation bar at the side. */
export function BottomDock({ onLayout, children }) {
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const paddingBottom = useDockBottomMargin();

  return (
    <View style={{ paddingLeft, paddingRight, paddingBottom }} onLayout={onLayout}>
      <View className="w-full max-w-column self-center px-2.5">{children}</View>
    </View>
  );
}
