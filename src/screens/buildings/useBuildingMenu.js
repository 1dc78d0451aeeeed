import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { deleteBuilding } from "../../database/structureDeletion";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { BUILDING_STYLE } from "./buildingRecordType";
import { useDeletionConfirmation } from "./useDeletionConfirmation";

function getTreeActions({ rows, visibleRows, expandAll, collapseAll }, { t }) {
  const canExpand = visibleRows.length < rows.length;
  const canCollapse = visibleRows.some((row) => row.depth > 0);
  return [
    canExpand && { icon: "chevron-expand", title: t("buildings:menu.expandAll"), onSelect: expandAll },
    canCollapse && { icon: "chevron-collapse", title: t("buildings:menu.collapseAll"), onSelect: collapseAll },
  ].filter(Boolean);
}

/** Returns `openBuildingMenu()`. */
export function useBuildingMenu(building, tree) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { database } = useAppContext();
  const { showMenu } = useDialogs();
  const confirmSubtreeDeletion = useDeletionConfirmation();

  const sendBuilding = () => navigation.navigate("SendData", { buildingId: building.id });
  const deleteAction = useAction(async () => {
    if (await confirmSubtreeDeletion([building, ...tree.rows])) {
      await database.write((connection) => deleteBuilding(connection, building.id));
      navigation.goBack();
    }
  });

  return function openBuildingMenu() {
    return showMenu({
      ...BUILDING_STYLE,
      title: building.name,
      actions: [
        ...getTreeActions(tree, localizer),
        {
          icon: "paper-plane",
          title: t("buildings:menu.send"),
          subtitle: t("buildings:menu.sendDetail"),
          onSelect: sendBuilding,
        },
        { icon: "trash", tone: "fail", title: t("buildings:menu.delete"), onSelect: deleteAction.run },
      ],
    });
  };
}
