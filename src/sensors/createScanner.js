import { Buffer } from "buffer";
import { Platform } from "react-native";
import { ScanMode } from "react-native-ble-plx";
import { waitForDelay } from "../utils/timers";
import { convertBleError } from "./convertBleError";
import { identifyDevice } from "./profiles";

const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

// Android refuses a sixth scan start within 30 s. The window has a margin for the latency of the native call.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31_000;

const EMPTY_PACKET = { name: "", manufacturerData: Buffer.alloc(0), serviceUuids: [], rssi: -100 };

/** The name, the manufacturer data and the services can each arrive in a packet of their own. */
function mergePacket(previous, { localName, name, manufacturerData, serviceUUIDs, rssi }) {
  return {
    // `name` is the system's cached name, which can differ from the advertised one.
    name: (localName || previous.name || name || "").trim(),
    manufacturerData: manufacturerData ? Buffer.from(manufacturerData, "base64") : previous.manufacturerData,
    serviceUuids: [...new Set([...previous.serviceUuids, ...(serviceUUIDs ?? [])])],
    // iOS reports 127 for an unknown RSSI.
    rssi: rssi < 0 ? rssi : previous.rssi,
  };
}

/** Scans without a service filter, because several instruments advertise no service. */
export function createScanner({ adapter, emit }) {
  let startTimesMs = [];
  let currentScanId = 0;
  let isScanning = false;

  async function waitForStartQuota() {
    const delayMs = startTimesMs[0] + START_WINDOW_MS - performance.now();
    if (Platform.OS === "android" && startTimesMs.length === MAX_START_COUNT && delayMs > 0) {
      await waitForDelay(delayMs);
    }
  }

  function createScanListener() {
    const packets = new Map();

    return (error, scannedDevice) => {
      if (error) {
        stopScan();
        emit("scanError", convertBleError(error));
        return;
      }
      const packet = mergePacket(packets.get(scannedDevice.id) ?? EMPTY_PACKET, scannedDevice);
      packets.set(scannedDevice.id, packet);
      const identity = identifyDevice(packet);
      if (identity) {
        emit("advertisement", { ...identity, id: scannedDevice.id, rssi: packet.rssi });
      }
    };
  }

  async function startScan({ canPrompt }) {
    stopScan();
    const scanId = currentScanId;
    try {
      await adapter.requireAccess({ canPrompt });
      await waitForStartQuota();
      if (scanId === currentScanId) {
        isScanning = true;
        startTimesMs = [...startTimesMs, performance.now()].slice(-MAX_START_COUNT);
        await adapter.getManager().startDeviceScan([], SCAN_OPTIONS, createScanListener());
      }
    } catch (error) {
      throw convertBleError(error);
    }
  }

  function stopScan() {
    currentScanId++;
    if (isScanning) {
      isScanning = false;
      adapter.getManager().stopDeviceScan();
    }
  }

  return { startScan, stopScan };
}
