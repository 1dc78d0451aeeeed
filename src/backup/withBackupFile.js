import { TEMPORARY_DIRECTORY } from "../domain/filePaths";
import { assertFreeSpace } from "../domain/storageSpace";
import { UserFacingError } from "../domain/UserFacingError";
import { throwIfCancelled } from "../utils/cancellation";
import { checkFileHeader } from "./checkFileHeader";
import { createFileConnection } from "./createFileConnection";
import { createBackupError } from "./errors";
import { listTableDefinitions, prepareFileContent } from "./prepareFileContent";

const IMPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/import`;
const COPY_PATH = `${IMPORT_DIRECTORY}/source.db`;

// The temporary copy and the imported data exist at the same time.
const REQUIRED_SPACE_FACTOR = 2;

/** Copies and checks a picked file, runs `operation(source)` on a connection to the copy, and removes the copy. */
export async function withBackupFile({ services, database }, { pickedFile, signal }, operation) {
  const { fileStorage, backupFiles } = services;
  const expectedTables = await database.read(listTableDefinitions);
  let sqliteDatabase = null;

  function rethrowAsDamaged(error) {
    throwIfCancelled(signal);
    throw error instanceof UserFacingError ? error : createBackupError("damaged", error.message, { cause: error });
  }

  await assertFreeSpace(fileStorage, pickedFile.byteCount * REQUIRED_SPACE_FACTOR, "backup:errors.noSpace");
  try {
    await pickedFile.copyTo(COPY_PATH);
    await checkFileHeader(fileStorage, COPY_PATH);
    sqliteDatabase = await backupFiles.openDatabaseFile(COPY_PATH);
    const source = createFileConnection(sqliteDatabase, signal);
    await prepareFileContent(source, expectedTables).catch(rethrowAsDamaged);
    return await operation(source);
  } finally {
    await sqliteDatabase?.closeAsync();
    await fileStorage.remove(IMPORT_DIRECTORY);
  }
}
