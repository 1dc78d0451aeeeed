import { listBuildings } from "../../database/buildings";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordListScreen } from "../records/RecordListScreen";
import { BUILDING_RECORD_TYPE } from "./buildingRecordType";

export function BuildingsScreen({ navigation }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(listBuildings);

  return (
    <RecordListScreen
      title={t("common:tabs.Buildings")}
      recordType={BUILDING_RECORD_TYPE}
      query={query}
      onOpen={(building) => navigation.navigate("Building", { buildingId: building.id })}
      onCreate={() => navigation.navigate("BuildingEditor")}
    />
  );
}
