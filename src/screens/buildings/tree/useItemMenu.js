import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { deleteItem } from "../../../database/structureDeletion";
import { renameNode } from "../../../database/structureEdits";
import { duplicateItem } from "../../../database/structureGeneration";
import { getSubtreeRows, isPoint } from "../../../domain/structureTree";
import { formatLocationPath } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useAppContext, useMessageStore } from "../../../state/AppContext";
import { useAction, useDatabaseMutation } from "../../../state/useAction";
import { useDeletionConfirmation } from "../useDeletionConfirmation";

function getMenuActions(row, handlers, { t }) {
  const addTitle = t(row.kind === "room" ? "buildings:item.addPoint" : "buildings:item.add");
  const editActions = isPoint(row)
    ? [{ icon: "create", title: t("common:actions.edit"), onSelect: () => handlers.editPoint(row) }]
    : [
        { icon: "add", title: addTitle, onSelect: () => handlers.addItem(row) },
        { icon: "create", title: t("buildings:item.rename"), onSelect: () => handlers.editName(row) },
      ];
  const duplicateDetail = row.descendantCount > 0 ? t("buildings:item.duplicateDetail") : null;
  return [
    ...editActions,
    {
      icon: "copy",
      title: t("buildings:item.duplicate"),
      subtitle: duplicateDetail,
      onSelect: () => handlers.duplicateRow(row),
    },
    { icon: "move", title: t("buildings:item.moveTo"), onSelect: () => handlers.changeParent(row) },
    { icon: "trash", tone: "fail", title: t("common:actions.delete"), onSelect: () => handlers.deleteRow(row) },
  ];
}

/** Returns `openItemMenu(row)`. */
export function useItemMenu(tree, { addItem, changeParent }) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { database } = useAppContext();
  const { showMenu, editText } = useDialogs();
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const confirmSubtreeDeletion = useDeletionConfirmation();

  const renameMutation = useDatabaseMutation(renameNode);
  const duplicateMutation = useDatabaseMutation((connection, row) => duplicateItem(connection, row, localizer), {
    onSuccess: (name) => showSuccess("buildings:add.done", { name }),
  });
  const deleteAction = useAction(async (row) => {
    if (await confirmSubtreeDeletion(getSubtreeRows(tree.rows, row.id))) {
      await database.write((connection) => deleteItem(connection, row));
    }
  });

  const editPoint = ({ id, buildingId, nodeId }) =>
    navigation.navigate("PointEditor", { buildingId, nodeId, pointId: id });
  const editName = (row) =>
    editText({
      title: localizer.t("buildings:item.rename"),
      label: localizer.t("buildings:field.name"),
      initialText: row.name,
      onSave: (name) => renameMutation.run(row, name),
    });
  const handlers = {
    addItem,
    changeParent,
    editPoint,
    editName,
    duplicateRow: duplicateMutation.run,
    deleteRow: deleteAction.run,
  };

  return function openItemMenu(row) {
    return showMenu({
      title: row.name,
      message: formatLocationPath(row.locationPath),
      actions: getMenuActions(row, handlers, localizer),
    });
  };
}
