import { z } from "zod";
import { getBuilding, saveBuilding } from "../../database/buildings";
import { createOptionalTextSchema, createRequiredTextSchema, MAX_NOTE_LENGTH } from "../../utils/formSchemas";
import { getTextValues } from "../records/getTextValues";

/** Returns the FormDefinition for `building`, which has no `id` if it is new. Saving resolves to the stored building. */
export function createBuildingForm(building, localizer) {
  return {
    schema: z.object({
      name: createRequiredTextSchema(localizer),
      address: createOptionalTextSchema(localizer),
      customerId: z.string().min(1, localizer.t("buildings:field.customerRequired")),
      notes: createOptionalTextSchema(localizer, MAX_NOTE_LENGTH),
    }),
    defaultValues: getTextValues(building, ["name", "address", "customerId", "notes"]),
    saveValues: async (connection, values) =>
      getBuilding(connection, await saveBuilding(connection, { ...values, id: building.id })),
  };
}
