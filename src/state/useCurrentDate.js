import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect, useState } from "react";
import { subscribeToAppState } from "./subscribeToAppState";

/** Returns a time of the current day. It is renewed at midnight and in the foreground, as a screen can stay mounted. */
export function useCurrentDate() {
  const [currentDate, setCurrentDate] = useState(() => new Date());

  useEffect(() => subscribeToAppState({ onBackground: () => {}, onForeground: () => setCurrentDate(new Date()) }), []);

  useEffect(() => {
    const timeoutId = setTimeout(() => setCurrentDate(new Date()), startOfTomorrow() - Date.now());
    return () => clearTimeout(timeoutId);
  }, [currentDate]);

  return currentDate;
}
