import { z } from "zod";
import { getPlausibleRange } from "../../domain/measurands";
import { getGeneralTemplate, getMainChannel, getTemplate, hasOwnLimits } from "../../procedures/templates";
import { createBoundedDecimalSchema, parseNested } from "./fieldSchemas";
import { createParametersSchema, getParameterFormValues } from "./parameterForm";

const DEFAULT_TEMPLATE_ID = getGeneralTemplate("temperature").id;

/** Returns the form value of ProcedureFields. */
export function getProcedureFormValues(
  { templateId = DEFAULT_TEMPLATE_ID, parameters = {}, targetMin = null, targetMax = null },
  localizer,
) {
  const formatTarget = (target) => (target === null ? "" : localizer.formatNumber(target));
  return {
    templateId,
    parameters: getParameterFormValues(getTemplate(templateId), parameters, localizer),
    targetMin: formatTarget(targetMin),
    targetMax: formatTarget(targetMax),
  };
}

function createTargetSchema(template, localizer) {
  if (hasOwnLimits(template)) {
    return z.string().transform(() => null);
  }
  const { measurand, unit } = getMainChannel(template);
  return createBoundedDecimalSchema({ ...getPlausibleRange(measurand, unit), unit }, localizer);
}

function createTemplateFormSchema(template, localizer) {
  return z
    .object({
      templateId: z.string(),
      parameters: createParametersSchema(template, localizer, { canDefer: true }),
      targetMin: createTargetSchema(template, localizer),
      targetMax: createTargetSchema(template, localizer),
    })
    .refine(({ targetMin, targetMax }) => targetMin === null || targetMax === null || targetMin <= targetMax, {
      path: ["targetMin"],
      message: localizer.t("common:validation.minAboveMax"),
    });
}

/** Parses the form value of ProcedureFields to `{ templateId, parameters, targetMin, targetMax }`. */
export function createProcedureSchema(localizer) {
  return z
    .looseObject({ templateId: z.string() })
    .transform((values, context) =>
      parseNested(createTemplateFormSchema(getTemplate(values.templateId), localizer), values, context),
    );
}
