import { createDecimator } from "../domain/decimation";
import { createStatisticsTracker } from "../domain/statistics";
import { calculateInitialValue } from "../procedures/sourceTracker";

/**
 * Turns the readings of one channel into samples and gaps, continuing those of `recording`. Each interval logs one
 * reading, at the offset at which it arrived: the newest that is not logged yet, or else the next one. The first
 * reading at or after the planned duration completes the log.
 */
export function createChannelLog(recording, { onSample }) {
  const { plannedDurationMs, intervalMs } = recording;
  const decimator = createDecimator();
  const statisticsTracker = createStatisticsTracker();
  const samples = [];
  let gaps = recording.gaps;
  let lastReadingOffsetMs = Math.max(recording.samples.at(-1)?.offsetMs ?? 0, gaps.at(-1)?.endMs ?? 0);
  // Each stored sample has used one interval, so a continued run cannot exceed its planned sample count.
  let loggedIntervalIndex = recording.samples.length - 1;
  let unloggedReading = null;
  let isGapOpen = false;
  let series = null;

  const isComplete = () => samples.length > 0 && samples.at(-1).offsetMs >= plannedDurationMs;

  function addSample(sample) {
    samples.push(sample);
    decimator.addSample(sample);
    statisticsTracker.addSample(sample);
    series = null;
    onSample(sample);
  }

  function logInterval(elapsedMs) {
    const intervalIndex = Math.floor(elapsedMs / intervalMs);
    if (unloggedReading && intervalIndex > loggedIntervalIndex && elapsedMs < plannedDurationMs) {
      addSample(unloggedReading);
      loggedIntervalIndex = intervalIndex;
      unloggedReading = null;
    }
  }

  function closeGap(endMs) {
    if (isGapOpen && endMs > lastReadingOffsetMs) {
      gaps = [...gaps, { startMs: lastReadingOffsetMs, endMs }];
      series = null;
    }
    isGapOpen = false;
  }

  function addReading(reading) {
    // offsetMs is a sample's key, so a second reading in the same millisecond cannot be stored.
    if (isComplete() || reading.offsetMs === samples.at(-1)?.offsetMs) {
      return;
    }
    closeGap(reading.offsetMs);
    lastReadingOffsetMs = reading.offsetMs;
    if (reading.offsetMs >= plannedDurationMs) {
      addSample(reading);
    } else {
      unloggedReading = reading;
      logInterval(reading.offsetMs);
    }
  }

  /** Opens a gap at the last reading. The next reading closes it. */
  function openGap() {
    isGapOpen = true;
    unloggedReading = null;
  }

  /** Returns `{ points, gaps, statistics, initialValue }`, the same object until a sample or gap is added. */
  function getSeries() {
    series ??= {
      points: decimator.getPoints(),
      gaps,
      statistics: statisticsTracker.getStatistics(),
      initialValue: calculateInitialValue(samples),
    };
    return series;
  }

  recording.samples.forEach(addSample);

  return {
    addReading,
    logInterval,
    openGap,
    closeGap,
    isComplete,
    getSeries,
    getLastReadingOffsetMs: () => lastReadingOffsetMs,
    getRecording: () => ({ ...recording, samples, gaps }),
  };
}
