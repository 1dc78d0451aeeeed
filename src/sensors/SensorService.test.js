import { PermissionsAndroid } from "react-native";
import { BleErrorCode, State } from "react-native-ble-plx";
import { createBluetoothEnvironment, createConnectedEnvironment } from "../../test/support/createBluetoothEnvironment";
import { createBleError, SUPERVISION_TIMEOUT_MS } from "../../test/support/createFakeBleManager";
import { createSigCharacteristic, createStandardPeripheral, getSigUuid } from "../../test/support/fakePeripherals";
import { saveLastSensorDevice } from "../database/sensorDevices";

const STORED_DEVICE = { id: createStandardPeripheral().id, name: "Thunderboard", profileId: "standardGatt" };
const createGattError = () => createBleError(BleErrorCode.DeviceDisconnected, 133);

describe("at app start", () => {
  test("creates no BleManager without a stored device", async () => {
    const { getState, createBleManager } = await createBluetoothEnvironment();

    await getState().reconnectLastDevice();
    getState().dispose();

    expect(createBleManager).not.toHaveBeenCalled();
  });

  test("connects the stored device by id, with no scan or permission prompt", async () => {
    const { getState, database, manager } = await createBluetoothEnvironment();
    await database.write((connection) => saveLastSensorDevice(connection, STORED_DEVICE));

    getState().reconnectLastDevice();
    await jest.advanceTimersByTimeAsync(500);

    expect(getState().connectionStatus).toBe("connected");
    expect(manager.startDeviceScan).not.toHaveBeenCalled();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});

describe("connect", () => {
  test("uses the BleManager of the scan", async () => {
    const { createBleManager } = await createConnectedEnvironment();

    expect(createBleManager).toHaveBeenCalledTimes(1);
  });

  test("stops the scan first", async () => {
    const { stopDeviceScan, connectToDevice } = (await createConnectedEnvironment()).manager;

    expect(stopDeviceScan.mock.invocationCallOrder[0]).toBeLessThan(connectToDevice.mock.invocationCallOrder[0]);
  });

  test("reads the device information", async () => {
    const { getState } = await createConnectedEnvironment();

    expect(getState().device).toMatchObject({
      model: "BRD4166A",
      serialNumber: "4711",
      battery: 82,
      isSimulated: false,
    });
  });

  test("fails after 10 s without an answer", async () => {
    const { radio, connectDevice, getState } = await createBluetoothEnvironment();
    radio.setInRange(false);

    await connectDevice();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getState()).toMatchObject({ connectionStatus: "failed", failureReason: "failed" });
  });

  test("retries a failed device that a later scan no longer lists", async () => {
    const { radio, connectDevice, getState } = await createBluetoothEnvironment();
    radio.failNextConnect(createBleError(BleErrorCode.DeviceConnectionFailed));
    await connectDevice();
    getState().startScan();

    getState().connect(STORED_DEVICE.id);
    await jest.advanceTimersByTimeAsync(500);

    expect(getState().connectionStatus).toBe("connected");
  });

  test("refuses a device without a known characteristic", async () => {
    const uvIndex = createSigCharacteristic("181a", "2a76", { hex: "03" });

    const { getState } = await createConnectedEnvironment(createStandardPeripheral([uvIndex]));

    expect(getState()).toMatchObject({ connectionStatus: "failed", failureReason: "incompatible" });
  });

  test.each([
    [2, "connected"],
    [3, "failed"],
  ])("after GATT error 133 in %d attempts ends as %s", async (errorCount, expected) => {
    const { radio, connectDevice, getState } = await createBluetoothEnvironment();
    Array.from({ length: errorCount }, createGattError).forEach(radio.failNextConnect);

    await connectDevice();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getState().connectionStatus).toBe(expected);
  });

  test("leaves no link open when it is cancelled", async () => {
    const { scanForDevices, getState, manager } = await createBluetoothEnvironment();
    await scanForDevices();
    getState().connect(STORED_DEVICE.id);
    await jest.advanceTimersByTimeAsync(50);

    getState().disconnect();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await manager.isDeviceConnected(STORED_DEVICE.id)).toBe(false);
  });
});

describe("a connected device", () => {
  test("updates its battery level", async () => {
    const { radio, getState } = await createConnectedEnvironment();

    radio.notify(getSigUuid("2a19"), "09");

    expect(getState().device.battery).toBe(9);
  });

  test("gives no reading for a null value", async () => {
    const { radio, readings } = await createConnectedEnvironment();

    radio.notify(getSigUuid("2a6e"), null);

    expect(readings).toEqual([]);
  });

  test("ignores the late disconnect event of an earlier attempt", async () => {
    const { radio, connectDevice, manager } = await createBluetoothEnvironment();
    radio.failNextConnect(createGattError());

    await connectDevice();
    await jest.advanceTimersByTimeAsync(2 * SUPERVISION_TIMEOUT_MS);

    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test("reconnects after a disconnect event without an error", async () => {
    const { radio, getState } = await createConnectedEnvironment();
    radio.setInRange(false);
    await jest.advanceTimersByTimeAsync(SUPERVISION_TIMEOUT_MS);
    expect(getState().connectionStatus).toBe("reconnecting");

    radio.setInRange(true);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getState().connectionStatus).toBe("connected");
  });

  test("reconnects when Bluetooth is switched on after the retries ended", async () => {
    const { radio, getState } = await createConnectedEnvironment();
    radio.setState(State.PoweredOff);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getState().connectionStatus).toBe("lost");

    radio.setState(State.PoweredOn);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getState().connectionStatus).toBe("connected");
  });

  test("is not contacted again after a deliberate disconnect", async () => {
    const { getState, manager } = await createConnectedEnvironment();
    await getState().disconnect();
    jest.clearAllMocks();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(manager.connectToDevice).not.toHaveBeenCalled();
    expect(manager.readCharacteristicForDevice).not.toHaveBeenCalled();
  });
});
