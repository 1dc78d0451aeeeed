import { memo } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { CardSegment } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { useOptimisticValue } from "../../../components/useOptimisticValue";
import { isPoint } from "../../../domain/structureTree";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getItemStyle } from "../itemStyles";
import { describeNode, describePoint } from "../structureTexts";
import { DragHandle } from "./DragHandle";

const INDENT_CLASSES = ["pl-3", "pl-7", "pl-11", "pl-[60px]", "pl-[72px]"];

function RowBody({ row, ...rowProps }) {
  return (
    <ListRow
      title={row.name}
      trailing={null}
      className={`min-h-14 flex-1 gap-2.5 px-0 py-2 ${INDENT_CLASSES[row.depth]}`}
      {...rowProps}
    />
  );
}

function PointBody({ row, runAction }) {
  const localizer = useLocalizer();

  return (
    <RowBody
      row={row}
      leading={<IconTile {...getItemStyle(row)} size={34} />}
      subtitle={describePoint(row, localizer)}
      onPress={() => runAction("openItemMenu", row)}
    />
  );
}

function NodeBody({ row, isExpanded, runAction }) {
  const localizer = useLocalizer();
  const [isShownExpanded, requestExpansion] = useOptimisticValue(isExpanded, (shouldExpand) =>
    runAction(shouldExpand ? "expandNode" : "collapseNode", row),
  );
  const { icon, ...controlProps } =
    row.descendantCount === 0
      ? { icon: "add", onPress: () => runAction("addItem", row) }
      : {
          icon: isShownExpanded ? "chevron-down" : "chevron-forward",
          "aria-expanded": isShownExpanded,
          onPress: () => requestExpansion(!isShownExpanded),
        };

  return (
    <>
      <RowBody
        row={row}
        leading={<Icon name={icon} tone="accent" />}
        subtitle={describeNode(row, localizer)}
        {...controlProps}
      />
      <IconButton
        icon="ellipsis-horizontal"
        tone="neutralMark"
        label={localizer.t("buildings:structure.actions", { name: row.name })}
        className="items-end self-center bg-transparent pr-1.5"
        onPress={() => runAction("openItemMenu", row)}
      />
    </>
  );
}

/** `runAction(actionName, row, ...parameters)` calls one of the `actions` of StructureList. */
export const StructureRow = memo(function StructureRow({ row, isFirst, isLast, isExpanded, runAction }) {
  const Body = isPoint(row) ? PointBody : NodeBody;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className="flex-row">
        <Body row={row} isExpanded={isExpanded} runAction={runAction} />
        <DragHandle
          name={row.name}
          onPress={() => runAction("openMoveMenu", row)}
          onShift={(offset) => runAction("shiftItem", row, offset)}
        />
      </View>
    </CardSegment>
  );
});
