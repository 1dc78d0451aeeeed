import { useDialogs } from "../../components/dialogs/useDialogs";
import { listBuildings } from "../../database/buildings";
import { useLocalizer } from "../../locales/useLocalizer";
import { RecordFormDialog } from "../records/RecordFormDialog";
import { RecordPickerDialog } from "../records/RecordPickerDialog";
import { BuildingFields } from "./BuildingFields";
import { createBuildingForm } from "./buildingForm";
import { BUILDING_RECORD_TYPE, CUSTOMER_BUILDING_RECORD_TYPE } from "./buildingRecordType";

/** Returns `pickBuilding({ customerId, selectedId, canCreate, includeArchived })`, which resolves to a building or null. */
export function useBuildingPicker() {
  const localizer = useLocalizer();
  const { openDialog } = useDialogs();

  const createBuilding = (initialValues) =>
    openDialog(RecordFormDialog, {
      title: localizer.t("buildings:list.create"),
      definition: createBuildingForm(initialValues, localizer),
      Fields: BuildingFields,
    });

  return ({ customerId, selectedId, canCreate = false, includeArchived = false } = {}) =>
    openDialog(RecordPickerDialog, {
      title: localizer.t("buildings:choose"),
      recordType: customerId ? CUSTOMER_BUILDING_RECORD_TYPE : BUILDING_RECORD_TYPE,
      listRecords: (connection) => listBuildings(connection, { customerId, includeArchived }),
      selectedId,
      createRecord: canCreate ? (name) => createBuilding({ name, customerId }) : null,
    });
}
