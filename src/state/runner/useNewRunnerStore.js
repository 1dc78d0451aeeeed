import { useEffect, useState } from "react";
import { setCurrentJobPoint } from "../../database/jobPoints";
import { useAppContext } from "../AppContext";
import { subscribeToAppState } from "../subscribeToAppState";
import { createRunnerStore } from "./createRunnerStore";

/** Returns a runner store for the lifetime of the component. Unmounting stores the samples of an open run. */
export function useNewRunnerStore(initialState) {
  const { services, database, stores } = useAppContext();
  const { sensorStore, messageStore } = stores;
  const [store] = useState(() =>
    createRunnerStore({ services, database, sensorStore, initialState, onError: messageStore.getState().showError }),
  );

  useEffect(() => store.getState().actions.activate(), [store]);

  useEffect(() => {
    const { suspend, resume } = store.getState().actions;
    return subscribeToAppState({ onBackground: suspend, onForeground: resume });
  }, [store]);

  useEffect(() => {
    const { id, jobId } = store.getState().jobPoint;
    // A failure needs no message, because the first answered step stores the position again.
    database.write((connection) => setCurrentJobPoint(connection, jobId, id)).catch(() => {});
  }, [database, store]);

  return store;
}
