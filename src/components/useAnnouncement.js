import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text` when it appears or changes. `aria-live` has no effect on iOS, nor on any Text. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
