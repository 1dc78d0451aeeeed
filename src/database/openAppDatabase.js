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
  const writeListeners = [];

  try {
    await migrateDatabase(connection);
    await connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON");
  } catch (error) {
    await sqliteDatabase.closeAsync();
    throw error;
  }

  async function commitOperation(operation, { isSilent = false } = {}) {
    const obsoletePaths = [];
    const removeFileAfterCommit = (path) => obsoletePaths.push(path);
    const result = await runTransaction(connection, () =>
      operation({ ...connection, createId, removeFileAfterCommit }),
    );
    // The transaction is committed, so a file that cannot be removed must not make the write appear failed.
    await Promise.allSettled(obsoletePaths.map((path) => fileStorage.remove(path)));
    if (!isSilent) {
      writeListeners.forEach((listener) => listener());
    }
    return result;
  }

  return {
    /** Runs `operation(connection)` without a transaction. */
    read: (operation) => enqueue(() => operation(connection)),
    /**
     * Runs `operation(connection)` in a transaction; `connection` also has `createId` and `removeFileAfterCommit`.
     * A frequent write that no query shows, such as a sample flush, passes `{ isSilent: true }` to skip the listeners.
     */
    write: (operation, options) => enqueue(() => commitOperation(operation, options)),
    subscribeToWrites: (listener) => writeListeners.push(listener),
    close: () => enqueue(() => sqliteDatabase.closeAsync()),
  };
}
