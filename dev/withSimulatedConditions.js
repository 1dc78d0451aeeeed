import { yieldToEventLoop } from "../src/utils/cancellation";

/** Wraps `services` so that they report the faults and limits that are set in `simulatedDevice`. */
export function withSimulatedConditions(services, simulatedDevice) {
  const { fileStorage, printService, sharingService, mailService, photoService } = services;
  const getConditions = simulatedDevice.getState;

  function failWhen(conditionName, operation) {
    return async (...parameters) => {
      if (getConditions()[conditionName]) {
        throw new Error(`Simulated failure: ${conditionName} is true`);
      }
      return operation(...parameters);
    };
  }

  function stallWhile(conditionName, operation) {
    return async (...parameters) => {
      while (getConditions()[conditionName]) {
        await yieldToEventLoop();
      }
      return operation(...parameters);
    };
  }

  function limitPermission(getStatus) {
    return async (source) => (getConditions()[`${source}Permission`] === "denied" ? "denied" : getStatus(source));
  }

  function limitAvailability(service) {
    return { ...service, isAvailable: async () => getConditions().isSharingAvailable && service.isAvailable() };
  }

  async function openDatabase() {
    const sqliteDatabase = await services.openDatabase();
    const getAllAsync = failWhen("isReadingFailing", (sql, parameters) => sqliteDatabase.getAllAsync(sql, parameters));
    return Object.assign(Object.create(sqliteDatabase), {
      runAsync: failWhen("isWritingFailing", (sql, parameters) => sqliteDatabase.runAsync(sql, parameters)),
      getAllAsync: stallWhile("isReadingStalled", getAllAsync),
    });
  }

  return {
    ...services,
    openDatabase,
    fileStorage: {
      ...fileStorage,
      openReader: stallWhile("isFileAccessStalled", (path) => fileStorage.openReader(path)),
      getFreeByteCount: async () => Math.min(getConditions().freeByteCount, await fileStorage.getFreeByteCount()),
    },
    printService: { printToFile: failWhen("isPrintingFailing", printService.printToFile) },
    sharingService: limitAvailability(sharingService),
    mailService: limitAvailability(mailService),
    photoService: {
      ...photoService,
      getPermission: limitPermission(photoService.getPermission),
      requestPermission: limitPermission(photoService.requestPermission),
    },
  };
}
