/**
 * Wraps `services` so that `failWriteAt(writeIndex)` makes one later write fail: a statement, a transaction command or
 * a file operation, counted from 0. `failWriteAt(null)` withdraws a fault that has not occurred.
 */
export function withWriteFaults(services) {
  const { fileStorage, printService } = services;
  let remainingWriteCount = null;

  function addFault(operation) {
    return async (...parameters) => {
      if (remainingWriteCount !== null && remainingWriteCount-- === 0) {
        remainingWriteCount = null;
        throw new Error("Injected write failure");
      }
      return operation(...parameters);
    };
  }

  async function openDatabase() {
    const sqliteDatabase = await services.openDatabase();
    const { runAsync, execAsync } = sqliteDatabase;
    // SQLite's ROLLBACK fails only if no transaction is active any more.
    const executeScript = (sql) => (sql === "ROLLBACK" ? execAsync(sql) : addFault(execAsync)(sql));
    return Object.assign(Object.create(sqliteDatabase), { runAsync: addFault(runAsync), execAsync: executeScript });
  }

  async function openWriter(path) {
    const writer = await fileStorage.openWriter(path);
    return { ...writer, write: addFault(writer.write) };
  }

  return {
    services: {
      ...services,
      openDatabase,
      printService: { printToFile: addFault(printService.printToFile) },
      fileStorage: {
        ...fileStorage,
        writeFile: addFault(fileStorage.writeFile),
        move: addFault(fileStorage.move),
        copy: addFault(fileStorage.copy),
        openWriter: addFault(openWriter),
      },
    },
    failWriteAt(writeIndex) {
      remainingWriteCount = writeIndex;
    },
  };
}
