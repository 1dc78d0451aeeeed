import { createDropTracker } from "../domain/pressureDrop";
import { calculateStatistics, createStatisticsTracker } from "../domain/statistics";

/** A sensor's initial and lowest pressure are means over this time. */
export const DROP_WINDOW_MS = 5000;

/** `valueAtOffset` is the last sample in this time up to its offset. */
export const OFFSET_WINDOW_MS = 3000;

/** Returns the `initialValue` of `samples`, or null if there are none, without reading past the first window. */
export function calculateInitialValue(samples) {
  const endIndex = samples.findIndex(({ offsetMs }) => offsetMs - samples[0].offsetMs >= DROP_WINDOW_MS);
  return calculateStatistics(endIndex === -1 ? samples : samples.slice(0, endIndex))?.mean ?? null;
}

function createOffsetTracker(targetOffsetMs) {
  let latestValue = null;
  return {
    addSample({ offsetMs, value }) {
      if (offsetMs >= targetOffsetMs - OFFSET_WINDOW_MS && offsetMs <= targetOffsetMs) {
        latestValue = value;
      }
    },
    getValue: () => latestValue,
  };
}

/** Returns `{ addSample, getValue }` for the statistic of `source`. `getValue` returns null while it has no value. */
export function createSourceTracker({ statistic, offsetSec }, { isManual }) {
  if (statistic === "valueAtOffset") {
    return createOffsetTracker(offsetSec * 1000);
  }
  if (statistic === "drop" || statistic === "initialValue") {
    const { addSample, getDrop, getInitialValue } = createDropTracker(isManual ? 0 : DROP_WINDOW_MS);
    return { addSample, getValue: statistic === "drop" ? getDrop : getInitialValue };
  }
  const { addSample, getStatistics } = createStatisticsTracker();
  return { addSample, getValue: () => getStatistics()?.[statistic] ?? null };
}
