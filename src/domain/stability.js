import { roundToPrecision } from "./decimals";
import { calculateStatistics } from "./statistics";

const MIN_DURATION_MS = 3000;
const MIN_SAMPLE_COUNT = 3;
const TOLERATED_DIGIT_COUNT = 2;
const TOLERATED_FRACTION = 0.003;

function isFullWindow(samples) {
  return samples.length >= MIN_SAMPLE_COUNT && samples.at(-1).offsetMs - samples[0].offsetMs >= MIN_DURATION_MS;
}

/**
 * Returns `addSample(sample)`, which tells whether the last 3 s, and at least three samples, span no more than two
 * units of the last displayed digit or 0.3 % of their mean.
 */
export function createStabilityDetector(decimalCount) {
  const samples = [];

  return function addSample(sample) {
    samples.push(sample);
    while (isFullWindow(samples.slice(1))) {
      samples.shift();
    }
    const { min, max, mean } = calculateStatistics(samples);
    const tolerance = Math.max(TOLERATED_DIGIT_COUNT / 10 ** decimalCount, Math.abs(mean) * TOLERATED_FRACTION);
    return isFullWindow(samples) && roundToPrecision(max - min, decimalCount) <= tolerance;
  };
}
