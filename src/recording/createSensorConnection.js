import {
  clearLastSensorDevice,
  getLastSensorDevice,
  getSensorDevice,
  saveLastSensorDevice,
  updateSensorBattery,
} from "../database/sensorDevices";
import { RECONNECT_TIMEOUT_MS } from "../domain/readingTimeout";
import { createTimer } from "../utils/timers";
import { createSensorLink } from "./createSensorLink";

const RETRY_DELAY_MS = 1000;

export const DISCONNECTED_STATE = {
  connectionStatus: "disconnected",
  targetDevice: null,
  device: null,
  failureReason: null,
  readings: {},
};

/**
 * The state machine behind `connectionStatus` in `store`:
 *
 * - `connect` makes one attempt: connecting → connected | failed.
 * - `reconnectLastDevice` retries for 30 s: connecting → connected | disconnected.
 * - A lost link is retried for 30 s: reconnecting → connected | lost.
 */
export function createSensorConnection({ sensorService, database, store, liveReadings }) {
  const { getState, setState } = store;
  const link = createSensorLink({
    sensorService,
    onReadings: handleReadings,
    onDeviceChange: handleDeviceChange,
    onLoss: handleLoss,
  });
  const retryTimer = createTimer(attemptConnection);
  const deadlineTimer = createTimer(handleDeadline);
  let currentAttemptId = 0;
  let isRetrying = false;

  // The stored device only serves later connections, so a full disk must not end the current one.
  const writeIgnoringErrors = (operation) => database.write(operation, { isSilent: true }).catch(() => {});
  const hasStatus = (...statuses) => statuses.includes(getState().connectionStatus);

  function stopRetrying() {
    isRetrying = false;
    retryTimer.stop();
    deadlineTimer.stop();
  }

  function closeConnection() {
    currentAttemptId++;
    stopRetrying();
    link.close();
    liveReadings.markAllStale();
  }

  function markConnected() {
    stopRetrying();
    setState({ connectionStatus: "connected" });
  }

  function startRetrying(state) {
    isRetrying = true;
    deadlineTimer.start(RECONNECT_TIMEOUT_MS);
    setState(state);
    return attemptConnection();
  }

  function startReconnecting() {
    return startRetrying({ connectionStatus: "reconnecting", targetDevice: getState().device });
  }

  async function attemptConnection() {
    const { targetDevice, scanStatus } = getState();
    // Connecting would stop the scan that the user is waiting for.
    if (scanStatus === "scanning") {
      retryTimer.start(RETRY_DELAY_MS);
      return;
    }
    const attemptId = ++currentAttemptId;
    const isCurrent = () => attemptId === currentAttemptId;
    try {
      const storedDevice = await database.read((connection) => getSensorDevice(connection, targetDevice.id));
      const device = isCurrent() ? await link.open(targetDevice) : null;
      if (isCurrent()) {
        await handleOpen({ ...device, calibrationDate: storedDevice?.calibrationDate ?? null });
      }
    } catch (error) {
      if (isCurrent()) {
        handleFailure(error);
      }
    }
  }

  function handleOpen(device) {
    link.startMonitoring(device);
    setState({ device, bluetoothState: "on" });
    // A silent device also accepts connections, so reconnecting ends only with its first data.
    if (hasStatus("connecting")) {
      markConnected();
    }
    return writeIgnoringErrors((connection) => saveLastSensorDevice(connection, device));
  }

  function handleFailure(error) {
    link.close();
    if (isRetrying) {
      retryTimer.start(RETRY_DELAY_MS);
    } else {
      setState({ connectionStatus: "failed", failureReason: error.reason ?? "failed" });
    }
  }

  function handleReadings(readings) {
    if (isRetrying) {
      markConnected();
    }
    liveReadings.publish(readings);
  }

  function handleDeviceChange(changes) {
    const device = { ...getState().device, ...changes };
    setState({ device });
    if ("battery" in changes) {
      writeIgnoringErrors((connection) => updateSensorBattery(connection, device.id, device.battery));
    }
  }

  function handleLoss() {
    liveReadings.markAllStale();
    if (isRetrying) {
      retryTimer.start(RETRY_DELAY_MS);
    } else {
      startReconnecting();
    }
  }

  function handleDeadline() {
    closeConnection();
    setState(hasStatus("reconnecting") ? { connectionStatus: "lost" } : DISCONNECTED_STATE);
  }

  async function connect(targetDevice) {
    const isRepeated = getState().targetDevice?.id === targetDevice.id && hasStatus("connecting", "connected");
    if (isRetrying || !isRepeated) {
      closeConnection();
      setState({ ...DISCONNECTED_STATE, connectionStatus: "connecting", targetDevice });
      await attemptConnection();
    }
  }

  async function connectStoredDevice() {
    const attemptId = ++currentAttemptId;
    const targetDevice = await database.read(getLastSensorDevice).catch(() => null);
    if (targetDevice && attemptId === currentAttemptId) {
      await startRetrying({ ...DISCONNECTED_STATE, connectionStatus: "connecting", targetDevice });
    }
  }

  async function reconnectLastDevice() {
    if (isRetrying) {
      deadlineTimer.start(RECONNECT_TIMEOUT_MS);
    } else if (hasStatus("lost")) {
      await startReconnecting();
    } else if (hasStatus("disconnected", "failed")) {
      await connectStoredDevice();
    }
  }

  async function disconnect() {
    closeConnection();
    // The write is queued first, so that a subscriber that reacts with reconnectLastDevice finds no device.
    const write = writeIgnoringErrors(clearLastSensorDevice);
    setState(DISCONNECTED_STATE);
    await write;
  }

  function dispose() {
    closeConnection();
    link.dispose();
  }

  return { link, connect, reconnectLastDevice, disconnect, dispose };
}
