// Two points for each bucket are about one for each point of a phone's chart width.
const MAX_BUCKET_COUNT = 160;

function mergeBuckets(first, second) {
  return {
    lowest: second.lowest.value < first.lowest.value ? second.lowest : first.lowest,
    highest: second.highest.value > first.highest.value ? second.highest : first.highest,
    sampleCount: first.sampleCount + second.sampleCount,
  };
}

function mergeBucketPairs(buckets) {
  return Array.from({ length: buckets.length / 2 }, (_, index) =>
    mergeBuckets(buckets[2 * index], buckets[2 * index + 1]),
  );
}

function getExtremesInOrder({ lowest, highest }) {
  return lowest.offsetMs < highest.offsetMs ? [lowest, highest] : [highest, lowest];
}

/**
 * Reduces a growing series to a bounded number of its samples, in constant time for each one. It keeps the first and
 * the last sample and the extremes of each bucket, so a spike of one sample stays visible.
 */
export function createDecimator() {
  let buckets = [];
  let bucketCapacity = 1;
  let firstSample = null;
  let lastSample = null;

  function addSample(sample) {
    firstSample ??= sample;
    lastSample = sample;
    const bucket = { lowest: sample, highest: sample, sampleCount: 1 };
    if (buckets.length > 0 && buckets.at(-1).sampleCount < bucketCapacity) {
      buckets.push(mergeBuckets(buckets.pop(), bucket));
      return;
    }
    if (buckets.length === MAX_BUCKET_COUNT) {
      buckets = mergeBucketPairs(buckets);
      bucketCapacity *= 2;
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
