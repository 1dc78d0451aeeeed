import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { mergeClasses } from "../../utils/mergeClasses";
import { COLUMN_CLASSES, useContentBottomPadding } from "./ScreenFrame";

/** The scrolling column of a screen. It keeps a focused field above the keyboard and the footer. */
export function ScreenScrollView({ className, children, ...scrollViewProps }) {
  const bottomPadding = useContentBottomPadding();

  return (
    <KeyboardAwareScrollView bottomOffset={bottomPadding} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <View className={mergeClasses(COLUMN_CLASSES, "gap-3 pt-1", className)} style={{ paddingBottom: bottomPadding }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
