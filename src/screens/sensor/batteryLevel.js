const LOW_BATTERY_PERCENT = 15;

export function isBatteryLow(battery) {
  return battery !== null && battery <= LOW_BATTERY_PERCENT;
}

export function formatBattery(battery) {
  return battery === null ? null : `${battery} %`;
}

/** Selects the battery level of the sensor store's device while it is connected, and otherwise null. */
export function selectCurrentBattery({ connectionStatus, device }) {
  return connectionStatus === "connected" ? device.battery : null;
}
