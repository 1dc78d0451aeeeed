import { BleErrorCode } from "react-native-ble-plx";
import {
  createBluetoothEnvironment,
  createConnectedEnvironment,
} from "../../../test/support/createBluetoothEnvironment";
import { createBleError } from "../../../test/support/createFakeBleManager";
import { createTePeripheral } from "../../../test/support/fakePeripherals";
import { getChannelValues, getSensorVectors } from "../../../test/support/sensorVectors";
import { teM5600 } from "./teM5600";

const VECTORS = getSensorVectors("te-m5600").filter(({ expected }) => "pressurePa" in expected);

test.each(VECTORS)("decodes the $provenance vector $payloadHex", ({ uuid, bytes, expected }) => {
  const values = getChannelValues(teM5600.decodeReadings(uuid, bytes), ["temperature", "pressure"]);

  expect(values).toEqual([expected.temperatureC, expected.pressurePa]);
});

test("reads the battery from the maker's own service", async () => {
  const { getState } = await createConnectedEnvironment(createTePeripheral());

  expect(getState().device.battery).toBe(100);
});

test.each([
  [250, 250],
  [50, 100],
  [60_000, 1000],
])("answers a requested interval of %d ms with %d ms", async (intervalMs, expected) => {
  const { getState } = await createConnectedEnvironment(createTePeripheral());

  await getState().requestInterval(intervalMs);

  expect(getState().device.updateIntervalMs).toBe(expected);
});

test("states the device's own interval when the write fails", async () => {
  const { manager, connectDevice, getState } = await createBluetoothEnvironment(createTePeripheral());
  manager.writeCharacteristicWithResponseForDevice.mockRejectedValue(
    createBleError(BleErrorCode.CharacteristicWriteFailed),
  );

  await connectDevice();

  expect(getState().device.updateIntervalMs).toBe(5000);
});
