import { useEffect, useState } from "react";
import { UserFacingError } from "../domain/UserFacingError";
import { createRecorder } from "../recording/createRecorder";
import { useAppContext } from "./AppContext";
import { subscribeToAppState } from "./subscribeToAppState";

function hasWriteJustFailed(state, previousState) {
  const hasFlushFailed = state.isFlushFailing && !previousState.isFlushFailing;
  return hasFlushFailed || (state.status === "saveFailed" && previousState.status !== "saveFailed");
}

function createWriteError({ status }) {
  return new UserFacingError(`Writing samples failed in recorder status ${status}`, {
    messageKey: status === "saveFailed" ? "pointResult:recorder.saveFailed" : "pointResult:recorder.flushFailed",
    articleId: "storage",
  });
}

/**
 * Returns a recorder store for the lifetime of the component. `options` are those of createRecorder and are read once.
 * Unmounting stores the samples and leaves the run interrupted.
 */
export function useRecorder(options) {
  const { database, stores } = useAppContext();
  const [recorder] = useState(() => createRecorder({ database, sensorStore: stores.sensorStore, ...options }));

  useEffect(() => {
    const { enterBackground, enterForeground } = recorder.getState();
    const unsubscribe = subscribeToAppState({ onBackground: enterBackground, onForeground: enterForeground });
    enterForeground();
    return () => {
      unsubscribe();
      enterBackground();
    };
  }, [recorder]);

  useEffect(
    () =>
      recorder.subscribe((state, previousState) => {
        if (hasWriteJustFailed(state, previousState)) {
          stores.messageStore.getState().showError(createWriteError(state));
        }
      }),
    [recorder, stores],
  );

  return recorder;
}
