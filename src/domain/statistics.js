/** Accumulates `{ sampleCount, min, max, mean }` in constant time for each sample. */
export function createStatisticsTracker() {
  let sampleCount = 0;
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let compensation = 0;

  function addSample({ value }) {
    sampleCount += 1;
    min = Math.min(min, value);
    max = Math.max(max, value);
    // Kahan summation: the error of a plain sum over 36,000 samples can move a mean across a rounding boundary.
    const addend = value - compensation;
    const nextSum = sum + addend;
    compensation = nextSum - sum - addend;
    sum = nextSum;
  }

  function getStatistics() {
    return sampleCount === 0 ? null : { sampleCount, min, max, mean: sum / sampleCount };
  }

  return { addSample, getStatistics };
}

/** Returns the unrounded `{ sampleCount, min, max, mean }` of `samples`, or null if there are none. */
export function calculateStatistics(samples) {
  const tracker = createStatisticsTracker();
  samples.forEach(tracker.addSample);
  return tracker.getStatistics();
}
