import { createConnectedEnvironment } from "../../../test/support/createBluetoothEnvironment";
import { createSigCharacteristic, createStandardPeripheral, getSigUuid } from "../../../test/support/fakePeripherals";
import { getSensorVectors } from "../../../test/support/sensorVectors";
import { standardGatt } from "./standardGatt";

const VECTORS = getSensorVectors("sig", "sig-hts").filter(({ expected }) => !("batteryPct" in expected));

test.each(VECTORS)("decodes the $provenance vector $payloadHex of $uuid", ({ uuid, bytes, expected }) => {
  const values = standardGatt.decodeReadings(uuid, bytes).map((reading) => reading.value);

  expect(values).toEqual(Object.values(expected).filter((value) => value !== null));
});

test.each([
  ["a float32 in the temperature characteristic", "2a6e", "0000ac41"],
  ["the second code of the high temperature", "2bdf", "0180"],
  ["a positive infinity", "2a1e", "00feff7f00"],
  ["a negative infinity", "2a1e", "0002008000"],
])("gives no reading for %s", (description, characteristicId, hex) => {
  expect(standardGatt.decodeReadings(getSigUuid(characteristicId), Buffer.from(hex, "hex"))).toEqual([]);
});

test("polls a characteristic that does not notify every second", async () => {
  const humidity = createSigCharacteristic("181a", "2a6f", { hex: "d711" });
  const { readings } = await createConnectedEnvironment(createStandardPeripheral([humidity]));

  await jest.advanceTimersByTimeAsync(3000);

  expect(readings.map((reading) => reading.value)).toEqual([45.67, 45.67, 45.67]);
});

test("does not poll while notifications arrive", async () => {
  const { radio, readings } = await createConnectedEnvironment();

  for (const hex of ["6400", "c800", "2c01"]) {
    radio.notify(getSigUuid("2a6e"), hex);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(readings.map((reading) => reading.value)).toEqual([1, 2, 3]);
});

test("stays connected to a device that notifies only changes", async () => {
  const { manager } = await createConnectedEnvironment();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
});

test("receives the indications of a health thermometer", async () => {
  const measurement = createSigCharacteristic("1809", "2a1c", { isReadable: false, isIndicatable: true });
  const { radio, readings } = await createConnectedEnvironment(createStandardPeripheral([measurement]));

  radio.notify(getSigUuid("2a1c"), "01da0300ff");

  expect(readings).toEqual([{ channelId: "thermometer", value: 37 }]);
});

test("numbers several temperature channels", async () => {
  const characteristics = ["2a6e", "2bdf"].map((id) => createSigCharacteristic("181a", id, { hex: "6608" }));

  const { getState } = await createConnectedEnvironment(createStandardPeripheral(characteristics));

  expect(getState().device.channels.map((channel) => channel.probeNumber)).toEqual([1, 2]);
});
