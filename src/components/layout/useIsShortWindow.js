import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT_PT = 500;

/** Returns whether the window has the height of a phone in landscape. */
export function useIsShortWindow() {
  const { width, height } = useWindowDimensions();
  return height <= MAX_SHORT_HEIGHT_PT && width > height;
}
