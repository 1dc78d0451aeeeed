import { shallow } from "zustand/vanilla/shallow";
import { listSensorDevices } from "../database/sensorDevices";
import { isBluetoothUnavailable } from "../domain/SensorError";
import { createTimer } from "../utils/timers";

export const SCAN_DURATION_MS = 15_000;

export const INITIAL_SCAN_STATE = { scanStatus: "idle", scanStartedAt: null, nearbyDevices: [] };

// The lowest RSSI of signal levels 2, 3 and 4.
const SIGNAL_THRESHOLDS_DBM = [-88, -77, -65];

function getSignalLevel(rssi) {
  return 1 + SIGNAL_THRESHOLDS_DBM.filter((threshold) => rssi >= threshold).length;
}

/** Maintains the scan in the sensor store. `nearbyDevices` keeps the order of discovery, so that no row moves. */
export function createSensorScan({ sensorService, database, store, onKnownDeviceFound }) {
  const { getState, setState } = store;
  const durationTimer = createTimer(finishScan);
  let storedDevices = new Map();
  let currentScanId = 0;

  function endScan(scanStatus) {
    if (getState().scanStatus === "scanning") {
      currentScanId++;
      durationTimer.stop();
      sensorService.stopScan();
      setState({ scanStatus, scanStartedAt: null });
    }
  }

  function finishScan() {
    endScan("finished");
    if (getState().nearbyDevices.some((device) => storedDevices.has(device.id))) {
      onKnownDeviceFound();
    }
  }

  function handleError({ reason }) {
    endScan("failed");
    setState({ bluetoothState: isBluetoothUnavailable(reason) ? reason : "on" });
  }

  function updateNearbyDevices({ rssi, ...advertisement }) {
    const { nearbyDevices } = getState();
    const battery = advertisement.battery ?? storedDevices.get(advertisement.id)?.battery ?? null;
    const device = { ...advertisement, battery, signalLevel: getSignalLevel(rssi) };
    const listedDevice = nearbyDevices.find(({ id }) => id === device.id);
    if (!listedDevice) {
      setState({ nearbyDevices: [...nearbyDevices, device] });
    } else if (!shallow(listedDevice, device)) {
      setState({ nearbyDevices: nearbyDevices.map((other) => (other === listedDevice ? device : other)) });
    }
  }

  function handleAdvertisement(advertisement) {
    updateNearbyDevices(advertisement);
    // An automatic connection waits for the end of the scan.
    const { connectionStatus, targetDevice } = getState();
    if (connectionStatus === "connecting" && targetDevice.id === advertisement.id) {
      endScan("idle");
    }
  }

  async function startScan({ canPrompt = true } = {}) {
    if (getState().scanStatus === "scanning") {
      return;
    }
    const scanId = ++currentScanId;
    const isCurrent = () => scanId === currentScanId;
    setState({ ...INITIAL_SCAN_STATE, scanStatus: "scanning" });
    try {
      storedDevices = new Map((await database.read(listSensorDevices)).map((device) => [device.id, device]));
      if (isCurrent()) {
        await sensorService.startScan({ canPrompt });
      }
      if (isCurrent()) {
        durationTimer.start(SCAN_DURATION_MS);
        setState({ bluetoothState: "on", scanStartedAt: Date.now() });
      }
    } catch (error) {
      if (isCurrent()) {
        handleError(error);
      }
    }
  }

  const unsubscribeFunctions = [
    sensorService.subscribe("advertisement", handleAdvertisement),
    sensorService.subscribe("scanError", handleError),
    sensorService.subscribe("bluetoothState", (bluetoothState) => bluetoothState !== "on" && endScan("idle")),
  ];

  return {
    startScan,
    stopScan: () => endScan("idle"),
    dispose() {
      endScan("idle");
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
