import { getReadingTimeoutMs, RECONNECT_TIMEOUT_MS } from "../domain/readingTimeout";
import { createTimer } from "../utils/timers";

const COUNTDOWN_INTERVAL_MS = 1000;

/**
 * Feeds `run` from the sensor store between `start` and `stop`. After each reading, sample interval and second it calls
 * `onUpdate` with "running", "reconnecting" or "lost".
 */
export function createRunMonitor({ run, sensorStore, intervalMs, onUpdate }) {
  const tickTimer = createTimer(handleTick);
  let unsubscribeFunctions = [];
  let disconnectedAtMs = null;

  // Channel ids repeat across devices, and the zero offset belongs to the device that started the run.
  function isRunDeviceConnected() {
    const { connectionStatus, device } = sensorStore.getState();
    return connectionStatus === "connected" && device.id === run.deviceId;
  }

  function reportStatus() {
    if (!run.hasDisconnectedChannel()) {
      disconnectedAtMs = null;
      onUpdate("running");
      return;
    }
    const elapsedMs = run.clock.getElapsedMs();
    disconnectedAtMs ??= elapsedMs;
    onUpdate(elapsedMs - disconnectedAtMs < RECONNECT_TIMEOUT_MS ? "reconnecting" : "lost");
  }

  function scheduleTick() {
    const elapsedMs = run.clock.getElapsedMs();
    const getDelayMs = (periodMs, phaseMs = 0) => periodMs - ((elapsedMs - phaseMs) % periodMs);
    const reconnectDelayMs = getDelayMs(RECONNECT_TIMEOUT_MS, disconnectedAtMs ?? elapsedMs);
    tickTimer.start(Math.min(getDelayMs(intervalMs), getDelayMs(COUNTDOWN_INTERVAL_MS), reconnectDelayMs));
  }

  function detectDisconnects() {
    if (isRunDeviceConnected()) {
      run.markTimedOutChannels(getReadingTimeoutMs(sensorStore.getState().device.updateIntervalMs));
    } else {
      run.markAllDisconnected();
    }
  }

  function handleTick() {
    detectDisconnects();
    run.logInterval();
    scheduleTick();
    reportStatus();
  }

  function handleReading(reading) {
    if (isRunDeviceConnected()) {
      // After a blocked JavaScript thread, a reading can be delivered before the overdue tick.
      detectDisconnects();
      run.addReading(reading);
      reportStatus();
    }
  }

  function handleSensorChange(state, previousState) {
    if (state.connectionStatus !== previousState.connectionStatus) {
      handleTick();
    }
  }

  function stop() {
    tickTimer.stop();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
  }

  /** Also restarts the reading timeout and the reconnect timeout of a monitor that is already started. */
  function start() {
    stop();
    disconnectedAtMs = null;
    run.restartReadingTimeout();
    unsubscribeFunctions = [
      sensorStore.getState().subscribeToReadings(handleReading),
      sensorStore.subscribe(handleSensorChange),
    ];
    handleTick();
  }

  return { start, stop };
}
