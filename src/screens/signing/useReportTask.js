import { useEffect } from "react";
import { useStore } from "zustand";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

/**
 * A `useAction` that runs `task({ signal, onProgress }, ...parameters)` with the progress that ReportProgress shows.
 * `hasProgress` follows `isRunning` by one frame. Closing the screen cancels the task.
 */
export function useReportTask(task, errorKey) {
  const { reportStore } = useAppContext().stores;
  const { runTask, cancelTask } = reportStore.getState();
  const { run, isRunning } = useAction(
    (...parameters) => runTask({ fraction: 0 }, (options) => task(options, ...parameters)),
    {
      errorKey,
      isDeferred: true,
    },
  );
  const hasProgress = useStore(reportStore, (state) => isRunning && state.progress !== null);

  useEffect(() => (isRunning ? cancelTask : undefined), [isRunning, cancelTask]);

  return { run, isRunning, hasProgress };
}
