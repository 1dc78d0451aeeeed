function isSource(input) {
  return typeof input === "object";
}

/** Returns the statistics that a template's criterion reads, each with the name of its formula input. */
export function getSources({ formula, inputs, stepId, channelId, statistic, offsetSec }) {
  if (!formula) {
    return [{ name: "value", stepId, channelId, statistic, offsetSec }];
  }
  return Object.entries(inputs)
    .filter(([, input]) => isSource(input))
    .map(([name, source]) => ({ name, ...source }));
}

/** Returns the formula inputs that are numbers or value names. */
export function getConstantFields({ inputs = {} }) {
  return Object.fromEntries(Object.entries(inputs).filter(([, input]) => !isSource(input)));
}

export function getLimitFields({ min, max, exclusiveMax }) {
  return [min, max, exclusiveMax].filter((field) => field !== undefined);
}
