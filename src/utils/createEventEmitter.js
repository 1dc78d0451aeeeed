import { memoizeByKey } from "./memoizeByKey";

export function createEventEmitter() {
  const getListeners = memoizeByKey(() => new Set());

  return {
    /** Returns the function that removes `listener`. */
    subscribe(eventName, listener) {
      getListeners(eventName).add(listener);
      return () => {
        getListeners(eventName).delete(listener);
      };
    },
    emit(eventName, payload) {
      // The copy keeps a listener that is added during this event from receiving it.
      [...getListeners(eventName)].forEach((listener) => listener(payload));
    },
  };
}
