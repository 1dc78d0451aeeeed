import { evaluateAttempt } from "../../src/procedures/evaluateAttempt";
import { getManualReadings } from "../../src/procedures/manualReadings";
import { resolveProcedure } from "../../src/procedures/resolveProcedure";
import { getTemplate } from "../../src/procedures/templates";

/** Valid values for the parameters that have no default. */
export const REQUIRED_PARAMETERS = {
  "hot-sentinel": { premises: "general" },
  "water-air-pressure": { pipeVolume: 50, pipeSize: "upToDn50" },
  "water-pressure": { temperatureDifference: "upTo10", allowedDrop: 0.1 },
  "tap-flow": { outlet: "basin" },
  "gas-load": { pipeSection: "Meter to boiler" },
  "gas-tightness": { pipeSection: "Meter to boiler", pipeVolume: "under100" },
  "gas-serviceability": { pipeSection: "Meter to boiler" },
  "gas-flow-pressure": { pipeSection: "Meter to boiler" },
  "heating-pressure": { workingPressure: 1.5, testMinutes: 10, allowedDrop: 0.1 },
  "underfloor-leak": { testMinutes: 10, allowedDrop: 0.2 },
  "expansion-vessel": { height: 12 },
  "balancing-flow": { designFlow: 200, tolerance: 10 },
  "flue-gas-loss": { fuel: "mainsGas", ratedOutput: "upTo25" },
  "annular-gap": { terminal: "open" },
  "air-flow": { designFlow: 40, scope: "room" },
  "filter-pressure-drop": { finalPressureDrop: 150 },
};

export function createProcedure(templateId, { parameters, targetMin, targetMax } = {}) {
  return resolveProcedure({
    template: getTemplate(templateId),
    parameters: { ...REQUIRED_PARAMETERS[templateId], ...parameters },
    targetMin,
    targetMax,
  });
}

/** Returns one sample a second from `startSec` to `endSec` inclusive. */
export function createSamples(startSec, endSec, getValue) {
  return Array.from({ length: endSec - startSec + 1 }, (_, index) => ({
    offsetMs: (startSec + index) * 1000,
    value: getValue(startSec + index),
  }));
}

function createManualSamples(procedure, step, channel, [start, end]) {
  const valuesByRole = { start, min: Math.min(start, end), max: Math.max(start, end), mean: (start + end) / 2 };
  return getManualReadings(procedure, step.id)
    .filter((reading) => reading.channel.id === channel.id)
    .map(({ role, offsetMs }) => ({ offsetMs, value: valuesByRole[role] ?? end }));
}

function createStepSamples({ procedure, step, channel, source, value }) {
  const [start, end] = Array.isArray(value) ? value : [value, value];
  if (step.kind !== "timed_log") {
    return [{ offsetMs: 0, value: start }];
  }
  if (source === "manual") {
    return createManualSamples(procedure, step, channel, [start, end]);
  }
  return createSamples(0, step.durationSec, (offsetSec) => (offsetSec < step.durationSec / 2 ? start : end));
}

/**
 * Evaluates an attempt in which every step is complete and every checkbox has its expected answer.
 * - `values` maps a step id or channel id to a constant, or to `[start, end]` for a value that changes halfway.
 * - `recordingOverrides` maps a step id to properties that replace those of its recordings.
 */
export function evaluateTemplate(templateId, options) {
  const { values = {}, source = "sensor", stepAnswers, recordingOverrides = {} } = options;
  const procedure = createProcedure(templateId, options);
  const expectedAnswers = procedure.steps
    .filter((step) => step.kind === "checkbox")
    .map((step) => [step.id, step.expectedAnswer ?? true]);
  const recordings = procedure.steps.flatMap((step) =>
    step.channels.map((channel) => ({
      stepId: step.id,
      channelId: channel.id,
      source,
      isPartial: false,
      gaps: [],
      samples: createStepSamples({ procedure, step, channel, source, value: values[step.id] ?? values[channel.id] }),
      ...recordingOverrides[step.id],
    })),
  );
  return evaluateAttempt({
    procedure,
    stepAnswers: { ...Object.fromEntries(expectedAnswers), ...stepAnswers },
    recordings,
  });
}
