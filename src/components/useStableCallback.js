import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function that keeps its identity and calls the latest `callback`, as an event handler of memoised rows. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);

  useLayoutEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
