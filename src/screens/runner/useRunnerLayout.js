import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Below this height, the keypad and the row of point actions together would push the reading off the screen.
const MIN_TALL_HEIGHT_PT = 750;

export function useRunnerLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return {
    isLandscape: width > height,
    isShort: (height - insets.top - insets.bottom) / fontScale < MIN_TALL_HEIGHT_PT,
  };
}
