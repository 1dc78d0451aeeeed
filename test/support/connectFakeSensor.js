import { FAKE_MULTIMETER } from "../../dev/fakeSensorDevices";
import { saveLastSensorDevice } from "../../src/database/sensorDevices";

/** Stores `device` as the last used one, so that the next `renderApp(environment)` starts with it connected. */
export function connectFakeSensor({ database }, device = FAKE_MULTIMETER) {
  return database.write((connection) => saveLastSensorDevice(connection, device));
}
