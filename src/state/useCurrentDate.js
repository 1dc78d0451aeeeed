import { useEffect, useState } from "react";
import { subscribeToAppState } from "./subscribeToAppState";

/** Returns the time at which the app last entered the foreground, because a screen can stay mounted overnight. */
export function useCurrentDate() {
  const [currentDate, setCurrentDate] = useState(() => new Date());

  useEffect(() => subscribeToAppState({ onBackground: () => {}, onForeground: () => setCurrentDate(new Date()) }), []);

  return currentDate;
}
