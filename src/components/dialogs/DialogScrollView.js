import { useRef } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

// The height of an error or hint below a field.
const INPUT_MARGIN_PT = 32;

/**
 * The scrolling part of a dialog, which keeps the focused field in view while the keyboard shrinks the dialog.
 * KeyboardAwareScrollView does not fit here, because it assumes a scroll view that neither moves nor shrinks.
 */
export function DialogScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput(viewportHeight) {
    const input = KeyboardController.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minOffset = Math.min(top, top + height + INPUT_MARGIN_PT - viewportHeight);
      if (scrollOffset.current < minOffset) {
        scrollViewRef.current.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  function storeScrollOffset(event) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onScroll={storeScrollOffset}
      onLayout={(event) => scrollToFocusedInput(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
