// The two clocks are read at slightly different instants, and time synchronisation slews the wall clock.
const CLOCK_TOLERANCE_MS = 1000;

/**
 * Measures the elapsed time of a run, which never decreases. It counts `performance.now()`, because `Date.now()` jumps
 * when the phone's clock is set. That counter stops while the phone sleeps, so between `suspend` and `resume` the wall
 * clock counts if it is ahead.
 */
export function createRunClock(initialElapsedMs = 0) {
  let originMs = performance.now() - initialElapsedMs;
  let suspendedClockSkewMs = null;

  const getClockSkewMs = () => Date.now() - performance.now();

  return {
    getElapsedMs: () => Math.round(performance.now() - originMs),

    suspend() {
      suspendedClockSkewMs = getClockSkewMs();
    },

    /** Returns the time that only the wall clock reported: sleep, or a clock set forward, which look the same. */
    resume() {
      const skewChangeMs = suspendedClockSkewMs === null ? 0 : getClockSkewMs() - suspendedClockSkewMs;
      const unverifiedMs = skewChangeMs > CLOCK_TOLERANCE_MS ? skewChangeMs : 0;
      suspendedClockSkewMs = null;
      originMs -= unverifiedMs;
      return unverifiedMs;
    },
  };
}

/** Returns the wall-clock time since `startedAt`, which is the only time source after a restart. */
export function getElapsedSinceStartMs(startedAt) {
  return Math.max(0, Date.now() - Date.parse(startedAt));
}
