import { fullUUID } from "react-native-ble-plx";

const BATTERY_POLL_INTERVAL_MS = 60_000;

/** Addresses a characteristic by the 16-bit ids, in hex, of the Bluetooth SIG base UUID. */
export function createSigCharacteristic(serviceId, characteristicId) {
  return { serviceUuid: fullUUID(serviceId), uuid: fullUUID(characteristicId) };
}

const BATTERY_LEVEL = createSigCharacteristic("180f", "2a19");
const MODEL_NUMBER = createSigCharacteristic("180a", "2a24");
const SERIAL_NUMBER = createSigCharacteristic("180a", "2a25");

/** Returns null for a missing or failing characteristic, because a device can measure without these. */
async function readOptional(client, characteristic, decodeBytes) {
  if (!client.getProperties(characteristic)?.canRead) {
    return null;
  }
  return client.read(characteristic).then(decodeBytes, () => null);
}

function decodeText(bytes) {
  return bytes.toString("utf8").split("\0")[0].trim() || null;
}

export async function readDeviceInformation(client) {
  return {
    model: await readOptional(client, MODEL_NUMBER, decodeText),
    serialNumber: await readOptional(client, SERIAL_NUMBER, decodeText),
  };
}

/** Returns the level in percent, or null for "no reading". */
export function decodeBattery(bytes) {
  return bytes.length > 0 && bytes[0] <= 100 ? bytes[0] : null;
}

export async function watchBattery(client, onBattery, characteristic = BATTERY_LEVEL) {
  const properties = client.getProperties(characteristic);
  const readBattery = async () => onBattery(await readOptional(client, characteristic, decodeBattery));
  await readBattery();
  if (properties?.canNotify) {
    client.monitor(characteristic, (bytes) => onBattery(decodeBattery(bytes)));
  } else if (properties) {
    client.poll(readBattery, BATTERY_POLL_INTERVAL_MS);
  }
}
