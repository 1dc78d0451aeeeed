import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "gaugebook.db";

const BUSY_TIMEOUT_MS = 5000;

/**
 * When Android recreates the activity, as after a change of text size, the app starts again while its previous
 * connection is still closing. A cached connection would be shared, and released when the old object is collected.
 */
export async function openDatabase() {
  const sqliteDatabase = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  await sqliteDatabase.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return sqliteDatabase;
}
