import { BleErrorCode } from "react-native-ble-plx";
import { SensorError } from "../domain/SensorError";

const ERROR_REASONS = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "unauthorized",
  [BleErrorCode.BluetoothPoweredOff]: "off",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
  [BleErrorCode.ServiceNotFound]: "incompatible",
  [BleErrorCode.CharacteristicNotFound]: "incompatible",
};

export function convertBleError(error) {
  if (error instanceof SensorError) {
    return error;
  }
  return new SensorError(`Bluetooth operation failed with errorCode ${error.errorCode}: ${error.message}`, {
    reason: ERROR_REASONS[error.errorCode] ?? "failed",
    cause: error,
  });
}
