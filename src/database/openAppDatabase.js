import { createTaskQueue } from "../utils/createTaskQueue";
import { createConnection, runTransaction } from "./connection";
import { migrateDatabase } from "./migrations";

/**
 * Opens and migrates the app's database. All access goes through one queue on one connection, because overlapping
 * transactions on a shared connection commit each other's statements. A queued operation must therefore never await
 * another `read` or `write`.
 */
export async function openAppDatabase({ openDatabase, createId, fileStorage }) {
  const sqliteDatabase = await openDatabase();
  const connection = createConnection(sqliteDatabase);
  const enqueue = createTaskQueue();

  try {
    await migrateDatabase(connection);
    await connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON");
  } catch (error) {
    await sqliteDatabase.closeAsync();
    throw error;
  }

  async function commitOperation(operation) {
    const obsoletePaths = [];
    const removeFileAfterCommit = (path) => obsoletePaths.push(path);
    const result = await runTransaction(connection, () =>
      operation({ ...connection, createId, removeFileAfterCommit }),
    );
    // The transaction is committed, so a file that cannot be removed must not make the write appear failed.
    await Promise.allSettled(obsoletePaths.map((path) => fileStorage.remove(path)));
    return result;
  }

  return {
    /** Runs `operation(connection)` without a transaction. */
    read: (operation) => enqueue(() => operation(connection)),
    /** Runs `operation(connection)` in a transaction; `connection` also has `createId` and `removeFileAfterCommit`. */
    write: (operation) => enqueue(() => commitOperation(operation)),
    close: () => enqueue(() => sqliteDatabase.closeAsync()),
  };
}
