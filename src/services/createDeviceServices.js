import { randomUUID } from "expo-crypto";
import { BleManager } from "react-native-ble-plx";
import { createSensorService } from "../sensors/SensorService";
import { backupFiles } from "./backupFiles";
import { CameraView } from "./CameraView";
import { captureView } from "./captureView";
import { fileStorage } from "./fileStorage";
import { mailService } from "./mailService";
import { openDatabase } from "./openDatabase";
import { PdfView } from "./PdfView";
import { photoService } from "./photoService";
import { printService } from "./printService";
import { sharingService } from "./sharingService";
import { systemSettings } from "./systemSettings";

/** @returns {import("./types").Services} */
export function createDeviceServices() {
  return {
    sensorService: createSensorService({ createBleManager: () => new BleManager() }),
    openDatabase,
    createId: randomUUID,
    fileStorage,
    backupFiles,
    printService,
    sharingService,
    mailService,
    photoService,
    systemSettings,
    captureView,
    PdfView,
    CameraView,
  };
}
