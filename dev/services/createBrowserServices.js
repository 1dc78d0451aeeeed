import "./coveredScreens.css";
import { randomUUID } from "expo-crypto";
import { launchImageLibraryAsync } from "expo-image-picker";
import { captureRef } from "react-native-view-shot";
import { addPageMargins } from "../../src/services/addPageMargins";
import { openDatabase } from "../../src/services/openDatabase";
import { resizeImage } from "../../src/services/resizeImage";
import { systemSettings } from "../../src/services/systemSettings";
import { BrowserPdfView } from "./BrowserPdfView";
import { createBrowserBackupFiles } from "./createBrowserBackupFiles";
import { createBrowserFileStorage } from "./createBrowserFileStorage";
import { FakeCameraView } from "./FakeCameraView";

const isAvailable = async () => true;
const getPermission = async () => "granted";

async function pickImages(maxCount) {
  const { canceled, assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
  return canceled ? [] : assets.map((asset) => asset.uri);
}

/** Creates every service but the sensor. `logEvent` receives the system actions that a browser cannot perform. */
export async function createBrowserServices({ logEvent }) {
  const fileStorage = await createBrowserFileStorage();

  async function storeResponse(response, outputPath) {
    if (!response.ok) {
      throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`);
    }
    await fileStorage.writeFile(outputPath, await response.blob());
  }

  async function printToFile(html, outputPath, marginsPt) {
    const response = await fetch("/preview/print", { method: "POST", body: addPageMargins(html, marginsPt) });
    await storeResponse(response, outputPath);
  }

  async function saveResizedImage(sourceUri, outputPath, options) {
    await storeResponse(await fetch(await resizeImage(sourceUri, options)), outputPath);
  }

  async function captureView(viewRef, outputPath) {
    await storeResponse(await fetch(await captureRef(viewRef, { format: "png", result: "data-uri" })), outputPath);
  }

  async function downloadFile(path) {
    const link = document.createElement("a");
    link.href = fileStorage.getUri(path);
    link.download = path.split("/").at(-1);
    link.click();
  }

  async function composeMail({ recipients, subject, attachmentPath }) {
    logEvent(`E-mail to [${recipients.join(", ")}]: ${subject}`);
    await downloadFile(attachmentPath);
  }

  return {
    openDatabase,
    createId: randomUUID,
    fileStorage,
    backupFiles: createBrowserBackupFiles(fileStorage),
    printService: { printToFile },
    sharingService: { isAvailable, shareFile: downloadFile },
    mailService: { isAvailable, composeMail },
    photoService: { getPermission, requestPermission: getPermission, pickImages, saveResizedImage },
    systemSettings: {
      ...systemSettings,
      openAppSettings: async () => logEvent("Opened the app settings"),
      openBluetoothSettings: async () => logEvent("Opened the Bluetooth settings"),
      openLocationSettings: async () => logEvent("Opened the location settings"),
      openUrl: async (url) => logEvent(`Opened ${url}`),
    },
    captureView,
    PdfView: BrowserPdfView,
    CameraView: FakeCameraView,
  };
}
