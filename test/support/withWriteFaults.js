/**
 * Wraps `services` so that `failWriteAt(writeIndex)` makes one later write fail: a statement, a transaction command or
 * a file operation, counted from 0. `failWriteAt(null)` withdraws a fault that has not occurred. With `isKill`, every
 * write and removal after it fails too, as in a process that no longer runs.
 */
export function withWriteFaults(services) {
  const { backupFiles, fileStorage, printService } = services;
  let pendingFault = null;
  let faultCount = 0;
  let isKilled = false;

  function addKillFault(operation) {
    return async (...parameters) => {
      if (isKilled) {
        throw new Error("Injected kill");
      }
      return operation(...parameters);
    };
  }

  function addFault(operation) {
    return addKillFault((...parameters) => {
      if (pendingFault && pendingFault.remainingWriteCount-- === 0) {
        isKilled = pendingFault.isKill;
        pendingFault = null;
        faultCount++;
        throw new Error("Injected write failure");
      }
      return operation(...parameters);
    });
  }

  function addDatabaseFaults(sqliteDatabase) {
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
      openDatabase: async () => addDatabaseFaults(await services.openDatabase()),
      backupFiles: {
        ...backupFiles,
        createDatabaseFile: async (path) => addDatabaseFaults(await backupFiles.createDatabaseFile(path)),
      },
      printService: { printToFile: addFault(printService.printToFile) },
      fileStorage: {
        ...fileStorage,
        writeFile: addFault(fileStorage.writeFile),
        move: addFault(fileStorage.move),
        copy: addFault(fileStorage.copy),
        openWriter: addFault(openWriter),
        remove: addKillFault(fileStorage.remove),
      },
    },
    failWriteAt(writeIndex, { isKill = false } = {}) {
      pendingFault = writeIndex === null ? null : { remainingWriteCount: writeIndex, isKill };
    },
    getFaultCount: () => faultCount,
    isKilled: () => isKilled,
  };
}
