import { z } from "zod";
import { getTemplate, hasOwnLimits } from "../../../procedures/templates";
import { createOptionalTextSchema } from "../../../utils/formSchemas";
import { createProcedureSchema, getProcedureFormValues } from "../../procedures/procedureForm";

export function createQuickJobSchema(localizer) {
  return z.object({ location: createOptionalTextSchema(localizer), procedure: createProcedureSchema(localizer) });
}

/**
 * Preselects `lastProcedure`, if there is one. Its target, and the parameters of a procedure with limits, describe the
 * previous installation: prefilled and overlooked, they could pass this one wrongly.
 */
export function getQuickJobFormValues(lastProcedure = {}, localizer) {
  const { templateId, parameters } = lastProcedure;
  const reusableParameters = templateId && !hasOwnLimits(getTemplate(templateId)) ? parameters : {};
  return { location: "", procedure: getProcedureFormValues({ templateId, parameters: reusableParameters }, localizer) };
}
