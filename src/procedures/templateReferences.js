import { getConstantFields, getLimitFields, getSources } from "./criterionFields";

function isValueName(field) {
  return typeof field === "string";
}

function findById(items, id) {
  return items.find((item) => item.id === id);
}

/** Returns the names that a parameter can set. */
function getValueNames(parameter) {
  if (parameter.kind === "choice") {
    return parameter.options.flatMap((option) => Object.keys(option.values ?? {}));
  }
  return parameter.kind === "number" && !parameter.isOptional ? [parameter.id] : [];
}

function findValueErrors({ parameters, derivedValues = [], steps, criteria }) {
  const valueNames = [...parameters.flatMap(getValueNames), ...derivedValues.map(({ id }) => id)];
  const fields = [
    ...derivedValues.flatMap(({ inputs }) => Object.values(inputs)),
    ...steps.flatMap((step) => [step.durationSec, step.sampleIntervalMs]),
    ...criteria.flatMap((criterion) => [...getLimitFields(criterion), ...Object.values(getConstantFields(criterion))]),
    ...parameters.map((parameter) => parameter.notBelowParameterId),
  ];
  return fields
    .filter((field) => isValueName(field) && !valueNames.includes(field))
    .map((field) => `Unknown value name: ${field}`);
}

function findOptionErrors({ parameters, steps }) {
  const conditions = [...parameters, ...steps].flatMap(({ when = {} }) => Object.entries(when));
  const defaults = parameters
    .filter((parameter) => parameter.kind === "choice" && parameter.default)
    .map((parameter) => [parameter.id, parameter.default]);
  return [...conditions, ...defaults]
    .filter(([parameterId, optionId]) => !findById(findById(parameters, parameterId)?.options ?? [], optionId))
    .map(([parameterId, optionId]) => `Parameter ${parameterId} has no option ${optionId}`);
}

function findChannelErrors({ channels, steps }) {
  return steps
    .flatMap(({ channelIds = [], zeroChannelId }) => [...channelIds, zeroChannelId])
    .filter((channelId) => channelId && !findById(channels, channelId))
    .map((channelId) => `Unknown channelId: ${channelId}`);
}

function findSourceErrors({ steps, criteria }) {
  return criteria.flatMap(getSources).flatMap(({ stepId, channelId, statistic, offsetSec }) => {
    if (!findById(steps, stepId)?.channelIds?.includes(channelId)) {
      return [`Step ${stepId} does not record channel ${channelId}`];
    }
    return statistic === "valueAtOffset" && !offsetSec ? [`valueAtOffset of step ${stepId} has no offsetSec`] : [];
  });
}

function findLimitTextErrors({ criteria }) {
  return criteria
    .filter((criterion) => !criterion.limitText)
    .flatMap((criterion) => getLimitFields(criterion).filter(isValueName))
    .map((field) => `The criterion with limit ${field} has no limitText`);
}

function findMainStepErrors({ steps, mainStepId }) {
  return findById(steps, mainStepId)?.channelIds ? [] : [`mainStepId is not a value step: ${mainStepId}`];
}

/** Returns a message for each id or name in a structurally valid template that refers to nothing. */
export function findReferenceErrors(template) {
  return [
    ...findValueErrors(template),
    ...findOptionErrors(template),
    ...findChannelErrors(template),
    ...findSourceErrors(template),
    ...findLimitTextErrors(template),
    ...findMainStepErrors(template),
  ];
}
