import { roundToPrecision } from "./decimals";
import { convertFromBaseUnit } from "./units";

/** What a sensor channel measures. `min` and `max` are the plausible range in `baseUnit`. */
const MEASURANDS = {
  temperature: { quantity: "temperature", baseUnit: "°C", min: -50, max: 1200 },
  flow: { quantity: "flow", baseUnit: "m³/h", min: 0, max: 100_000 },
  leak_rate: { quantity: "flow", baseUnit: "m³/h", min: 0, max: 100_000 },
  pressure: { quantity: "pressure", baseUnit: "Pa", min: -100_000, max: 10_000_000 },
  barometric_pressure: { quantity: "pressure", baseUnit: "Pa", min: 30_000, max: 120_000 },
  differential_pressure: { quantity: "differential_pressure", baseUnit: "Pa", min: -1_000_000, max: 1_000_000 },
  humidity: { quantity: "humidity", baseUnit: "%", min: 0, max: 100 },
  flue_temperature: { quantity: "flue_gas", baseUnit: "°C", min: -50, max: 1200 },
  air_temperature: { quantity: "flue_gas", baseUnit: "°C", min: -50, max: 1200 },
  carbon_monoxide: { quantity: "flue_gas", baseUnit: "ppm", min: 0, max: 100_000 },
  undiluted_carbon_monoxide: { quantity: "flue_gas", baseUnit: "ppm", min: 0, max: 100_000 },
  oxygen: { quantity: "flue_gas", baseUnit: "%", min: 0, max: 25 },
  carbon_dioxide: { quantity: "flue_gas", baseUnit: "%", min: 0, max: 25 },
};

const RANGE_DECIMAL_COUNT = 2;

export const MEASURAND_IDS = Object.keys(MEASURANDS);

export function getMeasurand(measurandId) {
  const measurand = MEASURANDS[measurandId];
  if (!measurand) {
    throw new Error(`Unknown measurandId: ${measurandId}`);
  }
  return measurand;
}

/** Returns the inclusive plausible range `{ min, max }` of a measurand, expressed in `unit`. */
export function getPlausibleRange(measurandId, unit) {
  const { min, max } = getMeasurand(measurandId);
  return {
    min: roundToPrecision(convertFromBaseUnit(min, unit), RANGE_DECIMAL_COUNT),
    max: roundToPrecision(convertFromBaseUnit(max, unit), RANGE_DECIMAL_COUNT),
  };
}
