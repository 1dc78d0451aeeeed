import { PermissionsAndroid, Platform } from "react-native";
import { State } from "react-native-ble-plx";
import { SensorError } from "../domain/SensorError";

const ANDROID_12_API_LEVEL = 31;

// Unknown and Resetting are transient and have no entry. iOS reports Unknown until the user answers its prompt.
const BLUETOOTH_STATES = {
  [State.PoweredOn]: "on",
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "unauthorized",
  [State.Unsupported]: "unsupported",
};

async function checkAndroidPermissions({ canPrompt }) {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  if (canPrompt) {
    await PermissionsAndroid.requestMultiple(permissions);
  }
  const results = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
  return results.every(Boolean);
}

/** Owns the single BleManager, the permissions and the "bluetoothState" event. */
export function createBluetoothAdapter({ createBleManager, emit }) {
  let manager = null;

  function getManager() {
    if (!manager) {
      manager = createBleManager();
      watchBluetoothState((bluetoothState) => emit("bluetoothState", bluetoothState));
    }
    return manager;
  }

  function watchBluetoothState(listener) {
    return getManager().onStateChange((state) => state in BLUETOOTH_STATES && listener(BLUETOOTH_STATES[state]), true);
  }

  function getBluetoothState() {
    return new Promise((resolve) => {
      const subscription = watchBluetoothState((bluetoothState) => {
        subscription.remove();
        resolve(bluetoothState);
      });
    });
  }

  /** Rejects with a SensorError unless Bluetooth is on and permitted. */
  async function requireAccess({ canPrompt }) {
    // On Android the manager's state never reports a missing permission.
    if (Platform.OS === "android" && !(await checkAndroidPermissions({ canPrompt }))) {
      throw new SensorError(`Missing Bluetooth permission on API level ${Platform.Version}`, {
        reason: "unauthorized",
      });
    }
    const bluetoothState = await getBluetoothState();
    if (bluetoothState !== "on") {
      throw new SensorError(`Expected bluetoothState on, got ${bluetoothState}`, { reason: bluetoothState });
    }
  }

  return { getManager, requireAccess };
}
