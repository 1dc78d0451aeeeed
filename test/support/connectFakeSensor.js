import { FAKE_MULTIMETER } from "../../dev/fakeSensorDevices";
import { sensorDataSets } from "../../dev/sampleData/sets/sensorDataSets";

/** Stores `device` as the last used one, so that the next `renderApp(environment)` starts with it connected. */
export function connectFakeSensor(environment, device = FAKE_MULTIMETER) {
  return sensorDataSets.connectedSensor(environment, { deviceId: device.id });
}
