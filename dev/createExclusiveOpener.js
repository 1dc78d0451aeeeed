/**
 * Wraps `openDatabase` so that it waits until the previous connection is closed. expo-sqlite shares one native
 * connection for each file, which the app that is shutting down would close under the sample data loader.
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
