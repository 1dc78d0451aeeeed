import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH_PT = 340;

/** Returns whether, at the phone's text size, a long German word needs the space of the decoration beside it. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_PT;
}
