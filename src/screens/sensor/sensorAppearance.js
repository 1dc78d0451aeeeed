import { getMeasurand } from "../../domain/measurands";
import { getQuantity } from "../../domain/quantities";
import { QUANTITY_STYLES } from "../../theme/tokens";

/** The icon and colour of each advertised `kind`. */
export const DEVICE_KIND_STYLES = {
  thermometer: QUANTITY_STYLES.temperature,
  pressureTransducer: QUANTITY_STYLES.pressure,
  climateSensor: QUANTITY_STYLES.humidity,
  flueGasAnalyser: QUANTITY_STYLES.flue_gas,
  environmentalSensor: { ...QUANTITY_STYLES.flow, icon: "radio" },
  multimeter: { ...QUANTITY_STYLES.differential_pressure, icon: "pulse" },
};

const MEASURAND_FORMATS = {
  leak_rate: { unit: "l/h", decimalCount: 1 },
  barometric_pressure: { unit: "hPa", decimalCount: 1 },
  flue_temperature: { unit: "°C", decimalCount: 1 },
  air_temperature: { unit: "°C", decimalCount: 1 },
  oxygen: { unit: "%", decimalCount: 1 },
  carbon_dioxide: { unit: "%", decimalCount: 1 },
};

/** Returns the `{ unit, decimalCount }` of a live value outside a procedure. */
export function getLiveValueFormat(measurandId) {
  return MEASURAND_FORMATS[measurandId] ?? getQuantity(getMeasurand(measurandId).quantity);
}

export function getDeviceColor(device) {
  return QUANTITY_STYLES[getMeasurand(device.channels[0].measurand).quantity].color;
}
