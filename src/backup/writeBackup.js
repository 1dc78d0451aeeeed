import { runTransaction } from "../database/connection";
import { migrateDatabase } from "../database/migrations";
import { getSettings } from "../database/settings";
import { sanitizeFileName, TEMPORARY_DIRECTORY } from "../domain/filePaths";
import { assertFreeSpace } from "../domain/storageSpace";
import { throwIfCancelled } from "../utils/cancellation";
import { createFileConnection } from "./createFileConnection";
import { APPLICATION_ID, BACKUP_TABLES, FILE_EXTENSION } from "./format";
import { copyJobRows, listJobFilePaths } from "./jobRows";
import { forEachPage, resolveScope } from "./scopes";
import { storeFile } from "./storedFiles";

const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;

/** Returns `{ path, byteCount }` for each file of the content. A missing file must not prevent a backup of the rest. */
async function listExistingFiles(source, fileStorage, { jobIds, filters }, signal) {
  const files = [];
  async function addFile(path) {
    const byteCount = await fileStorage.getSize(path);
    if (byteCount !== null) {
      files.push({ path, byteCount });
    }
  }

  const { logoPath } = await getSettings(source);
  if (filters.settings && logoPath) {
    await addFile(logoPath);
  }
  for (const jobId of jobIds) {
    throwIfCancelled(signal);
    for (const path of await listJobFilePaths(source, jobId)) {
      await addFile(path);
    }
  }
  return files;
}

async function estimateByteCount(source, files) {
  const { databaseByteCount } = await source.getFirst(
    "SELECT page_count * page_size AS database_byte_count FROM pragma_page_count, pragma_page_size",
  );
  return files.reduce((byteCount, file) => byteCount + file.byteCount, databaseByteCount);
}

async function copyContent({ source, target, fileStorage, onProgress }, { filters, jobIds, files }) {
  for (const [tableName, filter] of Object.entries(filters)) {
    await forEachPage(source, tableName, filter, (rows) => target.insertRows(tableName, rows));
  }
  const steps = [
    ...jobIds.map((jobId) => () => copyJobRows(source, target, jobId)),
    ...files.map((file) => () => storeFile(target, fileStorage, file)),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    onProgress?.((index + 1) / steps.length);
  }
}

/**
 * Writes the content of `scope` (see `resolveScope`) to a temporary backup file named after `name`, and returns its
 * path. It holds the database queue throughout, so the file is a consistent snapshot. `onProgress` receives 0 to 1.
 */
export function writeBackup({ services, database }, { scope = {}, name, signal, onProgress }) {
  const { fileStorage, backupFiles } = services;
  const outputPath = `${OUTPUT_DIRECTORY}/${sanitizeFileName(name)}.${FILE_EXTENSION}`;

  async function writeSnapshot(source) {
    const content = await resolveScope(source, scope);
    const files = await listExistingFiles(source, fileStorage, content, signal);
    await fileStorage.remove(OUTPUT_DIRECTORY);
    await assertFreeSpace(fileStorage, await estimateByteCount(source, files), "backup:errors.noSpace");

    const sqliteDatabase = await backupFiles.createDatabaseFile(outputPath);
    const target = createFileConnection(sqliteDatabase, signal);
    try {
      await migrateDatabase(target);
      await target.executeScript(`PRAGMA application_id = ${APPLICATION_ID}; ${BACKUP_TABLES}`);
      await runTransaction(target, () =>
        copyContent({ source, target, fileStorage, onProgress }, { ...content, files }),
      );
    } finally {
      await sqliteDatabase.closeAsync();
    }
    return outputPath;
  }

  return database.read(writeSnapshot).catch(async (error) => {
    await fileStorage.remove(OUTPUT_DIRECTORY);
    throw error;
  });
}
