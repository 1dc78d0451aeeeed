import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { SectionHeader } from "../../components/SectionHeader";
import { countItemsByKind } from "../../domain/structureTree";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { RecordHeaderCard } from "../records/RecordHeaderCard";
import { BUILDING_STYLE } from "./buildingRecordType";
import { describeCounts } from "./structureTexts";

const SUMMARY_LEVEL_COUNT = 2;

function summarizeStructure(rows, localizer) {
  const { point, ...nodeCounts } = countItemsByKind(rows);
  const levelTexts = describeCounts(nodeCounts, localizer).slice(0, SUMMARY_LEVEL_COUNT);
  return joinParts([...levelTexts, ...describeCounts({ point }, localizer)]);
}

export function BuildingHeader({ building, rows }) {
  const localizer = useLocalizer();
  const navigation = useNavigation();

  return (
    <View className="gap-2 pb-3">
      <RecordHeaderCard
        {...BUILDING_STYLE}
        name={building.name}
        subtitle={joinParts([building.customerName, building.address], "\n")}
        notes={building.notes}
        onEdit={() => navigation.navigate("BuildingEditor", { buildingId: building.id })}
      />
      <SectionHeader title={localizer.t("buildings:structure.title")} detail={summarizeStructure(rows, localizer)} />
    </View>
  );
}
