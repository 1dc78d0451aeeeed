import { roundToPrecision } from "../domain/decimals";
import { MAX_SAMPLE_COUNT } from "./stepFlow";

const AIR_OXYGEN_PERCENT = 21;
const MAX_FLUE_GAS_OXYGEN_PERCENT = 18;
const MIN_FRESH_AIR_OXYGEN_PERCENT = 20;

function isFlueGas(oxygenPercent) {
  return roundToPrecision(oxygenPercent, 1) <= MAX_FLUE_GAS_OXYGEN_PERCENT;
}

function calculateFlueGasLoss(inputs) {
  const { flueTemperature, airTemperature, oxygenPercent, coefficientA, coefficientB, uncertaintyPercent } = inputs;
  const temperatureRise = flueTemperature - airTemperature;
  if (!isFlueGas(oxygenPercent) || roundToPrecision(temperatureRise, 1) <= 0) {
    return null;
  }
  const lossPercent = temperatureRise * (coefficientA / (AIR_OXYGEN_PERCENT - oxygenPercent) + coefficientB);
  return Math.max(0, roundToPrecision(lossPercent, 1) - uncertaintyPercent);
}

function calculateUndilutedCarbonMonoxide({ carbonMonoxidePpm, oxygenPercent }) {
  if (!isFlueGas(oxygenPercent)) {
    return null;
  }
  return (carbonMonoxidePpm * AIR_OXYGEN_PERCENT) / (AIR_OXYGEN_PERCENT - oxygenPercent);
}

/** A `baselinePercent` taken in flue gas would hide any fall. */
function calculateOxygenFall({ baselinePercent, oxygenPercent }) {
  return roundToPrecision(baselinePercent, 1) >= MIN_FRESH_AIR_OXYGEN_PERCENT ? baselinePercent - oxygenPercent : null;
}

/** Swapped hoses or a stopped fan give a `pressureDrop` of zero or less, which would pass any maximum. */
function validatePressureDrop({ pressureDrop }) {
  return roundToPrecision(pressureDrop, 1) > 0 ? pressureDrop : null;
}

function calculateDifference({ minuend, subtrahend }) {
  return minuend - subtrahend;
}

function calculateProduct({ value, factor }) {
  return value * factor;
}

function calculateLowerBound({ designValue, tolerancePercent }) {
  return designValue * (1 - tolerancePercent / 100);
}

function calculateUpperBound({ designValue, tolerancePercent }) {
  return designValue * (1 + tolerancePercent / 100);
}

function calculatePreChargeBar({ heightMetres }) {
  return heightMetres / 10 + 0.2;
}

function calculateAirStabilisationSec({ volumeLitres }) {
  if (volumeLitres < 100) {
    return 10 * 60;
  }
  return volumeLitres < 200 ? 30 * 60 : 60 * 60;
}

function calculateAirTestSec({ volumeLitres }) {
  return (120 + 20 * Math.floor(volumeLitres / 100)) * 60;
}

/** Returns the shortest interval of whole seconds with which `durationSec` stays within the sample limit. */
function calculateSampleIntervalMs({ durationSec }) {
  return (Math.floor(durationSec / (MAX_SAMPLE_COUNT - 1)) + 1) * 1000;
}

const FORMULAS = {
  calculateAirStabilisationSec,
  calculateAirTestSec,
  calculateDifference,
  calculateFlueGasLoss,
  calculateLowerBound,
  calculateOxygenFall,
  calculatePreChargeBar,
  calculateProduct,
  calculateSampleIntervalMs,
  calculateUndilutedCarbonMonoxide,
  calculateUpperBound,
  validatePressureDrop,
};

export const FORMULA_NAMES = Object.keys(FORMULAS);

/** Returns null if an input is missing, the inputs are outside the formula's domain, or the result is not finite. */
export function applyFormula(formulaName, inputs) {
  const formula = FORMULAS[formulaName];
  if (!formula) {
    throw new Error(`Unknown formulaName: ${formulaName}`);
  }
  const result = Object.values(inputs).every(Number.isFinite) ? formula(inputs) : null;
  return Number.isFinite(result) ? result : null;
}
