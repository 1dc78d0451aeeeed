import { useNavigation } from "@react-navigation/native";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { getBuildingWithStructure } from "../../database/buildings";
import { generateStructure } from "../../database/structureGeneration";
import { flattenStructure, getChildKinds } from "../../domain/structureTree";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordFormScreen } from "../records/RecordFormScreen";
import { PlanFields } from "./generator/PlanFields";
import { PlanFooter } from "./generator/PlanFooter";
import { createPlanSchema, getPlanFormValues } from "./generator/planForm";
import { describeLocation } from "./structureTexts";

function StructureGenerator({ building, structure, parentId }) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const rows = flattenStructure(structure);
  const kinds = getChildKinds(rows.find((row) => row.id === parentId)?.kind);

  const definition = {
    schema: createPlanSchema(localizer),
    mode: "onChange",
    defaultValues: getPlanFormValues(kinds, localizer),
    saveValues: (connection, plan) =>
      generateStructure(connection, { buildingId: building.id, parentId }, plan, localizer),
  };

  return (
    <RecordFormScreen
      title={localizer.t("buildings:generator.title")}
      subtitle={describeLocation({ building, rows, parentId })}
      definition={definition}
      onSaved={() => navigation.goBack()}
      renderFooter={(footerProps) => (
        <PlanFooter {...footerProps} schema={definition.schema} target={{ rows, parentId, kinds }} />
      )}
    >
      {(form) => <PlanFields control={form.control} kinds={kinds} />}
    </RecordFormScreen>
  );
}

/** Adds floors × units × rooms × points to the node `parentId`, or without it to the building. */
export function StructureGeneratorScreen({ route }) {
  const { buildingId, parentId = null } = route.params;
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getBuildingWithStructure, [buildingId]);

  return (
    <QueryScreen query={query} title={t("buildings:generator.title")}>
      {(data) => <StructureGenerator {...data} parentId={parentId} />}
    </QueryScreen>
  );
}
