import { createReadings } from "../createReadings";

const COMPANY_ID_HEX = "9904";
const DATA_FORMAT = 5;
const FRAME_BYTE_COUNT = 18;

const DATA = { serviceUuid: "6e400001-b5a3-f393-e0a9-e50e24dcca9e", uuid: "6e400003-b5a3-f393-e0a9-e50e24dcca9e" };

const STANDARD_INTERVAL_MS = 2600;
const LONG_LIFE_INTERVAL_MS = 9000;
const INTERVAL_TOLERANCE_MS = 1500;

// The tag reports only a voltage. The level is a linear estimate, in steps that hide the fluctuation under load.
const EMPTY_BATTERY_MV = 2500;
const FULL_BATTERY_MV = 3000;
const BATTERY_STEP_PERCENT = 5;

const CHANNELS = [
  { id: "humidity", measurand: "humidity", resolution: 0.0025 },
  { id: "temperature", measurand: "temperature", resolution: 0.005 },
  { id: "barometricPressure", measurand: "barometric_pressure", resolution: 1 },
];

function decodeField(rawValue, noReadingValue, convertValue) {
  return rawValue === noReadingValue ? null : convertValue(rawValue);
}

/** Decodes data format 5, without the company id. Returns null for any other bytes. */
export function decodeFrame(bytes) {
  if (bytes.length < FRAME_BYTE_COUNT || bytes[0] !== DATA_FORMAT) {
    return null;
  }
  return {
    values: {
      temperature: decodeField(bytes.readInt16BE(1), -0x8000, (raw) => raw / 200),
      humidity: decodeField(bytes.readUInt16BE(3), 0xffff, (raw) => raw / 400),
      barometricPressure: decodeField(bytes.readUInt16BE(5), 0xffff, (raw) => raw + 50_000),
    },
    batteryMv: decodeField(bytes.readUInt16BE(13) >> 5, 2047, (raw) => raw + 1600),
    sequenceNumber: decodeField(bytes.readUInt16BE(16), 0xffff, (raw) => raw),
  };
}

function estimateBattery({ batteryMv }) {
  if (batteryMv === null) {
    return null;
  }
  const percent = (100 * (batteryMv - EMPTY_BATTERY_MV)) / (FULL_BATTERY_MV - EMPTY_BATTERY_MV);
  return Math.min(Math.max(Math.round(percent / BATTERY_STEP_PERCENT) * BATTERY_STEP_PERCENT, 0), 100);
}

function identifyDevice({ name, manufacturerData }) {
  const frame = manufacturerData.toString("hex", 0, 2) === COMPANY_ID_HEX && decodeFrame(manufacturerData.slice(2));
  return frame ? { name: name || "RuuviTag", kind: "climateSensor", battery: estimateBattery(frame) } : null;
}

function decodeReadings(characteristicUuid, bytes) {
  const frame = characteristicUuid === DATA.uuid && decodeFrame(bytes);
  return frame ? createReadings(frame.values) : [];
}

/** Two consecutive intervals are required, because a single one can be shortened by a delayed notification. */
function hasStandardInterval([firstTimeMs, secondTimeMs, thirdTimeMs]) {
  const intervalsMs = [secondTimeMs - firstTimeMs, thirdTimeMs - secondTimeMs];
  return intervalsMs.every((intervalMs) => Math.abs(intervalMs - STANDARD_INTERVAL_MS) <= INTERVAL_TOLERANCE_MS);
}

async function startReadings(client, { previousIntervalMs, onReadings, onBattery, onInterval }) {
  let lastSequenceNumber = null;
  let frameTimesMs = [];

  client.monitor(DATA, (bytes) => {
    const frame = decodeFrame(bytes);
    if (!frame || (frame.sequenceNumber !== null && frame.sequenceNumber === lastSequenceNumber)) {
      return;
    }
    lastSequenceNumber = frame.sequenceNumber;
    frameTimesMs = [...frameTimesMs.slice(-2), performance.now()];
    if (frameTimesMs.length === 3 && hasStandardInterval(frameTimesMs)) {
      onInterval(STANDARD_INTERVAL_MS);
    }
    onBattery(estimateBattery(frame));
    onReadings(decodeReadings(DATA.uuid, bytes));
  });

  // The tag does not state its interval. Assuming the shorter one would time out on long-life firmware.
  return { channels: CHANNELS, updateIntervalMs: previousIntervalMs ?? LONG_LIFE_INTERVAL_MS };
}

/** RuuviTag, connected through the Nordic UART service. */
export const ruuviTag = { id: "ruuviTag", identifyDevice, decodeReadings, startReadings };
