import { Buffer } from "buffer";
import { z } from "zod";
import { createReadings } from "../createReadings";
import { createSigCharacteristic } from "../standardServices";

const NAME_PATTERN = /^testo 300(?:\s+(.+))?$/i;

const SERVICE_ID = "2000";
const CHUNK_COUNT = createSigCharacteristic(SERVICE_ID, "3000");
const FIRST_CHUNK_ID = 0x3001;
// The chunks are the characteristics 0x3001 to 0x3019.
const MAX_CHUNK_COUNT = 25;

const POLL_INTERVAL_MS = 2000;
const NO_READING = 4294967295;

const CELSIUS_FACTORS = { UNIT_DEG_C: 1 };
const PERCENT_FACTORS = { UNIT_PERCENT: 1 };
const PPM_FACTORS = { UNIT_PPM: 1 };
const PASCAL_FACTORS = { UNIT_PA: 1, UNIT_MBAR: 100 };

// All channels are declared, because a document holds only those of the program that is open on the instrument.
const CHANNELS = [
  { id: "T_Flue", measurand: "flue_temperature", resolution: 0.1, unitFactors: CELSIUS_FACTORS },
  { id: "T_Air", measurand: "air_temperature", resolution: 0.1, unitFactors: CELSIUS_FACTORS },
  { id: "O2", measurand: "oxygen", resolution: 0.1, unitFactors: PERCENT_FACTORS },
  { id: "CO2", measurand: "carbon_dioxide", resolution: 0.1, unitFactors: PERCENT_FACTORS },
  { id: "CO_Dil", measurand: "carbon_monoxide", resolution: 1, unitFactors: PPM_FACTORS },
  { id: "CO_Norm", measurand: "undiluted_carbon_monoxide", resolution: 1, unitFactors: PPM_FACTORS },
  // 1 Pa is a precaution: the instrument's unit can change at any time, and two decimals of a mbar are 1 Pa.
  { id: "P_Draft", measurand: "differential_pressure", resolution: 1, unitFactors: PASCAL_FACTORS },
];

const documentSchema = z.object({ channels: z.array(z.unknown()), timeStamp: z.unknown().optional() });
const channelSchema = z.object({
  type: z.object({ xmlid: z.string() }),
  unit: z.object({ xmlid: z.string() }),
  values: z.array(z.object({ value: z.number().nullish() })).min(1),
});

function identifyDevice({ name }) {
  const match = NAME_PATTERN.exec(name);
  return match && { name: "testo 300", kind: "flueGasAnalyser", serialNumber: match[1] ?? null };
}

/** Returns 0 for text that is not a valid count. */
export function decodeChunkCount(bytes) {
  const chunkCount = Number.parseInt(bytes.toString("utf8"), 10);
  return chunkCount > 0 && chunkCount <= MAX_CHUNK_COUNT ? chunkCount : 0;
}

/** Returns null for a document that does not parse, or that has `errors` in place of `channels`. */
function parseDocument(bytes) {
  try {
    return documentSchema.parse(JSON.parse(bytes.toString("utf8")));
  } catch {
    return null;
  }
}

function decodeChannel(documentChannel) {
  const { data } = channelSchema.safeParse(documentChannel);
  const channel = CHANNELS.find(({ id }) => id === data?.type.xmlid);
  const factor = channel?.unitFactors[data.unit.xmlid];
  const value = data?.values.at(-1).value ?? NO_READING;
  return factor && value !== NO_READING ? createReadings({ [channel.id]: value * factor }) : [];
}

/** `bytes` is the whole document, joined from its chunks. */
function decodeReadings(characteristicUuid, bytes) {
  return parseDocument(bytes)?.channels.flatMap(decodeChannel) ?? [];
}

/** The chunks are joined as bytes, because a chunk can end inside a UTF-8 character. */
async function readDocument(client) {
  const chunkCount = decodeChunkCount(await client.read(CHUNK_COUNT));
  const chunks = [];
  for (let index = 0; index < chunkCount; index++) {
    chunks.push(await client.read(createSigCharacteristic(SERVICE_ID, (FIRST_CHUNK_ID + index).toString(16))));
  }
  return Buffer.concat(chunks);
}

async function startReadings(client, { onReadings }) {
  let previousBytes = await readDocument(client);

  client.poll(async () => {
    const bytes = await readDocument(client);
    // A document that is unchanged, including its time stamp, repeats an earlier measurement.
    const isRepeated = bytes.equals(previousBytes) && Boolean(parseDocument(bytes)?.timeStamp);
    previousBytes = bytes;
    onReadings(isRepeated ? [] : decodeReadings(CHUNK_COUNT.uuid, bytes));
  }, POLL_INTERVAL_MS);

  const channels = CHANNELS.map(({ id, measurand, resolution }) => ({ id, measurand, resolution }));
  return { channels, updateIntervalMs: POLL_INTERVAL_MS };
}

/** The testo 300 flue gas analyser. */
export const testo300 = {
  id: "testo300",
  connectionOptions: { requestMTU: 512 },
  identifyDevice,
  decodeReadings,
  startReadings,
};
