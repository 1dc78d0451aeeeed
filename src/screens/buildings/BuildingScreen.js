import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { StackScreen } from "../../components/layout/StackScreen";
import { MenuButton } from "../../components/MenuButton";
import { getBuildingWithStructure } from "../../database/buildings";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { BuildingHeader } from "./BuildingHeader";
import { getRootRow } from "./tree/getRootRow";
import { StructureList } from "./tree/StructureList";
import { useItemCreation } from "./tree/useItemCreation";
import { useItemMenu } from "./tree/useItemMenu";
import { useItemMoves } from "./tree/useItemMoves";
import { useStructureTree } from "./tree/useStructureTree";
import { useBuildingMenu } from "./useBuildingMenu";

/** A building without points cannot have a job, so its primary action is the generator. */
function BuildingFooter({ building, onAdd, onGenerate }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  // The user may have come from the New job form to plan this building.
  const openNewJob = () =>
    navigation.navigate("NewJob", { customerId: building.customerId, buildingId: building.id }, { pop: true });

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="tinted"
        icon="add"
        className="min-w-[42%] grow px-3"
        label={t("common:actions.add")}
        onPress={onAdd}
      />
      {building.pointCount > 0 ? (
        <Button className="min-w-[42%] grow px-3" label={t("buildings:newJob")} onPress={openNewJob} />
      ) : (
        <Button
          icon="sparkles"
          className="min-w-[42%] grow px-3"
          label={t("buildings:generator.submit")}
          onPress={onGenerate}
        />
      )}
    </View>
  );
}

function BuildingStructure({ building, structure, refetch }) {
  const { t } = useLocalizer();
  const rootRow = getRootRow(building);
  const tree = useStructureTree(structure, refetch);
  const { addItem, openGenerator } = useItemCreation(tree);
  const { shiftItem, changeParent, openMoveMenu } = useItemMoves(tree, rootRow);
  const openItemMenu = useItemMenu(tree, { addItem, changeParent });
  const openBuildingMenu = useBuildingMenu(building, tree);
  const { expandNode, collapseNode } = tree;

  const orderHint = (
    <AppText variant="caption" className="px-4 pt-3 text-center">
      {t("buildings:structure.hint")}
    </AppText>
  );

  return (
    <StackScreen
      title={t("buildings:title")}
      subtitle={t("buildings:saved")}
      headerAction={<MenuButton onPress={openBuildingMenu} />}
      footer={
        <BuildingFooter building={building} onAdd={() => addItem(rootRow)} onGenerate={() => openGenerator(rootRow)} />
      }
    >
      <StructureList
        tree={tree}
        actions={{ addItem, expandNode, collapseNode, shiftItem, openMoveMenu, openItemMenu }}
        ListHeaderComponent={<BuildingHeader building={building} rows={tree.rows} />}
        ListFooterComponent={tree.rows.length > 1 ? orderHint : null}
        ListEmptyComponent={
          <EmptyState
            illustration="buildings"
            title={t("buildings:structure.emptyTitle")}
            message={t("buildings:structure.emptyMessage")}
          />
        }
      />
    </StackScreen>
  );
}

export function BuildingScreen({ route }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getBuildingWithStructure, [route.params.buildingId]);

  return (
    <QueryScreen query={query} title={t("buildings:title")}>
      {(data) => <BuildingStructure {...data} refetch={query.refetch} />}
    </QueryScreen>
  );
}
