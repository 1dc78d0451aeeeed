/** Settles like `promise`, or rejects after `timeoutMs`. The operation itself is not cancelled. */
export async function withTimeout(promise, timeoutMs, operationName) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}
