import { waitForDelay } from "./timers";

const TIME_SLICE_MS = 30;

export class CancellationError extends Error {
  constructor() {
    super("The operation was cancelled through its AbortSignal");
    this.name = "CancellationError";
  }
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new CancellationError();
  }
}

/** Lets rendering and touch events run. React Native's setImmediate is a microtask and would not. */
export function yieldToEventLoop() {
  return waitForDelay(0);
}

/**
 * Returns `yieldIfDue()` for a long loop to await between short steps. It throws once `signal` has aborted, and lets
 * touch events run once per time slice. Yielding after every step would cost up to a frame each on a phone.
 */
export function createTimeSlicer(signal) {
  let sliceStartMs = performance.now();

  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    throwIfCancelled(signal);
  };
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. It is for work that cannot be interrupted. */
export function raceWithCancellation(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new CancellationError());
    signal?.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", handleAbort));
    throwIfCancelled(signal);
  });
}
