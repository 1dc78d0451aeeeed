import { createContext, use } from "react";
import { useStore } from "zustand";

/** Holds the store of `createRunnerStore`. */
export const RunnerStoreContext = createContext(null);

/** Holds the result of `getJob`, which outlives the header of each step. */
export const JobContext = createContext(null);

/** Holds the result of `usePointActions`, which outlives the panel of each step. */
export const PointActionsContext = createContext([]);

export function useRunnerStore(selector) {
  return useStore(use(RunnerStoreContext), selector);
}

export function useRunnerActions() {
  return useRunnerStore((state) => state.actions);
}

/** Selects from the recorder of the current step, which must be a timed step in sensor mode. */
export function useRecorderStore(selector) {
  const recorder = useRunnerStore((state) => state.recorder);
  return useStore(recorder, selector);
}
