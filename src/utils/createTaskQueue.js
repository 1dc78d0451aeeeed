/** Returns `enqueue(task)`, which runs asynchronous tasks one at a time in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not block later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
