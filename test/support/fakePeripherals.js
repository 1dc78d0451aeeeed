// The GATT tables of the supported instruments. The UUIDs are written out again here, so that a test fails on a wrong
// one in a profile. Values are hex text.
export const getSigUuid = (shortId) => `0000${shortId}-0000-1000-8000-00805f9b34fb`;
export const getEtiUuid = (lastByte) => `45544942-4c55-4554-4845-524db87ad7${lastByte}`;
export const getTeUuid = (shortId) => `f000${shortId}-0451-4000-b000-000000000000`;
export const RUUVI_DATA_UUID = "6e400003-b5a3-f393-e0a9-e50e24dcca9e";

const DEVICE_ID = "C8:25:2D:8E:9C:2C";
const encodeText = (text) => Buffer.from(text).toString("hex");

function createCharacteristic(serviceUUID, uuid, { hex, readHex = () => hex, ...fields }) {
  return { serviceUUID, uuid, isReadable: true, isNotifiable: false, isIndicatable: false, readHex, ...fields };
}

export function createSigCharacteristic(serviceId, characteristicId, fields) {
  return createCharacteristic(getSigUuid(serviceId), getSigUuid(characteristicId), fields);
}

export function createStandardPeripheral(
  characteristics = [createSigCharacteristic("181a", "2a6e", { hex: "6608", isNotifiable: true })],
) {
  return {
    id: DEVICE_ID,
    packets: [{ serviceUUIDs: [characteristics[0].serviceUUID] }, { localName: "Thunderboard" }],
    characteristics: [
      ...characteristics,
      createSigCharacteristic("180f", "2a19", { hex: "52", isNotifiable: true }),
      createSigCharacteristic("180a", "2a24", { hex: encodeText("BRD4166A\0") }),
      createSigCharacteristic("180a", "2a25", { hex: encodeText("4711") }),
    ],
  };
}

export function createEtiPeripheral({ secondProbeHex = "000094c1", intervalHex = "0000" } = {}) {
  const createEntry = (lastByte, fields) => createCharacteristic(getEtiUuid("00"), getEtiUuid(lastByte), fields);
  const handleWrite = (hex, notify) => hex === "1000" && notify(getEtiUuid("01"), "00007842");

  return {
    id: DEVICE_ID,
    packets: [{ manufacturerHex: "7603" }, { localName: "10000001 ThermaQ Blue" }],
    characteristics: [
      createEntry("01", { hex: "00007842", isNotifiable: true }),
      createEntry("03", { hex: secondProbeHex, isNotifiable: true }),
      createEntry("05", { isNotifiable: true, handleWrite }),
      createEntry("09", { hex: `00${intervalHex}0000010000` }),
    ],
  };
}

export function createTePeripheral() {
  let intervalHex = "88130000";

  return {
    id: DEVICE_ID,
    packets: [{ localName: "TESS 5600" }],
    characteristics: [
      createCharacteristic(getTeUuid("ab30"), getTeUuid("ab31"), { isNotifiable: true }),
      createCharacteristic(getTeUuid("ab30"), getTeUuid("ab32"), {
        readHex: () => `${intervalHex}6400000088130000`,
        handleWrite: (hex) => (intervalHex = hex),
      }),
      createCharacteristic(getTeUuid("180f"), getTeUuid("2a19"), { hex: "6400" }),
    ],
  };
}

/** Returns a frame of 24.3 °C, 53.49 % and 100044 Pa. */
export function createRuuviFrame(sequenceNumber) {
  return `0512fc5394c37c0004fffc040cac3642${sequenceNumber.toString(16).padStart(4, "0")}`;
}

export function createRuuviPeripheral() {
  const properties = { isReadable: false, isNotifiable: true };

  return {
    id: DEVICE_ID,
    packets: [{ manufacturerHex: `9904${createRuuviFrame(205)}cbb8334c884f` }, { localName: "Ruuvi 884F" }],
    characteristics: [createCharacteristic("6e400001-b5a3-f393-e0a9-e50e24dcca9e", RUUVI_DATA_UUID, properties)],
  };
}

export function createTestoChannel(typeId, unitId, value) {
  return { type: { name: "°", xmlid: typeId }, unit: { xmlid: unitId }, values: [{ exponent: 1, value }] };
}

/** Serves `getDocument()` in 12 chunks, of which the first ends inside the two bytes of a "°". */
export function createTestoPeripheral(getDocument) {
  const chunkIds = ["3001", "3002", "3003", "3004", "3005", "3006", "3007", "3008", "3009", "300a", "300b", "300c"];

  function readChunk(index) {
    const bytes = Buffer.from(JSON.stringify(getDocument()));
    const firstEndIndex = bytes.indexOf("°") + 1;
    const boundaries = [0, ...chunkIds.slice(1).map((_, offset) => firstEndIndex + 4 * offset), bytes.length];
    return bytes.toString("hex", boundaries[index], boundaries[index + 1]);
  }

  return {
    id: DEVICE_ID,
    packets: [{ localName: "testo 300 61349163" }],
    characteristics: [
      createSigCharacteristic("2000", "3000", { hex: encodeText("12") }),
      ...chunkIds.map((id, index) => createSigCharacteristic("2000", id, { readHex: () => readChunk(index) })),
    ],
  };
}
