/** Creates a one-shot timer for `callback`. Starting it again replaces the pending timeout. */
export function createTimer(callback) {
  let timeoutId;

  return {
    start(delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    },
    stop: () => clearTimeout(timeoutId),
  };
}

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
