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

function getMenuOptions(row, actions, { t }) {
  const addTitle = t(row.kind === "room" ? "buildings:item.addPoint" : "buildings:item.add");
  const editOptions = isPoint(row)
    ? [{ icon: "create", title: t("common:actions.edit"), value: actions.editPoint }]
    : [
        { icon: "add", title: addTitle, value: actions.addItem },
        { icon: "create", title: t("buildings:item.rename"), value: actions.editName },
      ];
  const duplicateDetail = row.descendantCount > 0 ? t("buildings:item.duplicateDetail") : null;
  return [
    ...editOptions,
    { icon: "copy", title: t("buildings:item.duplicate"), subtitle: duplicateDetail, value: actions.duplicateRow },
    { icon: "move", title: t("buildings:item.moveTo"), value: actions.changeParent },
    { icon: "trash", tone: "fail", title: t("common:actions.delete"), value: actions.deleteRow },
  ];
}

/** Returns `openItemMenu(row)`. */
export function useItemMenu(tree, { addItem, changeParent }) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { database } = useAppContext();
  const { chooseOption, editText } = useDialogs();
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const confirmDeletion = useDeletionConfirmation();

  const renaming = useDatabaseMutation(renameNode);
  const duplication = useDatabaseMutation((connection, row) => duplicateItem(connection, row, localizer), {
    onSuccess: (name) => showSuccess("buildings:add.done", { name }),
  });
  const deletion = useAction(async (row) => {
    if (await confirmDeletion(getSubtreeRows(tree.rows, row.id))) {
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
      onSave: (name) => renaming.run(row, name),
    });
  const actions = {
    addItem,
    changeParent,
    editPoint,
    editName,
    duplicateRow: duplication.run,
    deleteRow: deletion.run,
  };

  return async function openItemMenu(row) {
    const runAction = await chooseOption({
      title: row.name,
      message: formatLocationPath(row.locationPath),
      options: getMenuOptions(row, actions, localizer),
    });
    await runAction?.(row);
  };
}
