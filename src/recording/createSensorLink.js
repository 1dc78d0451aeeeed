import { getReadingTimeoutMs } from "../domain/readingTimeout";
import { createTimer } from "../utils/timers";

// Live values update at least this often, whatever the sample interval of a run.
const DEFAULT_INTERVAL_MS = 1000;

// Notifications that were queued in the background arrive in a burst on return, without their original times.
const BURST_DISCARD_MS = 500;

/**
 * One link to a device at a time. It passes on only current readings, and calls `onLoss` once for a disconnect, a
 * reading timeout or Bluetooth becoming unavailable.
 */
export function createSensorLink({ sensorService, onReadings, onDeviceChange, onLoss }) {
  const readingTimer = createTimer(reportLoss);
  const burstTimer = createTimer(() => (appPhase = "active"));
  let appPhase = "active";
  let requestedIntervalMs = DEFAULT_INTERVAL_MS;
  let updateIntervalMs = DEFAULT_INTERVAL_MS;
  let isMonitoring = false;

  function restartReadingTimer() {
    if (isMonitoring && appPhase !== "background") {
      readingTimer.start(getReadingTimeoutMs(updateIntervalMs));
    }
  }

  function close() {
    isMonitoring = false;
    readingTimer.stop();
    sensorService.disconnect();
  }

  function reportLoss() {
    if (isMonitoring) {
      close();
      onLoss();
    }
  }

  function handleReadings(readings) {
    if (isMonitoring && appPhase === "active") {
      restartReadingTimer();
      onReadings(readings);
    }
  }

  function handleDeviceChange(changes) {
    if (isMonitoring) {
      updateIntervalMs = changes.updateIntervalMs ?? updateIntervalMs;
      onDeviceChange(changes);
    }
  }

  const unsubscribeFunctions = [
    sensorService.subscribe("readings", handleReadings),
    sensorService.subscribe("deviceChange", handleDeviceChange),
    sensorService.subscribe("disconnect", reportLoss),
    sensorService.subscribe("bluetoothState", (bluetoothState) => bluetoothState !== "on" && reportLoss()),
  ];

  return {
    open: (targetDevice) => sensorService.connect(targetDevice, { intervalMs: requestedIntervalMs }),
    close,
    /** Starts the callbacks for the `device` that `open` returned. */
    startMonitoring(device) {
      isMonitoring = true;
      updateIntervalMs = device.updateIntervalMs;
      restartReadingTimer();
    },
    requestInterval(intervalMs) {
      requestedIntervalMs = Math.min(intervalMs, DEFAULT_INTERVAL_MS);
      return sensorService.requestInterval(requestedIntervalMs);
    },
    suspend() {
      appPhase = "background";
      readingTimer.stop();
      burstTimer.stop();
    },
    resume() {
      appPhase = "resuming";
      burstTimer.start(BURST_DISCARD_MS);
      restartReadingTimer();
    },
    dispose() {
      burstTimer.stop();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
