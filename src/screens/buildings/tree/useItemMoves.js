import { AccessibilityInfo } from "react-native";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { moveItem } from "../../../database/structureMoves";
import { getOrderAfterShift, getSiblingIds, listMoveTargets } from "../../../domain/structureOrder";
import { formatLocationPath } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useMessageStore } from "../../../state/AppContext";
import { useDatabaseMutation } from "../../../state/useAction";
import { RecordPickerDialog } from "../../records/RecordPickerDialog";
import { BUILDING_STYLE } from "../buildingRecordType";
import { getItemStyle } from "../itemStyles";
import { describeNode } from "../structureTexts";

/** @type {import("../../records/useRecordSearch").RecordType} */
const MOVE_TARGET_RECORD_TYPE = {
  keyPrefix: "buildings:move",
  illustration: "buildings",
  getSearchFields: (target) => [formatLocationPath(target.locationPath), target.name],
  describeRecord: (target, localizer) =>
    target.id === null
      ? { ...BUILDING_STYLE, subtitle: localizer.t("buildings:move.topLevel") }
      : {
          ...getItemStyle(target),
          subtitle: formatLocationPath(target.locationPath) || describeNode(target, localizer),
        },
};

/** Returns the functions that move a row without dragging it. */
export function useItemMoves(tree, rootRow) {
  const { t } = useLocalizer();
  const { showMenu, openDialog } = useDialogs();
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const moveMutation = useDatabaseMutation(moveItem);

  const describePosition = (row, siblingIds) =>
    t("buildings:structure.position", { position: siblingIds.indexOf(row.id) + 1, siblingCount: siblingIds.length });

  async function shiftItem(row, offset) {
    const orderedIds = getOrderAfterShift(tree.rows, row, offset);
    if (await tree.saveOrder(row, orderedIds)) {
      AccessibilityInfo.announceForAccessibility(describePosition(row, orderedIds));
    }
  }

  async function changeParent(row) {
    const target = await openDialog(RecordPickerDialog, {
      title: t("buildings:move.title", { name: row.name }),
      recordType: MOVE_TARGET_RECORD_TYPE,
      listRecords: () => listMoveTargets([rootRow, ...tree.rows], row),
    });
    if (target && (await moveMutation.run(row, target.id))) {
      tree.expandNode(target);
      showSuccess("buildings:move.done", { name: target.name });
    }
  }

  function openMoveMenu(row) {
    const siblingIds = getSiblingIds(tree.rows, row);
    return showMenu({
      title: row.name,
      message: describePosition(row, siblingIds),
      actions: [
        {
          icon: "arrow-up",
          title: t("buildings:item.moveUp"),
          disabled: row.id === siblingIds[0],
          onSelect: () => shiftItem(row, -1),
        },
        {
          icon: "arrow-down",
          title: t("buildings:item.moveDown"),
          disabled: row.id === siblingIds.at(-1),
          onSelect: () => shiftItem(row, 1),
        },
        { icon: "move", title: t("buildings:item.moveTo"), onSelect: () => changeParent(row) },
      ],
    });
  }

  return { shiftItem, changeParent, openMoveMenu };
}
