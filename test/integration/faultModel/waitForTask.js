/** Advances the fake clock until `task`, which yields to the event loop through timers, has settled. */
export async function waitForTask(task) {
  let isSettled = false;
  Promise.allSettled([task]).then(() => (isSettled = true));
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(1);
  }
  return task;
}
