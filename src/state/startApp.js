import { QueryClient } from "@tanstack/react-query";
import { openAppDatabase } from "../database/openAppDatabase";
import { getSettings } from "../database/settings";
import { TEMPORARY_DIRECTORY } from "../domain/filePaths";
import { resolveLocale } from "../locales/i18n";
import { createMessageStore } from "./createMessageStore";
import { createSensorStore } from "./createSensorStore";
import { createTaskStore } from "./createTaskStore";

const QUERY_DEFAULTS = {
  networkMode: "always",
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
  refetchOnWindowFocus: false,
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
    exportStore: createTaskStore("export"),
    backupStore: createTaskStore("backup"),
    reportStore: createTaskStore("report"),
  };
}

/** Switches `i18n` to the stored language setting. */
export async function applyLanguageSetting({ services, database }, i18n) {
  const { language } = await database.read(getSettings);
  await i18n.changeLanguage(resolveLocale(language, services.systemSettings.getLocale().languageTag));
}

/** Removes what a killed export, backup or print left behind. A failure here must not lock users out of their data. */
function cleanUpInterruptedTasks({ services }) {
  return Promise.allSettled([services.fileStorage.remove(TEMPORARY_DIRECTORY)]);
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
  stores.sensorStore.getState().reconnectLastDevice();
  return { services, database, stores, queryClient: createQueryClient(database) };
}

export function stopApp({ database, stores, queryClient }) {
  stores.sensorStore.getState().dispose();
  queryClient.clear();
  return database.close();
}
