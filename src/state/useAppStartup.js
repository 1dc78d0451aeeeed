import { useEffect, useState } from "react";
import { startApp } from "./startApp";

/** Starts the app. Returns `appContext` once that succeeded, or `error` with a `retryStartup` function. */
export function useAppStartup(services, i18n) {
  const [startup, setStartup] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startupPromise = startApp(services, i18n).then(
      (appContext) => ({ appContext }),
      (error) => ({ error }),
    );
    startupPromise.then(setStartup);
    return () => {
      startupPromise.then(({ appContext }) => appContext?.stopApp());
    };
  }, [services, i18n, attemptCount]);

  return { ...startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
