import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const DOCK_MARGIN_PT = 10;

export function useDockBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, DOCK_MARGIN_PT);
}

/** Centres a floating panel in the column, above the home indicator. */
export function BottomDock({ onLayout, children }) {
  return (
    <View
      className="w-full max-w-column self-center px-2.5"
      style={{ paddingBottom: useDockBottomMargin() }}
      onLayout={onLayout}
    >
      {children}
    </View>
  );
}
