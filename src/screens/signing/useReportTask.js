import { useEffect } from "react";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

/**
 * A `useAction` that runs `task({ signal, onProgress }, ...parameters)` with the progress that ReportProgress shows.
 * Closing the screen cancels the task.
 */
export function useReportTask(task, errorKey) {
  const { runTask, cancelTask } = useAppContext().stores.reportStore.getState();
  const action = useAction((...parameters) => runTask({ fraction: 0 }, (options) => task(options, ...parameters)), {
    errorKey,
  });

  useEffect(() => (action.isRunning ? cancelTask : undefined), [action.isRunning, cancelTask]);

  return action;
}
