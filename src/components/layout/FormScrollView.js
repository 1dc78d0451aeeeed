import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { GUTTER_PT } from "../../theme/tokens";
import { useContentBottomPadding } from "./ScreenFrame";
import { useIsShortWindow } from "./useIsShortWindow";

/** A scroll view that keeps the focused field above the keyboard, and above the footer where that follows the keyboard. */
export function FormScrollView(scrollViewProps) {
  const bottomPadding = useContentBottomPadding();
  const bottomOffset = useIsShortWindow() ? GUTTER_PT : bottomPadding;

  return (
    <KeyboardAwareScrollView bottomOffset={bottomOffset} keyboardShouldPersistTaps="handled" {...scrollViewProps} />
  );
}
