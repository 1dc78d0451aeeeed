import { applyFormula } from "./formulas";
import { findOption, getParameterEntries } from "./parameters";

/** Resolves a template's numeric field, which is a number or a value name. Returns null if it has no value. */
export function resolveNumber(field, namedValues) {
  return (typeof field === "string" ? namedValues[field] : field) ?? null;
}

export function resolveNumbers(fields, namedValues) {
  return Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, resolveNumber(field, namedValues)]));
}

/** Returns the numbers that a template can name: number parameters, the chosen options' values and derived values. */
export function getNamedValues(template, parameters) {
  const namedValues = {};
  for (const { parameter, value } of getParameterEntries(template, parameters)) {
    if (parameter.kind === "number") {
      namedValues[parameter.id] = value;
    } else if (parameter.kind === "choice") {
      Object.assign(namedValues, findOption(parameter, value)?.values);
    }
  }
  for (const { id, formula, inputs } of template.derivedValues ?? []) {
    namedValues[id] = applyFormula(formula, resolveNumbers(inputs, namedValues));
  }
  return namedValues;
}
