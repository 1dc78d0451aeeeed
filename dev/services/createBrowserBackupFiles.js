import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

function selectFile() {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** A browser's SQLite has no file paths, so these databases are in memory and serialized to and from `fileStorage`. */
export function createBrowserBackupFiles(fileStorage) {
  return {
    async createDatabaseFile(path) {
      const sqliteDatabase = await openDatabaseAsync(":memory:", { useNewConnection: true });
      return Object.assign(Object.create(sqliteDatabase), {
        async closeAsync() {
          await fileStorage.writeFile(path, await sqliteDatabase.serializeAsync());
          await sqliteDatabase.closeAsync();
        },
      });
    },

    openDatabaseFile: async (path) => deserializeDatabaseAsync(await fileStorage.readBytes(path)),

    async pickFile() {
      const file = await selectFile();
      return file && { byteCount: file.size, copyTo: (path) => fileStorage.writeFile(path, file) };
    },
  };
}
