import { View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses";
import { FormScrollView } from "./FormScrollView";
import { COLUMN_CLASSES, useContentBottomPadding } from "./ScreenFrame";

/** The scrolling column of a screen. */
export function ScreenScrollView({ className, children, ...scrollViewProps }) {
  const bottomPadding = useContentBottomPadding();

  return (
    <FormScrollView {...scrollViewProps}>
      <View className={mergeClasses(COLUMN_CLASSES, "gap-3 pt-1", className)} style={{ paddingBottom: bottomPadding }}>
        {children}
      </View>
    </FormScrollView>
  );
}
