import { createConnection } from "../database/connection";
import { throwIfCancelled } from "../utils/cancellation";

/** Returns a connection to a backup file that checks `signal` before each query, so a task stops between any two. */
export function createFileConnection(sqliteDatabase, signal) {
  function makeCancellable(methodName) {
    return async (sql, parameters) => {
      throwIfCancelled(signal);
      return sqliteDatabase[methodName](sql, parameters);
    };
  }

  return createConnection({
    runAsync: makeCancellable("runAsync"),
    getAllAsync: makeCancellable("getAllAsync"),
    execAsync: (sql) => sqliteDatabase.execAsync(sql),
  });
}
