import { Buffer } from "buffer";
import { createReadings } from "../createReadings";

const DEVICE_NAME = "TESS 5600";

const createUuid = (shortId) => `f000${shortId}-0451-4000-b000-000000000000`;
const DATA = { serviceUuid: createUuid("ab30"), uuid: createUuid("ab31") };
const DATA_RATE = { serviceUuid: createUuid("ab30"), uuid: createUuid("ab32") };
const BATTERY = { serviceUuid: createUuid("180f"), uuid: createUuid("2a19") };

const FRAME_BYTE_COUNT = 14;
const TEMPERATURE_FAULT = 0x7fff;
const PRESSURE_FAULT = 0x7fffffff;

const CHANNELS = [
  // Frames count in 0.1 Pa, but the range is about 20 bar. 1000 Pa is a precaution and not a figure of the maker.
  { id: "pressure", measurand: "pressure", resolution: 1000 },
  { id: "temperature", measurand: "temperature", resolution: 0.01 },
];

function identifyDevice({ name }) {
  return name.startsWith(DEVICE_NAME) ? { name, kind: "pressureTransducer" } : null;
}

function decodeReadings(characteristicUuid, bytes) {
  // A frame of only 0xFF precedes the first measurement.
  if (characteristicUuid !== DATA.uuid || bytes.length !== FRAME_BYTE_COUNT || bytes.every((byte) => byte === 0xff)) {
    return [];
  }
  const rawTemperature = bytes.readInt16LE(0);
  const rawPressure = bytes.readInt32LE(2);
  return createReadings({
    temperature: rawTemperature === TEMPERATURE_FAULT ? null : rawTemperature / 100,
    pressure: rawPressure === PRESSURE_FAULT ? null : rawPressure / 10,
  });
}

async function readDataRate(client) {
  const bytes = await client.read(DATA_RATE);
  return { currentMs: bytes.readUInt32LE(0), minMs: bytes.readUInt32LE(4), maxMs: bytes.readUInt32LE(8) };
}

async function requestInterval(client, intervalMs) {
  const { currentMs, minMs, maxMs } = await readDataRate(client);
  const allowedMs = Math.min(Math.max(intervalMs, minMs), maxMs);
  if (allowedMs === currentMs) {
    return currentMs;
  }
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(allowedMs, 0);
  await client.write(DATA_RATE, bytes);
  return (await readDataRate(client)).currentMs;
}

async function startReadings(client, { onReadings }) {
  client.monitor(DATA, (bytes) => onReadings(decodeReadings(DATA.uuid, bytes)));
  return { channels: CHANNELS, updateIntervalMs: (await readDataRate(client)).currentMs };
}

/** TE Connectivity M5600 and U5600 pressure transducers. */
export const teM5600 = {
  id: "teM5600",
  batteryCharacteristic: BATTERY,
  identifyDevice,
  decodeReadings,
  startReadings,
  requestInterval,
};
