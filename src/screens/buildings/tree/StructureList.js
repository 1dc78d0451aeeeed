import { useMemo } from "react";
import { View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { useContentBottomPadding } from "../../../components/layout/ScreenFrame";
import { useStableCallback } from "../../../components/useStableCallback";
import { getOrderAfterDrop } from "../../../domain/structureOrder";
import { GUTTER_PT } from "../../../theme/tokens";
import { StructureRow } from "./StructureRow";
import { useDragShadow } from "./useDragShadow";

const DRAG_THRESHOLD_PT = 4;

// ReorderableList stores each cell's layout under its index, so a cell keeps its index when a node expands.
function getCellKey(_, index) {
  return String(index);
}

/** The virtualised tree of `useStructureTree`. The remaining props are those of FlatList. */
export function StructureList({ tree, actions, ...listProps }) {
  const { visibleRows, expandedIds, saveOrder } = tree;
  const paddingBottom = useContentBottomPadding();
  const shadowProps = useDragShadow();
  const runAction = useStableCallback((actionName, ...parameters) => actions[actionName](...parameters));
  // The default gesture also claims horizontal movement, which blocks the iOS swipe-back.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT]), []);

  const renderRow = ({ item, index }) => (
    <StructureRow
      row={item}
      isFirst={index === 0}
      isLast={index === visibleRows.length - 1}
      isExpanded={expandedIds.has(item.id)}
      runAction={runAction}
    />
  );

  return (
    <View className="w-full max-w-column flex-1 self-center">
      <ReorderableList
        data={visibleRows}
        keyExtractor={getCellKey}
        renderItem={renderRow}
        onReorder={({ from, to }) => saveOrder(visibleRows[from], getOrderAfterDrop(visibleRows, from, to))}
        panGesture={panGesture}
        {...shadowProps}
        autoscrollThresholdOffset={{ end: paddingBottom }}
        contentContainerStyle={{ paddingHorizontal: GUTTER_PT, paddingTop: 4, paddingBottom }}
        initialNumToRender={14}
        windowSize={3}
        // Without it FlatList renders every cell whenever one of its own props changes.
        strictMode
        {...listProps}
      />
    </View>
  );
}
