import { fullUUID } from "react-native-ble-plx";
import { createReadings } from "../createReadings";
import { createSigCharacteristic } from "../standardServices";

const ENVIRONMENTAL_SENSING = "181a";
const HEALTH_THERMOMETER = "1809";
const POLL_INTERVAL_MS = 1000;
const FAHRENHEIT_FLAG = 0x01;

// A device may notify only when its value changes, so it is read after this many polling intervals without a value.
const NOTIFICATION_WAIT_POLL_COUNT = 2;

function decodeTemperature(bytes) {
  return bytes.length === 2 && bytes.readUInt16LE(0) !== 0x8000 ? bytes.readInt16LE(0) / 100 : null;
}

function decodeHighTemperature(bytes) {
  return bytes.length === 2 && ![0x8000, 0x8001].includes(bytes.readUInt16LE(0)) ? bytes.readInt16LE(0) / 2 : null;
}

function decodeHumidity(bytes) {
  return bytes.length === 2 && bytes.readUInt16LE(0) <= 10_000 ? bytes.readUInt16LE(0) / 100 : null;
}

// The specification defines no "no reading" value; Silicon Labs firmware sends 0xFFFFFFFF.
function decodePressure(bytes) {
  return bytes.length === 4 && bytes.readUInt32LE(0) !== 0xffffffff ? bytes.readUInt32LE(0) / 10 : null;
}

/** Converts ml/s to m³/h. */
function decodeVolumeFlow(bytes) {
  return bytes.length === 2 && bytes.readUInt16LE(0) !== 0xffff ? (bytes.readUInt16LE(0) * 3600) / 1e6 : null;
}

/** Decodes a flags byte and an IEEE 11073 FLOAT, whose values 0x007FFFFE to 0x00800002 are not numbers. */
function decodeThermometer(bytes) {
  if (bytes.length < 5 || (bytes.readUInt32LE(1) >= 0x007ffffe && bytes.readUInt32LE(1) <= 0x00800002)) {
    return null;
  }
  const value = Number(`${bytes.readIntLE(1, 3)}e${bytes.readInt8(4)}`);
  return bytes[0] & FAHRENHEIT_FLAG ? ((value - 32) * 5) / 9 : value;
}

const CHANNELS = [
  { id: "temperature", measurand: "temperature", resolution: 0.01 },
  { id: "highTemperature", measurand: "temperature", resolution: 0.5 },
  { id: "thermometer", measurand: "temperature", resolution: 0.1 },
  { id: "humidity", measurand: "humidity", resolution: 0.01 },
  { id: "barometricPressure", measurand: "barometric_pressure", resolution: 0.1 },
  { id: "flow", measurand: "flow", resolution: 0.0036 },
];

const CHARACTERISTICS = [
  [ENVIRONMENTAL_SENSING, "2a6e", "temperature", decodeTemperature],
  [ENVIRONMENTAL_SENSING, "2bdf", "highTemperature", decodeHighTemperature],
  [ENVIRONMENTAL_SENSING, "2a6f", "humidity", decodeHumidity],
  [ENVIRONMENTAL_SENSING, "2a6d", "barometricPressure", decodePressure],
  [ENVIRONMENTAL_SENSING, "2b1b", "flow", decodeVolumeFlow],
  [HEALTH_THERMOMETER, "2a1c", "thermometer", decodeThermometer],
  [HEALTH_THERMOMETER, "2a1e", "thermometer", decodeThermometer],
].map(([serviceId, id, channelId, decodeValue]) => ({
  ...createSigCharacteristic(serviceId, id),
  channelId,
  decodeValue,
}));

function identifyDevice({ name, serviceUuids }) {
  if (serviceUuids.includes(fullUUID(ENVIRONMENTAL_SENSING))) {
    return { name: name || "Sensor", kind: "environmentalSensor" };
  }
  if (serviceUuids.includes(fullUUID(HEALTH_THERMOMETER))) {
    return { name: name || "Thermometer", kind: "thermometer" };
  }
  return null;
}

function decodeReadings(characteristicUuid, bytes) {
  const characteristic = CHARACTERISTICS.find(({ uuid }) => uuid === characteristicUuid);
  return characteristic ? createReadings({ [characteristic.channelId]: characteristic.decodeValue(bytes) }) : [];
}

/** Returns the channels of `characteristics`. Several temperature channels are numbered, so the user can pick one. */
function listChannels(characteristics) {
  const channels = CHANNELS.filter(({ id }) => characteristics.some(({ channelId }) => channelId === id));
  const probes = channels.filter(({ measurand }) => measurand === "temperature");
  return channels.map((channel) =>
    probes.length > 1 && probes.includes(channel) ? { ...channel, probeNumber: probes.indexOf(channel) + 1 } : channel,
  );
}

function watchCharacteristic(client, characteristic, onReadings) {
  const { canRead, canNotify } = client.getProperties(characteristic);
  const handleValue = (bytes) => onReadings(decodeReadings(characteristic.uuid, bytes));
  let pollCountSinceValue = 0;

  if (canNotify) {
    client.monitor(characteristic, (bytes) => {
      pollCountSinceValue = 0;
      handleValue(bytes);
    });
  }
  if (canRead) {
    client.poll(async () => {
      pollCountSinceValue++;
      if (!canNotify || pollCountSinceValue >= NOTIFICATION_WAIT_POLL_COUNT) {
        pollCountSinceValue = 0;
        handleValue(await client.read(characteristic));
      }
    }, POLL_INTERVAL_MS);
  }
}

async function startReadings(client, { onReadings }) {
  const characteristics = CHARACTERISTICS.filter((characteristic) => client.getProperties(characteristic));
  characteristics.forEach((characteristic) => watchCharacteristic(client, characteristic, onReadings));
  return { channels: listChannels(characteristics), updateIntervalMs: POLL_INTERVAL_MS };
}

/** The Bluetooth SIG services Environmental Sensing and Health Thermometer. */
export const standardGatt = { id: "standardGatt", identifyDevice, decodeReadings, startReadings };
