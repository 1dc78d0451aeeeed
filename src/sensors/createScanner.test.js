import { PermissionsAndroid, Platform } from "react-native";
import { BleErrorCode, State } from "react-native-ble-plx";
import { createBluetoothEnvironment, createConnectedEnvironment } from "../../test/support/createBluetoothEnvironment";
import { createBleError } from "../../test/support/createFakeBleManager";
import {
  createEtiPeripheral,
  createRuuviPeripheral,
  createStandardPeripheral,
  createTePeripheral,
  createTestoPeripheral,
} from "../../test/support/fakePeripherals";

const listNames = ({ nearbyDevices }) => nearbyDevices.map((device) => device.name);

test.each([
  ["Thunderboard", createStandardPeripheral, { kind: "environmentalSensor", battery: null }],
  ["ThermaQ Blue", createEtiPeripheral, { kind: "thermometer", serialNumber: "10000001" }],
  ["TESS 5600", createTePeripheral, { kind: "pressureTransducer" }],
  ["Ruuvi 884F", createRuuviPeripheral, { kind: "climateSensor", battery: 95 }],
  ["testo 300", createTestoPeripheral, { kind: "flueGasAnalyser", serialNumber: "61349163" }],
])("lists %s from its advertising packets", async (name, createPeripheral, expected) => {
  const { scanForDevices, getState } = await createBluetoothEnvironment(createPeripheral());

  await scanForDevices();

  expect(getState().nearbyDevices).toMatchObject([{ name, ...expected }]);
});

test("scans without a service filter, at low latency, with duplicates", async () => {
  const { scanForDevices, manager } = await createBluetoothEnvironment();

  await scanForDevices();

  expect(manager.startDeviceScan).toHaveBeenCalledWith(
    [],
    { scanMode: 2, allowDuplicates: true },
    expect.any(Function),
  );
});

test("omits unsupported devices", async () => {
  const { scanForDevices, radio, getState } = await createBluetoothEnvironment();
  await scanForDevices();

  radio.advertise({ id: "headphones", localName: "12345678 Buds", manufacturerHex: "4c000215" });

  expect(listNames(getState())).toEqual(["Thunderboard"]);
});

test("keeps the order of discovery when the signal strengths change", async () => {
  const { scanForDevices, radio, getState } = await createBluetoothEnvironment();
  await scanForDevices();

  radio.advertise({ id: "second", localName: "TESS 5600", rssi: -40 });
  radio.advertise({ rssi: -95 });

  expect(getState().nearbyDevices).toMatchObject([
    { name: "Thunderboard", signalLevel: 1 },
    { name: "TESS 5600", signalLevel: 4 },
  ]);
});

test("does not update the list for an advertisement that changes nothing visible", async () => {
  const { scanForDevices, radio, getState } = await createBluetoothEnvironment();
  await scanForDevices();
  const { nearbyDevices } = getState();

  radio.advertise({ rssi: -61 });

  expect(getState().nearbyDevices).toBe(nearbyDevices);
});

test("lists the last known battery level of a device that advertises none", async () => {
  const { scanForDevices, getState } = await createConnectedEnvironment();
  await getState().disconnect();

  await scanForDevices();

  expect(getState().nearbyDevices[0].battery).toBe(82);
});

test("stops the radio after 15 s", async () => {
  const { scanForDevices, manager } = await createBluetoothEnvironment();
  await scanForDevices();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test("does not start a scan that was stopped while Bluetooth was resetting", async () => {
  const { scanForDevices, radio, manager, getState } = await createBluetoothEnvironment();
  radio.setState(State.Resetting);
  await scanForDevices();

  getState().stopScan();
  radio.setState(State.PoweredOn);
  await jest.advanceTimersByTimeAsync(1000);

  expect(manager.startDeviceScan).not.toHaveBeenCalled();
});

test.each([
  [State.PoweredOff, "off"],
  [State.Unauthorized, "unauthorized"],
  [State.Unsupported, "unsupported"],
])("reports the manager state %s as %s", async (managerState, expected) => {
  const { scanForDevices, radio, getState } = await createBluetoothEnvironment();
  radio.setState(managerState);

  await scanForDevices();

  expect(getState().bluetoothState).toBe(expected);
});

test.each([
  [BleErrorCode.LocationServicesDisabled, "locationOff"],
  [BleErrorCode.ScanStartFailed, "on"],
])("ends the scan on error %d with bluetoothState %s", async (errorCode, bluetoothState) => {
  const { scanForDevices, radio, getState } = await createBluetoothEnvironment();
  await scanForDevices();

  radio.failScan(createBleError(errorCode));

  expect(getState()).toMatchObject({ scanStatus: "failed", bluetoothState });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
  ])("requests the permissions of API level %d", async (apiLevel, expected) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    const { scanForDevices } = await createBluetoothEnvironment();

    await scanForDevices();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
  });

  test("reports a denied permission although the manager is powered on", async () => {
    const { scanForDevices, getState } = await createBluetoothEnvironment();
    PermissionsAndroid.check.mockResolvedValue(false);

    await scanForDevices();

    expect(getState().bluetoothState).toBe("unauthorized");
  });

  test("postpones a sixth scan start within 30 s", async () => {
    const { scanForDevices, manager, getState } = await createBluetoothEnvironment();
    for (let startCount = 0; startCount < 6; startCount++) {
      getState().stopScan();
      await scanForDevices();
    }
    expect(manager.startDeviceScan).toHaveBeenCalledTimes(5);

    await jest.advanceTimersByTimeAsync(31_000);

    expect(listNames(getState())).toEqual(["Thunderboard"]);
  });
});
