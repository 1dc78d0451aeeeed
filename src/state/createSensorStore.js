import { createStore } from "zustand/vanilla";
import { saveSensorDevice } from "../database/sensorDevices";
import { createSensorConnection, DISCONNECTED_STATE } from "../recording/createSensorConnection";
import { createLiveReadings } from "./createLiveReadings";
import { createSensorScan, INITIAL_SCAN_STATE } from "./createSensorScan";

/**
 * @typedef {object} SensorState
 * @property {"disconnected" | "connecting" | "connected" | "reconnecting" | "lost" | "failed"} connectionStatus
 * @property {object | null} device The SensorService's device plus `calibrationDate`; kept while reconnecting or lost.
 * @property {object | null} targetDevice The device of the current or failed connection attempt.
 * @property {string | null} failureReason The SensorError reason of the status "failed".
 * @property {Object<string, { value: number, isStale: boolean }>} readings By channel id, in base units. A channel has
 *   no entry before its first reading.
 * @property {"unknown" | "on" | "off" | "unauthorized" | "unsupported" | "locationOff"} bluetoothState
 * @property {"idle" | "scanning" | "finished" | "failed"} scanStatus
 * @property {number | null} scanStartedAt Epoch milliseconds; null until the radio scans.
 * @property {object[]} nearbyDevices Advertisements with a `signalLevel` from 1 to 4 in place of `rssi`.
 */

/** Creates the store of the SensorState and its actions. Only `setCalibrationDate` can reject. */
export function createSensorStore({ sensorService, database }) {
  return createStore((setState, getState, store) => {
    const liveReadings = createLiveReadings(store);
    const sensorConnection = createSensorConnection({ sensorService, database, store, liveReadings });
    const { link, reconnectLastDevice } = sensorConnection;
    const scan = createSensorScan({ sensorService, database, store, onKnownDeviceFound: reconnectLastDevice });

    const unsubscribeFromBluetooth = sensorService.subscribe("bluetoothState", (bluetoothState) => {
      if (getState().bluetoothState === "off" && bluetoothState === "on") {
        reconnectLastDevice();
      }
      setState({ bluetoothState });
    });

    return {
      ...DISCONNECTED_STATE,
      ...INITIAL_SCAN_STATE,
      bluetoothState: "unknown",

      /** Scans for 15 s. This is the only action that can raise a permission prompt, unless `canPrompt` is false. */
      startScan: scan.startScan,
      stopScan: scan.stopScan,

      /** Connects to one of `nearbyDevices` or to `targetDevice`, in place of the current device. */
      connect(deviceId) {
        scan.stopScan();
        const { nearbyDevices, targetDevice } = getState();
        const knownDevice = [...nearbyDevices, targetDevice].find((device) => device?.id === deviceId);
        return sensorConnection.connect({ ...knownDevice, id: deviceId });
      },

      /** Ends the connection or the attempt. The device no longer reconnects automatically. */
      disconnect: sensorConnection.disconnect,

      /** Retries the lost or last used device for 30 s from now. Resolves after the first attempt. */
      reconnectLastDevice,

      /** Asks for readings at least every `intervalMs`. `device.updateIntervalMs` is the interval in effect. */
      requestInterval: link.requestInterval,

      /** Calls a listener with each fresh `{ channelId, value }`, and returns the function that removes it. */
      subscribeToReadings: liveReadings.subscribe,

      /** Stores a "YYYY-MM-DD" date, or null, for the current device. */
      async setCalibrationDate(calibrationDate) {
        const { device } = getState();
        await database.write((connection) => saveSensorDevice(connection, { ...device, calibrationDate }));
        if (getState().device?.id === device.id) {
          setState({ device: { ...getState().device, calibrationDate } });
        }
      },

      /** Discards readings and suspends the reading timeout, because timers are unreliable in the background. */
      enterBackground() {
        link.suspend();
        liveReadings.markAllStale();
      },

      enterForeground() {
        link.resume();
        reconnectLastDevice();
      },

      dispose() {
        unsubscribeFromBluetooth();
        scan.dispose();
        sensorConnection.dispose();
      },
    };
  });
}
