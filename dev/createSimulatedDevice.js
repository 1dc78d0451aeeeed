import { createStore } from "zustand/vanilla";

export const DEFAULT_FREE_BYTE_COUNT = 64e9;

/** The conditions of the phone that the stand-ins report. The control panel and the tests change them. */
export function createSimulatedDevice() {
  return createStore(() => ({
    freeByteCount: DEFAULT_FREE_BYTE_COUNT,
    cameraPermission: "granted",
    libraryPermission: "granted",
    isSharingAvailable: true,
    isCameraFailing: false,
    isFileAccessStalled: false,
    isPrintingFailing: false,
    isReadingFailing: false,
    isReadingStalled: false,
    isWritingFailing: false,
  }));
}
