// With two samples for each bucket, a chart of 320 pt has one sample for each pt of its width.
const MAX_BUCKET_COUNT = 160;

function mergeBuckets(first, second) {
  return {
    lowest: second.lowest.value < first.lowest.value ? second.lowest : first.lowest,
    highest: second.highest.value > first.highest.value ? second.highest : first.highest,
    sampleCount: first.sampleCount + second.sampleCount,
  };
}

function getExtremesInOrder({ lowest, highest }) {
  return lowest.offsetMs < highest.offsetMs ? [lowest, highest] : [highest, lowest];
}

/**
 * Reduces a growing series to a bounded number of its samples, in constant time for each one. It keeps the first and
 * the last sample and the extremes of each bucket, so a spike of one sample stays visible.
 */
export function createDecimator() {
  const buckets = [];
  let mergeIndex = 0;
  let bucketCapacity = 1;
  let firstSample = null;
  let lastSample = null;

  /** Merges one pair for each new bucket, from left to right, so the bucket count stays constant. */
  function mergeNextPair() {
    const mergedBucket = mergeBuckets(buckets[mergeIndex], buckets[mergeIndex + 1]);
    buckets.splice(mergeIndex, 2, mergedBucket);
    bucketCapacity = mergedBucket.sampleCount;
    mergeIndex = (mergeIndex + 1) % (MAX_BUCKET_COUNT / 2);
  }

  function addSample(sample) {
    firstSample ??= sample;
    lastSample = sample;
    const bucket = { lowest: sample, highest: sample, sampleCount: 1 };
    if (buckets.length > 0 && buckets.at(-1).sampleCount < bucketCapacity) {
      buckets.push(mergeBuckets(buckets.pop(), bucket));
      return;
    }
    if (buckets.length === MAX_BUCKET_COUNT) {
      mergeNextPair();
    }
    buckets.push(bucket);
  }

  function getPoints() {
    const points = firstSample ? [firstSample, ...buckets.flatMap(getExtremesInOrder), lastSample] : [];
    return points.filter((point, index) => point !== points[index - 1]);
  }

  return { addSample, getPoints };
}

export function decimateSamples(samples) {
  const decimator = createDecimator();
  samples.forEach(decimator.addSample);
  return decimator.getPoints();
}
