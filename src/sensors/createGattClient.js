import { Buffer } from "buffer";
import { BleErrorCode } from "react-native-ble-plx";
import { SensorError } from "../domain/SensorError";
import { waitForDelay } from "../utils/timers";

const CONNECT_TIMEOUT_MS = 10_000;

// Android's unspecific GATT_ERROR, which usually disappears after a close and a delay.
const ANDROID_GATT_ERROR = 133;
const GATT_ERROR_RETRY_COUNT = 2;
const GATT_ERROR_DELAY_MS = 600;

function decodeValue({ value }) {
  return Buffer.from(value ?? "", "base64");
}

/**
 * One connection to one device; it cannot be reopened. A characteristic is addressed as `{ serviceUuid, uuid }`, and
 * values are Buffers. After `close`, no callback runs and every operation rejects.
 */
export function createGattClient(manager, deviceId, onDisconnect) {
  const cleanupFunctions = [];
  let characteristics = [];
  let closePromise = null;

  // The library rejects when the device is already disconnected.
  const cancelConnection = () => manager.cancelDeviceConnection(deviceId).catch(() => {});

  function assertOpen() {
    if (closePromise) {
      throw new SensorError(`The connection to device ${deviceId} is closed`, { reason: "failed" });
    }
  }

  async function runOperation(operation) {
    assertOpen();
    const result = await operation();
    assertOpen();
    return result;
  }

  function close() {
    closePromise ??= Promise.all(cleanupFunctions.reverse().map((runCleanup) => runCleanup()));
    return closePromise;
  }

  function reportDisconnect() {
    if (!closePromise) {
      close();
      onDisconnect();
    }
  }

  // The event has no error and arrives seconds late, so it can belong to an earlier connection to the same device.
  async function verifyDisconnect() {
    if (!(await manager.isDeviceConnected(deviceId).catch(() => false))) {
      reportDisconnect();
    }
  }

  async function connectWithRetry(options, retryCount) {
    try {
      await runOperation(() => manager.connectToDevice(deviceId, { ...options, timeout: CONNECT_TIMEOUT_MS }));
    } catch (error) {
      if (error.androidErrorCode !== ANDROID_GATT_ERROR || retryCount === 0) {
        throw error;
      }
      await runOperation(cancelConnection);
      await waitForDelay(GATT_ERROR_DELAY_MS);
      await connectWithRetry(options, retryCount - 1);
    }
  }

  async function open(options) {
    assertOpen();
    const connectPromise = connectWithRetry(options, GATT_ERROR_RETRY_COUNT);
    // On Android connectToDevice awaits another call first, so a connection can still open after an early cancellation.
    cleanupFunctions.push(() => Promise.allSettled([cancelConnection(), connectPromise]).then(cancelConnection));
    await connectPromise;
    const subscription = manager.onDeviceDisconnected(deviceId, verifyDisconnect);
    cleanupFunctions.push(() => subscription.remove());
    await runOperation(() => manager.discoverAllServicesAndCharacteristicsForDevice(deviceId));
    const services = await runOperation(() => manager.servicesForDevice(deviceId));
    const listCharacteristics = (service) => manager.characteristicsForDevice(deviceId, service.uuid);
    characteristics = (await runOperation(() => Promise.all(services.map(listCharacteristics)))).flat();
  }

  /** Returns `{ canRead, canNotify }`, or null if the device lacks the characteristic. */
  function getProperties({ serviceUuid, uuid }) {
    const match = characteristics.find((other) => other.serviceUUID === serviceUuid && other.uuid === uuid);
    return match ? { canRead: match.isReadable, canNotify: match.isNotifiable || match.isIndicatable } : null;
  }

  function monitor({ serviceUuid, uuid }, onValue) {
    assertOpen();
    if (!getProperties({ serviceUuid, uuid })?.canNotify) {
      throw new SensorError(`Device ${deviceId} does not notify characteristic ${uuid}`, { reason: "incompatible" });
    }
    const subscription = manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, result) => {
      if (closePromise || error?.errorCode === BleErrorCode.OperationCancelled) {
        return;
      }
      if (error) {
        verifyDisconnect();
      } else {
        onValue(decodeValue(result));
      }
    });
    cleanupFunctions.push(() => subscription.remove());
  }

  /** Runs `task` every `intervalMs`, one run at a time. Repeated failures end in the reading timeout. */
  function poll(task, intervalMs) {
    assertOpen();
    let isRunning = false;
    const intervalId = setInterval(async () => {
      if (!isRunning) {
        isRunning = true;
        await task().catch(() => {});
        isRunning = false;
      }
    }, intervalMs);
    cleanupFunctions.push(() => clearInterval(intervalId));
  }

  async function read({ serviceUuid, uuid }) {
    return decodeValue(await runOperation(() => manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid)));
  }

  function write({ serviceUuid, uuid }, bytes) {
    const value = bytes.toString("base64");
    return runOperation(() => manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, value));
  }

  function writeWithoutResponse({ serviceUuid, uuid }, bytes) {
    const value = bytes.toString("base64");
    return runOperation(() => manager.writeCharacteristicWithoutResponseForDevice(deviceId, serviceUuid, uuid, value));
  }

  return {
    open,
    close,
    assertOpen,
    reportDisconnect,
    getProperties,
    read,
    write,
    writeWithoutResponse,
    monitor,
    poll,
  };
}
