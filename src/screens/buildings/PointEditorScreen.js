import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { getBuildingWithStructure } from "../../database/buildings";
import { addPoint, updatePoint } from "../../database/structureEdits";
import { flattenStructure } from "../../domain/structureTree";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordFormScreen } from "../records/RecordFormScreen";
import { PointFields } from "./PointFields";
import { createPointSchema, getPointFormValues, getPointValues } from "./pointForm";
import { describeLocation } from "./structureTexts";

function PointEditor({ title, building, structure, nodeId = null, pointId }) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const rows = flattenStructure(structure);
  const point = rows.find((row) => row.id === pointId);

  const definition = {
    schema: createPointSchema(localizer).transform(getPointValues),
    defaultValues: getPointFormValues(point ?? {}, localizer),
    saveValues: (connection, values) =>
      point
        ? updatePoint(connection, point, values)
        : addPoint(connection, { buildingId: building.id, nodeId, ...values }),
  };

  return (
    <RecordFormScreen
      title={title}
      subtitle={describeLocation({ building, rows, parentId: nodeId })}
      definition={definition}
      onSaved={() => navigation.goBack()}
    >
      {(form) => (
        <Card>
          <PointFields form={form} />
        </Card>
      )}
    </RecordFormScreen>
  );
}

/** Edits `pointId`, or without it adds a point to `nodeId`, which is null for the building itself. */
export function PointEditorScreen({ route }) {
  const { buildingId, nodeId, pointId } = route.params;
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getBuildingWithStructure, [buildingId]);
  const title = t(pointId ? "buildings:point.title" : "buildings:add.point");

  return (
    <QueryScreen query={query} title={title}>
      {(data) => <PointEditor {...data} title={title} nodeId={nodeId} pointId={pointId} />}
    </QueryScreen>
  );
}
