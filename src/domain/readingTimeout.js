const MIN_READING_TIMEOUT_MS = 5000;
const MISSED_UPDATE_COUNT = 3;

/** The duration of the retries after a sensor disconnects or times out. */
export const RECONNECT_TIMEOUT_MS = 30_000;

/** Returns the time without a reading after which a channel is stale and a device counts as disconnected. */
export function getReadingTimeoutMs(updateIntervalMs) {
  return Math.max(MIN_READING_TIMEOUT_MS, MISSED_UPDATE_COUNT * updateIntervalMs);
}
