import { z } from "zod";
import { parseDecimal } from "../../domain/decimals";
import { describeSampleLimit } from "../../procedures/describeStep";
import { applyDefaultParameters, isBelowOtherParameter, meetsCondition } from "../../procedures/parameters";
import { resolveProcedure } from "../../procedures/resolveProcedure";
import { exceedsSampleLimit } from "../../procedures/stepFlow";
import { createOptionalTextSchema } from "../../utils/formSchemas";
import { createBoundedDecimalSchema, parseNested } from "./fieldSchemas";

const BLANK_MESSAGE_KEYS = {
  choice: "procedures:validation.choiceRequired",
  number: "common:validation.blank",
  text: "common:validation.required",
};

/** Returns a text for each parameter: the option id, the formatted number, the text itself, or "". */
export function getParameterFormValues(template, parameters, localizer) {
  const values = applyDefaultParameters(template, parameters);
  const formatValue = (value = "") => (typeof value === "number" ? localizer.formatNumber(value) : value);
  return Object.fromEntries(template.parameters.map(({ id }) => [id, formatValue(values[id])]));
}

/** Converts unvalidated `texts` to Parameters. A text that is not a number stays a text, and so counts as missing. */
export function parseDraftParameters(template, texts, { locale }) {
  const entries = template.parameters
    .filter(({ id }) => texts[id])
    .map(({ id, kind }) => [id, kind === "number" ? (parseDecimal(texts[id], locale) ?? texts[id]) : texts[id]]);
  return Object.fromEntries(entries);
}

function createValueSchema(parameter, localizer, canDefer) {
  const schema =
    parameter.kind === "number"
      ? createBoundedDecimalSchema(parameter, localizer)
      : createOptionalTextSchema(localizer);
  if (canDefer || parameter.isOptional || parameter.default !== undefined) {
    return schema;
  }
  return z.string().trim().min(1, localizer.t(BLANK_MESSAGE_KEYS[parameter.kind])).pipe(schema);
}

/** Returns the zod issue of values that are valid alone but not together, or null. */
function findCombinationIssue(template, parameters, localizer) {
  const values = applyDefaultParameters(template, parameters);
  const lowParameter = template.parameters.find((parameter) => isBelowOtherParameter(parameter, values));
  if (lowParameter) {
    const { label } = template.parameters.find(({ id }) => id === lowParameter.notBelowParameterId);
    const message = localizer.t("procedures:validation.belowOther", { label: localizer.localizeText(label) });
    return { code: "custom", path: [lowParameter.id], message };
  }
  const procedure = resolveProcedure({ template, parameters });
  if (exceedsSampleLimit(procedure)) {
    const { id } = template.parameters.find(({ kind }) => kind === "number");
    return { code: "custom", path: [id], message: describeSampleLimit(procedure, localizer) };
  }
  return null;
}

function removeBlankValues(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
}

/**
 * Parses the texts of `getParameterFormValues` to Parameters, without blank values and those whose condition does not
 * hold. With `canDefer`, a required parameter may stay blank, because the runner asks for it.
 */
export function createParametersSchema(template, localizer, { canDefer = false } = {}) {
  return z.looseObject({}).transform((texts, context) => {
    const valueSchemas = template.parameters
      .filter((parameter) => meetsCondition(parameter, texts))
      .map((parameter) => [parameter.id, createValueSchema(parameter, localizer, canDefer)]);
    const schema = z.object(Object.fromEntries(valueSchemas)).transform(removeBlankValues);
    const parameters = parseNested(schema, texts, context);
    const issue = parameters && findCombinationIssue(template, parameters, localizer);
    if (issue) {
      context.addIssue(issue);
    }
    return parameters;
  });
}
