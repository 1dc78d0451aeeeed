import { SensorError } from "../src/domain/SensorError";
import { createEventEmitter } from "../src/utils/createEventEmitter";
import { createTimer } from "../src/utils/timers";
import { FAKE_DEVICES } from "./fakeSensorDevices";
import { getWaveformValue } from "./fakeSensorWaveforms";

const ADVERTISING_INTERVAL_MS = 500;
const SECOND_PROBE_OFFSET = -15;

/**
 * A SensorService without hardware, plus the controls of the development panel and the tests. It advertises
 * FAKE_DEVICES, connects without delay, and sends readings on the next timer tick and then at the requested interval.
 */
export function createFakeSensor() {
  const { subscribe, emit } = createEventEmitter();
  const advertisingTimer = createTimer(sendAdvertisements);
  const readingTimer = createTimer(sendReadings);
  const constantValues = {};
  let signal = { waveform: "sine", startedAt: Date.now(), hasRunStarted: false };
  let bluetoothState = "on";
  let deviceCondition = "working";
  let isAdvertising = true;
  let battery = 82;
  let connectedDevice = null;
  let updateIntervalMs;

  function sendAdvertisements() {
    advertisingTimer.start(ADVERTISING_INTERVAL_MS);
    if (isAdvertising && deviceCondition !== "unreachable") {
      for (const { id, name, serialNumber, profileId, kind, rssi } of FAKE_DEVICES) {
        emit("advertisement", { id, name, serialNumber, profileId, kind, rssi, battery });
      }
    }
  }

  function getReading({ id, measurand, probeNumber }) {
    const elapsedSec = (Date.now() - signal.startedAt) / 1000;
    const value = constantValues[measurand] ?? getWaveformValue({ ...signal, measurand, elapsedSec });
    return { channelId: id, value: probeNumber === 2 ? value + SECOND_PROBE_OFFSET : value };
  }

  function sendReadings() {
    readingTimer.start(updateIntervalMs);
    if (deviceCondition === "working") {
      emit("readings", connectedDevice.channels.map(getReading));
    }
  }

  function startReadings(intervalMs) {
    updateIntervalMs = intervalMs;
    readingTimer.start(0);
  }

  async function disconnect() {
    connectedDevice = null;
    readingTimer.stop();
  }

  function requireBluetoothState(...allowedStates) {
    if (!allowedStates.includes(bluetoothState)) {
      throw new SensorError(`Simulated bluetoothState: ${bluetoothState}`, { reason: bluetoothState });
    }
  }

  return {
    subscribe,
    disconnect,
    stopScan: advertisingTimer.stop,
    async startScan() {
      requireBluetoothState("on");
      advertisingTimer.start(ADVERTISING_INTERVAL_MS);
    },
    async connect({ id }, { intervalMs }) {
      advertisingTimer.stop();
      requireBluetoothState("on", "locationOff");
      const device = FAKE_DEVICES.find((fakeDevice) => fakeDevice.id === id);
      if (!device || deviceCondition === "unreachable") {
        throw new SensorError(`Simulated device is unreachable: ${id}`, { reason: "failed" });
      }
      if (deviceCondition === "incompatible") {
        throw new SensorError(`Simulated device is incompatible: ${id}`, { reason: "incompatible" });
      }
      connectedDevice = device;
      startReadings(intervalMs);
      return { ...device, battery, updateIntervalMs };
    },
    /** Also restarts the waveform, because a run calls it when it starts. */
    async requestInterval(intervalMs) {
      signal = { ...signal, startedAt: Date.now(), hasRunStarted: true };
      if (connectedDevice) {
        startReadings(intervalMs);
        emit("deviceChange", { updateIntervalMs });
      }
    },

    /** Sets a constant in the base unit, or null for the waveform. A second probe reads 15 K less. */
    setValue(measurand, value) {
      constantValues[measurand] = value;
    },
    /** Selects "sine", "warmingTap", "tightPipe" or "leakingPipe". Until the next run, a tap is cold and a pipe at 0. */
    setWaveform(waveform) {
      signal = { waveform, startedAt: Date.now(), hasRunStarted: false };
    },
    /** Switches the devices off until `restoreDevice`. */
    simulateDisconnect() {
      deviceCondition = "unreachable";
      if (connectedDevice) {
        disconnect();
        emit("disconnect");
      }
    },
    /** The devices accept connections but send nothing until `restoreDevice`. */
    simulateSilence() {
      deviceCondition = "silent";
    },
    /** The devices refuse connections as incompatible until `restoreDevice`. */
    simulateIncompatibility() {
      deviceCondition = "incompatible";
    },
    /** Ends the current scan with an error. */
    simulateScanFailure() {
      emit("scanError", new SensorError("Simulated scan failure", { reason: "failed" }));
    },
    restoreDevice() {
      deviceCondition = "working";
    },
    /** Sets "on", "off", "unauthorized", "unsupported" or "locationOff". The last prevents only scans. */
    setBluetoothState(newState) {
      bluetoothState = newState;
      if (newState === "locationOff") {
        emit("scanError", new SensorError("Simulated bluetoothState: locationOff", { reason: newState }));
        return;
      }
      if (newState !== "on") {
        disconnect();
      }
      emit("bluetoothState", newState);
    },
    setBattery(percent) {
      battery = percent;
      emit("deviceChange", { battery });
    },
    setAdvertising(isEnabled) {
      isAdvertising = isEnabled;
    },
  };
}
