import { useSharedValue } from "react-native-reanimated";
import { SHADOWS } from "../../../theme/tokens";

const DRAG_SHADOW = SHADOWS.floating.boxShadow;
const NO_SHADOW = "0 0 0 rgba(0, 0, 0, 0)";

/**
 * Returns the props of ReorderableList that give the dragged row a shadow on the UI thread. `shouldUpdateActiveItem`
 * would render every cell at the start and the end of a drag.
 */
export function useDragShadow() {
  const boxShadow = useSharedValue(NO_SHADOW);

  function showShadow() {
    "worklet";
    boxShadow.set(DRAG_SHADOW);
  }

  function hideShadow() {
    "worklet";
    boxShadow.set(NO_SHADOW);
  }

  return { cellAnimations: { opacity: 1, boxShadow }, onDragStart: showShadow, onDragEnd: hideShadow };
}
