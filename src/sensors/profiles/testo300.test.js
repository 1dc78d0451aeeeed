import { assert, constantFrom, double, jsonValue, oneof, property } from "fast-check";
import { createConnectedEnvironment } from "../../../test/support/createBluetoothEnvironment";
import { createTestoChannel, createTestoPeripheral, getSigUuid } from "../../../test/support/fakePeripherals";
import { getSensorVectors } from "../../../test/support/sensorVectors";
import { decodeChunkCount, testo300 } from "./testo300";

const OXYGEN_CHANNEL = createTestoChannel("O2", "UNIT_PERCENT", 6.2);
const OXYGEN_READING = { channelId: "O2", value: 6.2 };

const decodeText = (text) => testo300.decodeReadings(getSigUuid("3000"), Buffer.from(text));
const decodeChannels = (channels) => decodeText(JSON.stringify({ channels }));

test.each(getSensorVectors("testo-300"))("decodes the $provenance vector $payloadHex", ({ bytes, expected }) => {
  expect(decodeChunkCount(bytes)).toBe(expected.chunkCount);
});

test.each([
  ["T_Flue", "UNIT_DEG_C", 140.5, 140.5],
  ["CO_Dil", "UNIT_PPM", 0, 0],
  ["P_Draft", "UNIT_PA", -10.8, -10.8],
  ["P_Draft", "UNIT_MBAR", -0.12, -12],
])("decodes %s in %s from %d to %d", (channelId, unitId, value, expected) => {
  expect(decodeChannels([createTestoChannel(channelId, unitId, value)])).toEqual([{ channelId, value: expected }]);
});

test.each([
  ["the no-reading code", createTestoChannel("P_Draft", "UNIT_MBAR", 4294967295)],
  ["a null value", createTestoChannel("T_Flue", "UNIT_DEG_C", null)],
  ["an absent value", createTestoChannel("T_Flue", "UNIT_DEG_C", undefined)],
  ["a unit that cannot be converted", createTestoChannel("CO_Dil", "UNIT_MG_M3", 90)],
  ["no type id", createTestoChannel(undefined, "UNIT_PPM", 90)],
  ["no values", { ...OXYGEN_CHANNEL, values: [] }],
])("omits only the channel with %s", (description, channel) => {
  expect(decodeChannels([channel, OXYGEN_CHANNEL])).toEqual([OXYGEN_READING]);
});

test.each(['{"errors":[{"code":1}]}', '{"channels":[{"ty', "null"])("gives no reading for the document %s", (text) => {
  expect(decodeText(text)).toEqual([]);
});

test("decodes any JSON in a channel to finite values", () => {
  assert(
    property(
      jsonValue(),
      constantFrom("UNIT_MBAR", "constructor"),
      oneof(jsonValue(), double()),
      (channel, unitId, value) =>
        decodeChannels([channel, createTestoChannel("P_Draft", unitId, value)]).every((reading) =>
          Number.isFinite(reading.value),
        ),
    ),
  );
});

describe("over Bluetooth", () => {
  const connectAnalyser = (getTimeStamp = () => new Date().toISOString()) =>
    createConnectedEnvironment(
      createTestoPeripheral(() => ({ channels: [OXYGEN_CHANNEL], timeStamp: getTimeStamp() })),
    );

  test("requests an MTU of 512", async () => {
    const { manager } = await connectAnalyser();

    expect(manager.connectToDevice).toHaveBeenCalledWith(expect.any(String), { requestMTU: 512, timeout: 10_000 });
  });

  test("joins 12 chunks with a character split across two of them", async () => {
    const { readings } = await connectAnalyser();

    await jest.advanceTimersByTimeAsync(2000);

    expect(readings).toEqual([OXYGEN_READING]);
  });

  test("gives no reading while the document keeps its time stamp", async () => {
    const { readings } = await connectAnalyser(() => "2020-06-18T13:56:14");

    await jest.advanceTimersByTimeAsync(10_000);

    expect(readings).toEqual([]);
  });

  test("starts no read while the previous one is pending", async () => {
    const { manager } = await connectAnalyser();
    manager.readCharacteristicForDevice.mockClear().mockReturnValue(new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(5000);

    expect(manager.readCharacteristicForDevice).toHaveBeenCalledTimes(1);
  });
});
