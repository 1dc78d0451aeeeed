/** The size of each unit in its measurand's base unit (°C, Pa, m³/h, % or ppm). */
const UNIT_FACTORS = {
  "°C": 1,
  Pa: 1,
  hPa: 100,
  bar: 100_000,
  "m³/h": 1,
  "l/min": 0.06,
  "l/h": 0.001,
  "%": 1,
  ppm: 1,
};

export const UNITS = Object.keys(UNIT_FACTORS);

export function convertFromBaseUnit(baseValue, unit) {
  const factor = UNIT_FACTORS[unit];
  if (!factor) {
    throw new Error(`Unknown unit: ${unit}`);
  }
  return baseValue / factor;
}
