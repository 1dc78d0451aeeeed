import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_FONT_SCALE } from "../../components/AppText";

// Below these heights the reading has no space above a keypad: with the row of point actions, and with four key rows.
const SHORT_HEIGHT_PT = 750;
const VERY_SHORT_HEIGHT_PT = 670;

export function useRunnerLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;

  return {
    isLandscape: width > height,
    isShort: safeHeight / Math.min(fontScale, MAX_FONT_SCALE) < SHORT_HEIGHT_PT,
    isVeryShort: safeHeight < VERY_SHORT_HEIGHT_PT,
  };
}
