import { getNamedValues, resolveNumber } from "./namedValues";
import { applyDefaultParameters, getMissingParameters, meetsCondition } from "./parameters";
import { resolveCriteria } from "./resolveCriteria";
import { getChannel } from "./templates";

const DEFAULT_SAMPLE_INTERVAL_MS = 1000;

function resolveInteger(field, namedValues) {
  const value = resolveNumber(field, namedValues);
  return value === null ? null : Math.round(value);
}

function resolveStep({ template, step, previousStep, namedValues }) {
  const { channelIds = [], zeroChannelId, sampleIntervalMs = DEFAULT_SAMPLE_INTERVAL_MS } = step;
  return {
    ...step,
    channels: channelIds.map((channelId) => getChannel(template, channelId)),
    zeroChannel: zeroChannelId ? getChannel(template, zeroChannelId) : null,
    durationSec: resolveInteger(step.durationSec, namedValues),
    sampleIntervalMs: step.kind === "timed_log" ? resolveInteger(sampleIntervalMs, namedValues) : null,
    isStabilisation: Boolean(step.isStabilisation),
    autoStart: Boolean(step.autoStart && previousStep?.isStabilisation),
    isMakeSafe: Boolean(step.isMakeSafe),
  };
}

/** @returns {import("./types").Procedure} */
export function resolveProcedure({ template, parameters = {}, targetMin = null, targetMax = null }) {
  const namedValues = getNamedValues(template, parameters);
  const parameterValues = applyDefaultParameters(template, parameters);
  const applicableSteps = template.steps.filter((step) => meetsCondition(step, parameterValues));
  const steps = applicableSteps.map((step, index) =>
    resolveStep({ template, step, previousStep: applicableSteps[index - 1], namedValues }),
  );
  return {
    template,
    steps,
    mainStepId: template.mainStepId,
    criteria: resolveCriteria({ template, steps, namedValues, targetMin, targetMax }),
    hasMissingParameters: getMissingParameters(template, parameters).length > 0,
  };
}

export function getStep(procedure, stepId) {
  const step = procedure.steps.find(({ id }) => id === stepId);
  if (!step) {
    throw new Error(`Template ${procedure.template.id} has no stepId ${stepId}`);
  }
  return step;
}
