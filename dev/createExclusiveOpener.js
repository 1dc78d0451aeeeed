/**
 * Wraps `openDatabase` so that it waits until the previous connection is closed. In a browser all connections run on
 * one thread, so `busy_timeout` cannot wait for the last write of the app that is shutting down.
 */
export function createExclusiveOpener(openDatabase) {
  let previousClose = Promise.resolve();

  return async function openDatabaseExclusively() {
    await previousClose;
    const sqliteDatabase = await openDatabase();
    let resolveClose;
    previousClose = new Promise((resolve) => {
      resolveClose = resolve;
    });
    return Object.assign(Object.create(sqliteDatabase), {
      closeAsync: () => sqliteDatabase.closeAsync().finally(resolveClose),
    });
  };
}
