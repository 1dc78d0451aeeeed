import { useDeferredValue } from "react";
import { View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses";

/** Holds one dialog above a DialogBackdrop. The backdrop answers the tap, and the dialog follows in a later frame. */
export function DialogLayer({ isHidden = false, children }) {
  const isMounted = useDeferredValue(true, false);

  // With `display: none`, iOS would destroy the native views, and a virtualised list would measure rows of height 0.
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      className={mergeClasses("absolute inset-0", isHidden && "pointer-events-none opacity-0")}
    >
      {isMounted && children}
    </View>
  );
}
