import { saveLastSensorDevice } from "../../../src/database/sensorDevices";
import { FAKE_DEVICES, FAKE_MULTIMETER } from "../../fakeSensorDevices";

export const sensorDataSets = {
  /** Stores a simulated device as the last used one, which the app connects to when it starts. */
  connectedSensor({ database }, { deviceId = FAKE_MULTIMETER.id } = {}) {
    const device = FAKE_DEVICES.find(({ id }) => id === deviceId);
    return database.write((connection) => saveLastSensorDevice(connection, device));
  },
};
