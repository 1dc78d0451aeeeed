import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { prepareTargetFile } from "./fileStorage";

// expo-sqlite parses "<directory>/<name>" as a URI on both platforms, so the name must stay percent-encoded.
function openDatabaseFile(path) {
  const { uri } = prepareTargetFile(path);
  const nameIndex = uri.lastIndexOf("/") + 1;
  return openDatabaseAsync(uri.slice(nameIndex), { useNewConnection: true }, uri.slice(0, nameIndex));
}

/** @type {import("./types").BackupFiles} */
export const backupFiles = {
  createDatabaseFile: openDatabaseFile,
  openDatabaseFile,

  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
    if (canceled) {
      return null;
    }
    return { byteCount: file.size, copyTo: (path) => file.copy(prepareTargetFile(path), { overwrite: true }) };
  },
};
