import { createEventEmitter } from "../utils/createEventEmitter";
import { convertBleError } from "./convertBleError";
import { createBluetoothAdapter } from "./createBluetoothAdapter";
import { createDeviceSession } from "./createDeviceSession";
import { createGattClient } from "./createGattClient";
import { createScanner } from "./createScanner";
import { getProfile } from "./profiles";

/**
 * @typedef {object} SensorService
 * @property {(options: { canPrompt: boolean }) => Promise<void>} startScan Resolves once the radio scans. With
 *   `canPrompt` it asks for the permission. Rejects with a SensorError.
 * @property {() => void} stopScan
 * @property {(target: { id, name, profileId }, options: { intervalMs: number }) => Promise<Device>} connect Ends the
 *   scan and any other connection. `target` is an Advertisement or a Device. Rejects with a SensorError.
 * @property {(intervalMs: number) => Promise<void>} requestInterval A device that cannot comply keeps its interval.
 * @property {() => Promise<void>} disconnect Also cancels a pending `connect`. Never rejects, and emits no event.
 * @property {(eventName: string, listener: Function) => () => void} subscribe Returns the unsubscribe function. Events:
 *   - "advertisement": an Advertisement of a supported device, repeated during a scan.
 *   - "scanError": the SensorError that ended the scan.
 *   - "readings": the `{ channelId, value }` array of one frame, in base units; empty if it has no new valid value.
 *   - "deviceChange": the fields of the connected Device that changed.
 *   - "disconnect": the link ended without a call of `disconnect`.
 *   - "bluetoothState": "on", "off", "unauthorized" or "unsupported", from the first scan or connection on.
 *
 * @typedef {object} Advertisement
 * @property {string} id
 * @property {string} name
 * @property {string} profileId
 * @property {string} kind What the device measures, such as "thermometer".
 * @property {number} rssi
 * @property {string | null} serialNumber
 * @property {number | null} battery In percent.
 *
 * @typedef {object} Device
 * @property {string} id
 * @property {string} name
 * @property {string} profileId
 * @property {string | null} model
 * @property {string | null} serialNumber
 * @property {number | null} battery In percent.
 * @property {boolean} isSimulated
 * @property {number} updateIntervalMs
 * @property {{ id: string, measurand: string, resolution: number, probeNumber?: number }[]} channels
 */

/**
 * Creates the SensorService on react-native-ble-plx. `createBleManager` is first called by a scan or a connection,
 * because creating the manager raises the permission prompt on iOS.
 *
 * @returns {SensorService}
 */
export function createSensorService({ createBleManager }) {
  const { subscribe, emit } = createEventEmitter();
  const adapter = createBluetoothAdapter({ createBleManager, emit });
  const scanner = createScanner({ adapter, emit });
  let session = null;

  async function disconnect() {
    await session?.client.close();
  }

  async function connect(target, { intervalMs }) {
    const profile = getProfile(target.profileId);
    scanner.stopScan();
    const previousDisconnect = disconnect();
    const client = createGattClient(adapter.getManager(), target.id, () => emit("disconnect"));
    const newSession = createDeviceSession({ client, profile, target, emit });
    session = newSession;
    try {
      await previousDisconnect;
      await adapter.requireAccess({ canPrompt: false });
      return await newSession.open(intervalMs);
    } catch (error) {
      await client.close();
      throw convertBleError(error);
    }
  }

  async function requestInterval(intervalMs) {
    await session?.requestInterval(intervalMs);
  }

  return { startScan: scanner.startScan, stopScan: scanner.stopScan, connect, requestInterval, subscribe, disconnect };
}
