import { View } from "react-native";
import { useIsActive } from "react-native-reorderable-list";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { isPoint } from "../../../domain/structureTree";
import { useLocalizer } from "../../../locales/useLocalizer";
import { SHADOWS } from "../../../theme/tokens";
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

function PointBody({ row, actions }) {
  const localizer = useLocalizer();

  return (
    <RowBody
      row={row}
      leading={<IconTile {...getItemStyle(row)} size={34} />}
      subtitle={describePoint(row, localizer)}
      onPress={() => actions.openItemMenu(row)}
    />
  );
}

function getNodeControl(row, isExpanded, actions) {
  if (row.descendantCount === 0) {
    return { icon: "add", runAction: actions.addItem };
  }
  return isExpanded
    ? { icon: "chevron-down", runAction: actions.collapseNode }
    : { icon: "chevron-forward", runAction: actions.expandNode };
}

function NodeBody({ row, isExpanded, actions }) {
  const localizer = useLocalizer();
  const { icon, runAction } = getNodeControl(row, isExpanded, actions);

  return (
    <>
      <RowBody
        row={row}
        aria-expanded={row.descendantCount > 0 ? isExpanded : undefined}
        leading={<Icon name={icon} tone="accent" />}
        subtitle={describeNode(row, localizer)}
        onPress={() => runAction(row)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        tone="neutralMark"
        label={localizer.t("buildings:structure.actions", { name: row.name })}
        className="items-end self-center bg-transparent pr-1.5"
        onPress={() => actions.openItemMenu(row)}
      />
    </>
  );
}

export function StructureRow({ row, isExpanded, actions }) {
  const isDragged = useIsActive();
  const Body = isPoint(row) ? PointBody : NodeBody;

  return (
    // Without collapsable={false}, adding the shadow would re-parent the handle and cancel the touch on it.
    <View collapsable={false} className="flex-row" style={isDragged ? SHADOWS.floating : undefined}>
      <Body row={row} isExpanded={isExpanded} actions={actions} />
      <DragHandle
        name={row.name}
        onPress={() => actions.openMoveMenu(row)}
        onShift={(offset) => actions.shiftItem(row, offset)}
      />
    </View>
  );
}
