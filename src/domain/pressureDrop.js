import { calculateStatistics } from "./statistics";

/**
 * Tracks the initial value of a series and its drop: the initial value minus the lowest later one. Each is the mean of
 * a window shorter than `windowMs`; with a `windowMs` of 0, each is a single sample.
 */
export function createDropTracker(windowMs) {
  let windowSamples = [];
  let initialValue = null;
  let lowestValue = Infinity;

  function getWindowMean() {
    return calculateStatistics(windowSamples)?.mean ?? null;
  }

  function closeWindow() {
    if (initialValue === null) {
      initialValue = getWindowMean();
    } else {
      lowestValue = Math.min(lowestValue, getWindowMean());
    }
  }

  function addSample(sample) {
    const retainedSamples = windowSamples.filter(({ offsetMs }) => sample.offsetMs - offsetMs < windowMs);
    // A window counts only once it cannot grow, so one noisy sample after a gap is not taken for a mean.
    if (retainedSamples.length < windowSamples.length) {
      closeWindow();
    }
    windowSamples = [...retainedSamples, sample];
  }

  function getInitialValue() {
    return initialValue ?? getWindowMean();
  }

  /** Returns null until a sample follows the initial window. A rising series has a drop of 0. */
  function getDrop() {
    return initialValue === null ? null : Math.max(0, initialValue - Math.min(lowestValue, getWindowMean()));
  }

  return { addSample, getInitialValue, getDrop };
}
