import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createStore } from "zustand/vanilla";

/** The progress of one long, cancellable task. `progress` is null while none runs. */
export function createTaskStore(taskName) {
  let abortController = null;

  return createStore((set) => ({
    progress: null,
    cancelTask: () => abortController?.abort(),

    /** Runs `task({ signal, onProgress })` with the screen kept on, and returns its result. */
    async runTask(initialProgress, task) {
      if (abortController) {
        throw new Error(`Task is already running: ${taskName}`);
      }
      abortController = new AbortController();
      set({ progress: initialProgress });
      // The task also works if the wake lock is refused.
      const wakeLock = activateKeepAwakeAsync(taskName).catch(() => {});
      try {
        return await task({ signal: abortController.signal, onProgress: (progress) => set({ progress }) });
      } finally {
        abortController = null;
        set({ progress: null });
        wakeLock.then(() => deactivateKeepAwake(taskName)).catch(() => {});
      }
    },
  }));
}
