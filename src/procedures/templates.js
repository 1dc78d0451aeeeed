import { getLimitFields } from "./criterionFields";

/** The bundled templates, in the order in which the picker lists them. */
export const TEMPLATES = [
  require("./templates/general-temperature.json"),
  require("./templates/general-flow.json"),
  require("./templates/general-pressure.json"),
  require("./templates/general-differential-pressure.json"),
  require("./templates/general-flue-gas.json"),
  require("./templates/general-humidity.json"),
  require("./templates/hot-tap.json"),
  require("./templates/cold-tap.json"),
  require("./templates/hot-sentinel.json"),
  require("./templates/cold-sentinel.json"),
  require("./templates/heater-circulation.json"),
  require("./templates/water-air-pressure.json"),
  require("./templates/water-pressure.json"),
  require("./templates/tap-flow.json"),
  require("./templates/gas-load.json"),
  require("./templates/gas-tightness.json"),
  require("./templates/gas-serviceability.json"),
  require("./templates/gas-flow-pressure.json"),
  require("./templates/heating-pressure.json"),
  require("./templates/underfloor-leak.json"),
  require("./templates/expansion-vessel.json"),
  require("./templates/balancing-flow.json"),
  require("./templates/flow-return-temperature.json"),
  require("./templates/flue-gas-loss.json"),
  require("./templates/carbon-monoxide.json"),
  require("./templates/draught.json"),
  require("./templates/four-pascal.json"),
  require("./templates/annular-gap.json"),
  require("./templates/air-flow.json"),
  require("./templates/filter-pressure-drop.json"),
  require("./templates/room-humidity.json"),
];

export function getTemplate(templateId) {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  if (!template) {
    throw new Error(`Unknown templateId: ${templateId}`);
  }
  return template;
}

export function getGeneralTemplate(quantityId) {
  const template = TEMPLATES.find(({ trade, quantity }) => trade === "general" && quantity === quantityId);
  if (!template) {
    throw new Error(`No general template for quantityId: ${quantityId}`);
  }
  return template;
}

/** A template with limits of its own ignores the point's target. */
export function hasOwnLimits(template) {
  return template.criteria.some((criterion) => getLimitFields(criterion).length > 0);
}

export function getChannel(template, channelId) {
  return template.channels.find(({ id }) => id === channelId);
}

/** Returns the channel to which the point's unit and target refer. */
export function getMainChannel(template) {
  const mainStep = template.steps.find(({ id }) => id === template.mainStepId);
  return getChannel(template, mainStep.channelIds[0]);
}
