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
  return new Promise((resolve) => setTimeout(resolve, 0));
}
