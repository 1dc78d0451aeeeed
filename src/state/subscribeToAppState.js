import { AppState } from "react-native";

/**
 * Reports entering the background and returning from it, and returns the unsubscribe function. The "inactive" state of
 * iOS is ignored, because timers and Bluetooth continue in it.
 */
export function subscribeToAppState({ onBackground, onForeground }) {
  let isInBackground = false;
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background" && !isInBackground) {
      isInBackground = true;
      onBackground();
    } else if (appState === "active" && isInBackground) {
      isInBackground = false;
      onForeground();
    }
  });
  return () => subscription.remove();
}
