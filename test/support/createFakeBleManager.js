import { Platform } from "react-native";
import { BleError, BleErrorCode, State } from "react-native-ble-plx";
import { createEventEmitter } from "../../src/utils/createEventEmitter";

const STARTUP_DELAY_MS = 50;
const CONNECT_DELAY_MS = 100;
const ADVERTISING_DELAY_MS = 100;
export const SUPERVISION_TIMEOUT_MS = 4000;

export function createBleError(errorCode, androidErrorCode = null) {
  return new BleError({ errorCode, androidErrorCode }, { [errorCode]: `Fake BleError ${errorCode}` });
}

/**
 * A BleManager with one `peripheral` in range, modelled on the JavaScript, Java and Swift source of
 * react-native-ble-plx 3.5.1. Returns `{ manager, radio }`; tests cause events through `radio`.
 */
export function createFakeBleManager(peripheral) {
  const { subscribe, emit } = createEventEmitter();
  const connectErrors = [];
  let state = Platform.OS === "ios" ? State.Unknown : State.PoweredOn;
  let cancelPendingConnect = null;
  let removeScanListener = null;
  let isConnected = false;
  let isInRange = true;

  const emitDisconnect = () => emit("disconnect");
  const addListener = (eventName, listener) => ({ remove: subscribe(eventName, listener) });

  function endConnection() {
    if (isConnected) {
      isConnected = false;
      emitDisconnect();
    }
  }

  function setState(newState) {
    state = newState;
    emit("state", state);
    if (state !== State.PoweredOn) {
      endConnection();
    }
  }

  function advertise({ manufacturerHex, ...fields }) {
    const manufacturerData = manufacturerHex ? Buffer.from(manufacturerHex, "hex").toString("base64") : null;
    const defaults = { id: peripheral.id, name: null, localName: null, serviceUUIDs: null, rssi: -60 };
    emit("scan", [null, { ...defaults, manufacturerData, ...fields }]);
  }

  function connectToDevice(deviceId, { timeout }) {
    return new Promise((resolve, reject) => {
      function settle(error) {
        clearTimeout(timeoutId);
        cancelPendingConnect = null;
        isConnected = !error;
        gatt.clearDiscovery();
        if (error && Platform.OS === "android") {
          setTimeout(emitDisconnect, SUPERVISION_TIMEOUT_MS);
        }
        return error ? reject(error) : resolve({ id: deviceId });
      }
      const cancelledError = createBleError(BleErrorCode.OperationCancelled);
      const timeoutId = isInRange
        ? setTimeout(() => settle(connectErrors.shift()), CONNECT_DELAY_MS)
        : setTimeout(() => settle(cancelledError), timeout);
      cancelPendingConnect = () => settle(cancelledError);
    });
  }

  async function cancelDeviceConnection() {
    if (!isConnected && !cancelPendingConnect) {
      throw createBleError(BleErrorCode.DeviceNotConnected);
    }
    cancelPendingConnect?.();
    endConnection();
  }

  const gatt = createFakeGatt(peripheral, () => isConnected && isInRange);

  const manager = {
    ...gatt.operations,
    onStateChange(listener, shouldEmitCurrentState) {
      if (shouldEmitCurrentState) {
        Promise.resolve().then(() => listener(state));
      }
      setTimeout(() => state === State.Unknown && setState(State.PoweredOn), STARTUP_DELAY_MS);
      return addListener("state", listener);
    },
    startDeviceScan: jest.fn(async (serviceUuids, options, listener) => {
      removeScanListener = subscribe("scan", (parameters) => listener(...parameters));
      setTimeout(() => peripheral.packets.forEach(advertise), ADVERTISING_DELAY_MS);
    }),
    stopDeviceScan: jest.fn(async () => removeScanListener?.()),
    connectToDevice: jest.fn(connectToDevice),
    cancelDeviceConnection: jest.fn(cancelDeviceConnection),
    isDeviceConnected: async () => isConnected,
    onDeviceDisconnected: (deviceId, listener) => addListener("disconnect", () => listener(null, { id: deviceId })),
  };

  const radio = {
    setState,
    advertise,
    notify: (uuid, hex) => isConnected && isInRange && gatt.notify(uuid, hex),
    failScan: (error) => emit("scan", [error, null]),
    failNextConnect: (error) => connectErrors.push(error),
    /** Leaving the range is reported only after the supervision timeout. */
    setInRange(newValue) {
      isInRange = newValue;
      if (!isInRange) {
        setTimeout(endConnection, SUPERVISION_TIMEOUT_MS);
      }
    },
  };

  return { manager, radio };
}

/** The GATT operations of the manager. As in the library, each connection needs its own discovery. */
function createFakeGatt(peripheral, isConnected) {
  const { subscribe, emit: notify } = createEventEmitter();
  const encodeValue = (hex) => ({ value: hex ? Buffer.from(hex, "hex").toString("base64") : null });
  let isDiscovered = false;

  function listCharacteristics(serviceUuid) {
    if (!isConnected() || !isDiscovered) {
      throw createBleError(isConnected() ? BleErrorCode.ServicesNotDiscovered : BleErrorCode.DeviceNotConnected);
    }
    return peripheral.characteristics.filter(({ serviceUUID }) => !serviceUuid || serviceUUID === serviceUuid);
  }

  function getCharacteristic(serviceUuid, uuid) {
    const characteristic = listCharacteristics(serviceUuid).find((candidate) => candidate.uuid === uuid);
    if (!characteristic) {
      throw createBleError(BleErrorCode.CharacteristicNotFound);
    }
    return characteristic;
  }

  async function writeCharacteristic(deviceId, serviceUuid, uuid, value) {
    getCharacteristic(serviceUuid, uuid).handleWrite(Buffer.from(value, "base64").toString("hex"), notify);
  }

  const operations = {
    discoverAllServicesAndCharacteristicsForDevice: async () => (isDiscovered = true),
    servicesForDevice: async () =>
      [...new Set(listCharacteristics().map(({ serviceUUID }) => serviceUUID))].map((uuid) => ({ uuid })),
    characteristicsForDevice: async (deviceId, serviceUuid) => listCharacteristics(serviceUuid),
    readCharacteristicForDevice: jest.fn(async (deviceId, serviceUuid, uuid) =>
      encodeValue(await getCharacteristic(serviceUuid, uuid).readHex()),
    ),
    writeCharacteristicWithResponseForDevice: jest.fn(writeCharacteristic),
    writeCharacteristicWithoutResponseForDevice: jest.fn(writeCharacteristic),
    monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, listener) {
      const unsubscribe = subscribe(getCharacteristic(serviceUuid, uuid).uuid, (hex) =>
        listener(null, encodeValue(hex)),
      );
      return {
        remove() {
          unsubscribe();
          Promise.resolve().then(() => listener(createBleError(BleErrorCode.OperationCancelled), null));
        },
      };
    },
  };

  return { operations, notify, clearDiscovery: () => (isDiscovered = false) };
}
