import { Buffer } from "buffer";
import { createReadings } from "../createReadings";

const COMPANY_ID_HEX = "7603";
const NAME_PATTERN = /^(\d{8})\s*(\D.*)$/;
const PRODUCT_PATTERN = /ThermaQ|BlueTherm|Thermapen/i;

const UUID_PREFIX = "45544942-4c55-4554-4845-524db87ad7";
const createCharacteristic = (lastByte) => ({ serviceUuid: `${UUID_PREFIX}00`, uuid: `${UUID_PREFIX}${lastByte}` });

const PROBES = [
  { ...createCharacteristic("01"), channelId: "probe1", probeNumber: 1 },
  { ...createCharacteristic("03"), channelId: "probe2", probeNumber: 2 },
];
const COMMAND = createCharacteristic("05");
const SETTINGS = createCharacteristic("09");

const MEASURE_COMMAND = Buffer.from([0x10, 0x00]);
const SHUTDOWN_NOTIFICATION = Buffer.from([0x02, 0x00]);

// The shortest interval that the instrument's own settings offer.
const UPDATE_INTERVAL_MS = 1000;

function identifyDevice({ name, manufacturerData }) {
  const [, serialNumber = null, productName = ""] = NAME_PATTERN.exec(name) ?? [];
  const isMatch = manufacturerData.toString("hex", 0, 2) === COMPANY_ID_HEX || PRODUCT_PATTERN.test(productName);
  return isMatch ? { name: productName || name || "BlueTherm", kind: "thermometer", serialNumber } : null;
}

function decodeReadings(characteristicUuid, bytes) {
  const probe = PROBES.find(({ uuid }) => uuid === characteristicUuid);
  // The fault code 0xFFFFFFFF is a NaN, which createReadings omits.
  return probe && bytes.length === 4 ? createReadings({ [probe.channelId]: bytes.readFloatLE(0) }) : [];
}

async function isProbeEnabled(client, probe) {
  return client.getProperties(probe) !== null && (await client.read(probe)).length > 0;
}

async function startReadings(client, { onReadings }) {
  const channels = [];
  for (const probe of PROBES) {
    if (await isProbeEnabled(client, probe)) {
      client.monitor(probe, (bytes) => onReadings(decodeReadings(probe.uuid, bytes)));
      channels.push({ id: probe.channelId, measurand: "temperature", resolution: 0.1, probeNumber: probe.probeNumber });
    }
  }
  client.monitor(COMMAND, (bytes) => bytes.equals(SHUTDOWN_NOTIFICATION) && client.reportDisconnect());

  // The settings are in flash memory and are never written. With any other interval, each measurement is requested.
  const configuredIntervalMs = (await client.read(SETTINGS)).readUInt16LE(1) * 1000;
  if (configuredIntervalMs !== UPDATE_INTERVAL_MS) {
    client.poll(() => client.writeWithoutResponse(COMMAND, MEASURE_COMMAND), UPDATE_INTERVAL_MS);
  }
  return { channels, updateIntervalMs: UPDATE_INTERVAL_MS };
}

/** ETI BlueTherm LE: ThermaQ Blue, BlueTherm One and Thermapen Blue. */
export const etiBlueTherm = { id: "etiBlueTherm", identifyDevice, decodeReadings, startReadings };
