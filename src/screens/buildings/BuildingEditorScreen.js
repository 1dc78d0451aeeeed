import { Card } from "../../components/Card";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { getBuilding } from "../../database/buildings";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordFormScreen } from "../records/RecordFormScreen";
import { BuildingFields } from "./BuildingFields";
import { createBuildingForm } from "./buildingForm";

function getEditedBuilding(connection, buildingId, customerId) {
  return buildingId ? getBuilding(connection, buildingId) : { customerId };
}

export function BuildingEditorScreen({ navigation, route }) {
  const { buildingId, customerId } = route.params ?? {};
  const localizer = useLocalizer();
  const query = useDatabaseQuery(getEditedBuilding, [buildingId, customerId]);
  const title = localizer.t(buildingId ? "buildings:editTitle" : "buildings:list.create");

  function leaveEditor(savedBuilding) {
    if (buildingId) {
      navigation.goBack();
    } else {
      navigation.replace("Building", { buildingId: savedBuilding.id });
    }
  }

  return (
    <QueryScreen query={query} title={title}>
      {(building) => (
        <RecordFormScreen title={title} definition={createBuildingForm(building, localizer)} onSaved={leaveEditor}>
          {(form) => (
            <Card>
              <BuildingFields form={form} />
            </Card>
          )}
        </RecordFormScreen>
      )}
    </QueryScreen>
  );
}
