import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { CancellationError, yieldToEventLoop } from "../utils/cancellation";
import { useAppContext, useMessageStore } from "./AppContext";

/**
 * Wraps an asynchronous user action. `run(...parameters)` ignores calls while one is in progress, shows a failure as a
 * message (`errorKey` for an unexpected one), never rejects, and resolves to whether the action completed.
 * With `isDeferred`, an action that begins with a long render starts one frame later, after its spinner, unless the
 * user has left by then.
 */
export function useAction(action, { errorKey, isDeferred = false } = {}) {
  const showError = useMessageStore((state) => state.showError);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has re-rendered.
  const isLocked = useRef(false);
  // Most callers use only `run`, and their screens need not re-render before and after each action.
  const isStateObserved = useRef(false);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // React Compiler skips this hook, because it supports neither `finally` nor a getter.
  const run = useCallback(
    async (...parameters) => {
      if (isLocked.current) {
        return false;
      }
      isLocked.current = true;
      setIsRunning(isStateObserved.current);
      try {
        if (isDeferred) {
          await yieldToEventLoop();
          if (!isMounted.current) {
            return false;
          }
        }
        await action(...parameters);
        return true;
      } catch (error) {
        if (!(error instanceof CancellationError)) {
          showError(error, errorKey);
        }
        return false;
      } finally {
        isLocked.current = false;
        setIsRunning(false);
      }
    },
    [action, errorKey, isDeferred, showError],
  );

  return useMemo(
    () => ({
      run,
      get isRunning() {
        isStateObserved.current = true;
        return isRunning;
      },
    }),
    [run, isRunning],
  );
}

/** A `useAction` that runs `operation(connection, ...parameters)` in a transaction, then `onSuccess(result)`. */
export function useDatabaseMutation(operation, { onSuccess } = {}) {
  const { database } = useAppContext();

  return useAction(async (...parameters) => {
    const result = await database.write((connection) => operation(connection, ...parameters));
    await onSuccess?.(result);
  });
}
