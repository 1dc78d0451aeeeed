const TEMPERATURE_TARGET = { templateId: "general-temperature", targetMin: 55, targetMax: 60 };

export const POINT_FIELDS = [
  TEMPERATURE_TARGET,
  { templateId: "gas-tightness", parameters: { pipeSection: "Riser", pipeVolume: "under100" } },
  { templateId: "underfloor-leak", parameters: { testMinutes: 1, allowedDrop: 0.1 } },
  { ...TEMPERATURE_TARGET, parameters: { method: "timed", durationSec: 20 } },
  { templateId: "hot-tap" },
];

const TEMPERATURES = { measurand: "temperature", unitFactor: 1, passingValue: 58, failingValue: 41.5 };

/** By template id, a constant value that passes and one that fails, in the channel's unit. */
export const PROCEDURE_CASES = {
  "general-temperature": { ...TEMPERATURES, canPassWhenPartial: true },
  "hot-tap": TEMPERATURES,
  "underfloor-leak": { measurand: "pressure", unitFactor: 100_000, passingValue: 5, failingValue: 3 },
  // Logging its 20 minutes from a sensor would take most of the test's time.
  "gas-tightness": { measurand: "pressure", unitFactor: 100, passingValue: 155, failingValue: 140, isManualOnly: true },
};
