import { useReorderableDrag } from "react-native-reorderable-list";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useLocalizer } from "../../../locales/useLocalizer";
import { playHaptic } from "../../../utils/haptics";

// Long enough that a swipe which begins on a handle still scrolls the list.
const DRAG_DELAY_MS = 150;
const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };

/** Holding it drags the row. A tap calls `onPress`, and its accessibility actions call `onShift(offset)`. */
export function DragHandle({ name, onPress, onShift }) {
  const { t } = useLocalizer();
  const startDrag = useReorderableDrag();
  const accessibilityActions = Object.keys(ACTION_OFFSETS).map((actionName) => ({
    name: actionName,
    label: t(`buildings:item.${actionName}`),
  }));

  function handleLongPress() {
    playHaptic("capture");
    startDrag();
  }

  return (
    <Touchable
      testID="drag-handle"
      aria-label={t("buildings:structure.reorder", { name })}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={(event) => onShift(ACTION_OFFSETS[event.nativeEvent.actionName])}
      className="w-12 items-center justify-center"
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={handleLongPress}
      onPress={onPress}
    >
      <Icon name="reorder-two" size={22} tone="neutralMark" />
    </Touchable>
  );
}
