import { PermissionsAndroid } from "react-native";
import { createSensorService } from "../../src/sensors/SensorService";
import { createSensorStore } from "../../src/state/createSensorStore";
import { createFakeBleManager } from "./createFakeBleManager";
import { createTestDatabase } from "./createTestDatabase";
import { createStandardPeripheral } from "./fakePeripherals";

const RADIO_DELAY_MS = 200;

/** Creates the real SensorService and sensor store on a fake BleManager with `peripheral` in range. */
export async function createBluetoothEnvironment(peripheral = createStandardPeripheral()) {
  jest.spyOn(PermissionsAndroid, "check").mockClear().mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockClear().mockResolvedValue({});
  const { manager, radio } = createFakeBleManager(peripheral);
  const createBleManager = jest.fn(() => manager);
  const database = await createTestDatabase();
  const sensorStore = createSensorStore({ sensorService: createSensorService({ createBleManager }), database });
  const { getState } = sensorStore;
  const readings = [];
  getState().subscribeToReadings((reading) => readings.push(reading));

  async function scanForDevices() {
    getState().startScan();
    await jest.advanceTimersByTimeAsync(RADIO_DELAY_MS);
  }

  async function connectDevice() {
    await scanForDevices();
    getState().connect(peripheral.id);
    await jest.advanceTimersByTimeAsync(RADIO_DELAY_MS);
  }

  return { manager, radio, createBleManager, database, sensorStore, getState, readings, scanForDevices, connectDevice };
}

export async function createConnectedEnvironment(peripheral) {
  const environment = await createBluetoothEnvironment(peripheral);
  await environment.connectDevice();
  return environment;
}
