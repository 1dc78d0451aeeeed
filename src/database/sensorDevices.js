import { getTimestamp } from "./getTimestamp";
import { getSettings, updateSettings } from "./settings";

export function listSensorDevices(connection) {
  return connection.getAll("SELECT * FROM sensor_devices");
}

export function getSensorDevice(connection, deviceId) {
  return connection.getFirst("SELECT * FROM sensor_devices WHERE id = ?", [deviceId]);
}

/** Returns the device that reconnects automatically, or null. */
export async function getLastSensorDevice(connection) {
  const { lastDeviceId } = await getSettings(connection);
  return getSensorDevice(connection, lastDeviceId);
}

export function saveSensorDevice(connection, { id, name, profileId, model, serialNumber, battery, calibrationDate }) {
  return connection.run(
    `INSERT OR REPLACE INTO sensor_devices
       (id, name, profile_id, model, serial_number, battery, calibration_date, last_seen)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, profileId, model, serialNumber, battery, calibrationDate, getTimestamp()],
  );
}

export async function saveLastSensorDevice(connection, device) {
  await saveSensorDevice(connection, device);
  await updateSettings(connection, { lastDeviceId: device.id });
}

export function clearLastSensorDevice(connection) {
  return updateSettings(connection, { lastDeviceId: null });
}

export function updateSensorBattery(connection, deviceId, battery) {
  return connection.updateRow("sensor_devices", deviceId, { battery, lastSeen: getTimestamp() });
}
