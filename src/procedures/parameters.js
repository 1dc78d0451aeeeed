/** Returns `parameters` with a default for each absent value, and without ids that `template` does not have. */
export function applyDefaultParameters(template, parameters) {
  const entries = template.parameters.map((parameter) => [parameter.id, parameters[parameter.id] ?? parameter.default]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Returns whether the `when` condition of a step or parameter holds for `values`, which include the defaults. */
export function meetsCondition({ when = {} }, values) {
  return Object.entries(when).every(([parameterId, optionId]) => values[parameterId] === optionId);
}

export function findOption(parameter, optionId) {
  return parameter.options.find((option) => option.id === optionId);
}

/** Returns whether the value of a number parameter is below that of its `notBelowParameterId`. */
export function isBelowOtherParameter(parameter, values) {
  return Boolean(parameter.notBelowParameterId) && values[parameter.id] < values[parameter.notBelowParameterId];
}

function hasValidValue(parameter, values) {
  const value = values[parameter.id];
  if (parameter.kind === "choice") {
    return findOption(parameter, value) !== undefined;
  }
  if (parameter.kind === "text") {
    return typeof value === "string" && value.trim() !== "";
  }
  const isInRange = Number.isFinite(value) && value >= parameter.min && value <= parameter.max;
  return isInRange && !isBelowOtherParameter(parameter, values);
}

/** Returns `{ parameter, value }` for each parameter that applies. `value` is null if it is absent or invalid. */
export function getParameterEntries(template, parameters) {
  const values = applyDefaultParameters(template, parameters);
  return template.parameters
    .filter((parameter) => meetsCondition(parameter, values))
    .map((parameter) => ({ parameter, value: hasValidValue(parameter, values) ? values[parameter.id] : null }));
}

/** Returns the definitions of the required parameters that have no valid value. */
export function getMissingParameters(template, parameters) {
  return getParameterEntries(template, parameters)
    .filter(({ parameter, value }) => value === null && !parameter.isOptional)
    .map(({ parameter }) => parameter);
}

function formatParameterValue(parameter, value, localizer) {
  if (parameter.kind === "choice") {
    return localizer.localizeText(findOption(parameter, value).label);
  }
  return parameter.kind === "number" ? localizer.formatMeasurement(value, parameter) : value;
}

export function describeParameters(template, parameters, localizer) {
  return getParameterEntries(template, parameters)
    .filter(({ value }) => value !== null)
    .map(({ parameter, value }) => ({
      label: localizer.localizeText(parameter.label),
      value: formatParameterValue(parameter, value, localizer),
    }));
}
