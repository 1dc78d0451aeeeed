import { QueryClient } from "@tanstack/react-query";
import { failInterruptedExportRuns } from "../database/exportRuns";
import { openAppDatabase } from "../database/openAppDatabase";
import { getSettings } from "../database/settings";
import { TEMPORARY_DIRECTORY } from "../domain/filePaths";
import { resolveLocale } from "../locales/i18n";
import { createChartCaptureStore } from "./createChartCaptureStore";
import { createExportStore } from "./createExportStore";
import { createMessageStore } from "./createMessageStore";
import { createSensorStore } from "./createSensorStore";
import { createTaskStore } from "./createTaskStore";
import { subscribeToAppState } from "./subscribeToAppState";

const QUERY_DEFAULTS = {
  networkMode: "always",
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
  refetchOnWindowFocus: false,
  // By default only the fields that have been read cause a render, and a screen's content reads them a frame late.
  notifyOnChangeProps: ["data", "error", "status", "isPlaceholderData"],
};

function createQueryClient(database) {
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  database.subscribeToWrites(() => queryClient.invalidateQueries());
  return queryClient;
}

function createStores({ services, database }) {
  return {
    messageStore: createMessageStore(),
    sensorStore: createSensorStore({ sensorService: services.sensorService, database }),
    chartCaptureStore: createChartCaptureStore({ services, database }),
    exportStore: createExportStore({ services, database }),
    backupStore: createTaskStore("backup"),
    reportStore: createTaskStore("report"),
  };
}

/** Reconnects the last device and reports the app state to the sensor store. Returns the function that ends both. */
function startSensor(sensorStore) {
  const { reconnectLastDevice, enterBackground, enterForeground, dispose } = sensorStore.getState();
  const unsubscribe = subscribeToAppState({ onBackground: enterBackground, onForeground: enterForeground });
  reconnectLastDevice();

  return function stopSensor() {
    unsubscribe();
    dispose();
  };
}

/** Switches `i18n` to the stored language setting. */
export async function applyLanguageSetting({ services, database }, i18n) {
  const { language } = await database.read(getSettings);
  await i18n.changeLanguage(resolveLocale(language, services.systemSettings.getLocale().languageTag));
}

/** Removes what a killed export, backup or print left behind. A failure here must not lock users out of their data. */
function cleanUpInterruptedTasks({ services, database }) {
  return Promise.allSettled([
    services.fileStorage.remove(TEMPORARY_DIRECTORY),
    database.write(failInterruptedExportRuns),
  ]);
}

/** Opens the database and creates the value of AppContext. */
export async function startApp(services, i18n) {
  const database = await openAppDatabase(services);
  try {
    await applyLanguageSetting({ services, database }, i18n);
  } catch (error) {
    await database.close();
    throw error;
  }
  await cleanUpInterruptedTasks({ services, database });
  const stores = createStores({ services, database });
  const queryClient = createQueryClient(database);
  const stopSensor = startSensor(stores.sensorStore);

  function stopApp() {
    stopSensor();
    queryClient.clear();
    return database.close();
  }

  return { services, database, stores, queryClient, stopApp };
}
