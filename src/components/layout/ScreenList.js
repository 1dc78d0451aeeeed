import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { GUTTER_PT } from "../../theme/tokens";
import { useContentBottomPadding } from "./ScreenFrame";

// By default FlashList keeps the first visible row in place, which hides rows that a save or a filter adds above it.
const SCROLL_ANCHORING = { disabled: true };

/** The virtualised column of a screen. It takes the props of FlashList. */
export function ScreenList(listProps) {
  const paddingBottom = useContentBottomPadding();

  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlashList
        contentContainerStyle={{ paddingHorizontal: GUTTER_PT, paddingTop: 4, paddingBottom }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...listProps}
      />
    </View>
  );
}
