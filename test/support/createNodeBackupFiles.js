import fs from "node:fs";
import { openNodeDatabase } from "./openNodeDatabase";

export function createNodeBackupFiles(fileStorage) {
  const openDatabaseFile = async (path) => openNodeDatabase(fileStorage.prepareTarget(path));
  return { createDatabaseFile: openDatabaseFile, openDatabaseFile, pickFile: async () => null };
}

/** Returns the result of `pickFile` for the file at `absolutePath`, picked in the installation with `fileStorage`. */
export function createPickedFile(fileStorage, absolutePath) {
  return {
    byteCount: fs.statSync(absolutePath).size,
    copyTo: async (path) => fs.copyFileSync(absolutePath, fileStorage.prepareTarget(path)),
  };
}
