import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { createNodeBackupFiles } from "./createNodeBackupFiles";
import { createNodeFileStorage } from "./createNodeFileStorage";
import { openNodeDatabase } from "./openNodeDatabase";
import { createChromiumPrintService, createFakePrintService } from "./pdfTools";

const ENGLISH_LOCALE = { languageTag: "en-GB", decimalSeparator: ".", timeZone: "Europe/Berlin" };

/** Creates the storage and print services on real files below `directory`. Tests and benchmarks share them. */
export function createNodeServices(directory, { isPrintingWithChromium = false, locale = ENGLISH_LOCALE } = {}) {
  const documentDirectory = path.join(directory, "documents");
  fs.mkdirSync(documentDirectory, { recursive: true });
  const fileStorage = createNodeFileStorage(documentDirectory);

  return {
    openDatabase: async () => openNodeDatabase(path.join(directory, "gaugebook.db")),
    createId: randomUUID,
    fileStorage,
    backupFiles: createNodeBackupFiles(fileStorage),
    printService: isPrintingWithChromium
      ? createChromiumPrintService(fileStorage)
      : createFakePrintService(fileStorage),
    systemSettings: { appVersion: "1.2.3", getLocale: () => locale },
  };
}
