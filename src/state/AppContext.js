import { createContext, use } from "react";
import { useStore } from "zustand";

/** Holds the result of `startApp`: `{ services, database, stores }`. */
export const AppContext = createContext(null);

export function useAppContext() {
  return use(AppContext);
}

export function useSensorStore(selector) {
  return useStore(useAppContext().stores.sensorStore, selector);
}

export function useMessageStore(selector) {
  return useStore(useAppContext().stores.messageStore, selector);
}
