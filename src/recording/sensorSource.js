import { convertFromBaseUnit } from "../domain/units";

/** Returns the `source` and `device` fields of a recording from one channel of a connected device. */
export function getSensorSource({ id, name, model, serialNumber, calibrationDate, isSimulated }, deviceChannel) {
  return {
    source: isSimulated ? "simulated" : "sensor",
    device: { id, name, model, serialNumber, calibrationDate, channel: deviceChannel },
  };
}

/** Converts a reading from its base unit to the unit of `channel`, in which `zeroOffset` is also expressed. */
export function convertReading(baseValue, channel, zeroOffset = 0) {
  return convertFromBaseUnit(baseValue, channel.unit) - zeroOffset;
}
