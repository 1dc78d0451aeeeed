import { z } from "zod";
import { createOptionalTextSchema, createRequiredTextSchema, MAX_NOTE_LENGTH } from "../../utils/formSchemas";
import { createProcedureSchema, getProcedureFormValues } from "../procedures/procedureForm";
import { getTextValues } from "../records/getTextValues";

export function createPointSchema(localizer) {
  return z.object({
    name: createRequiredTextSchema(localizer),
    procedure: createProcedureSchema(localizer),
    notes: createOptionalTextSchema(localizer, MAX_NOTE_LENGTH),
  });
}

export function getPointFormValues(point, localizer) {
  return { ...getTextValues(point, ["name", "notes"]), procedure: getProcedureFormValues(point, localizer) };
}

/** Converts the output of the point schema to the values of `addPoint` and `updatePoint`. */
export function getPointValues({ name, procedure, notes }) {
  return { name, ...procedure, notes };
}
