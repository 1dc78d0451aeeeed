import { CancellationError, throwIfCancelled, yieldToEventLoop } from "../../utils/cancellation";

export async function yieldUnlessCancelled(signal) {
  await yieldToEventLoop();
  throwIfCancelled(signal);
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. It is for work that cannot be interrupted. */
export function raceWithCancellation(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new CancellationError());
    signal.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
    throwIfCancelled(signal);
  });
}
