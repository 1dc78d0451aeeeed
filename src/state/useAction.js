import { useRef, useState } from "react";
import { CancellationError } from "../utils/cancellation";
import { useAppContext, useMessageStore } from "./AppContext";

/**
 * Wraps an asynchronous user action. `run(...parameters)` ignores calls while one is in progress, shows a failure as a
 * message (`errorKey` for an unexpected one), never rejects, and resolves to whether the action completed.
 */
export function useAction(action, { errorKey } = {}) {
  const showError = useMessageStore((state) => state.showError);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has re-rendered.
  const isLocked = useRef(false);
  // Most callers use only `run`, and their screens need not re-render before and after each action.
  const isStateObserved = useRef(false);

  async function run(...parameters) {
    if (isLocked.current) {
      return false;
    }
    isLocked.current = true;
    setIsRunning(isStateObserved.current);
    try {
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
  }

  return {
    run,
    get isRunning() {
      isStateObserved.current = true;
      return isRunning;
    },
  };
}

/** A `useAction` that runs `operation(connection, ...parameters)` in a transaction, then `onSuccess(result)`. */
export function useDatabaseMutation(operation, { onSuccess } = {}) {
  const { database } = useAppContext();

  return useAction(async (...parameters) => {
    const result = await database.write((connection) => operation(connection, ...parameters));
    await onSuccess?.(result);
  });
}
