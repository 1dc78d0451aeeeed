import { use } from "react";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { useLocalizer } from "../../locales/useLocalizer";
import { isRunOpen } from "../../state/runner/runnerSelectors";
import { SkipPointDialog } from "../jobs/SkipPointDialog";
import { useJobNavigation } from "../jobs/useJobNavigation";
import { RunnerStoreContext } from "./RunnerContext";

export function useSkipCurrentPoint(allowLeaving) {
  const { t } = useLocalizer();
  const store = use(RunnerStoreContext);
  const { confirmAction, openDialog } = useDialogs();
  const { continueAction } = useJobNavigation();

  function confirmEndingRun() {
    return confirmAction({
      icon: "timer",
      tone: "warning",
      title: t("runner:skip.title"),
      message: t("runner:skip.message"),
      confirmLabel: t("runner:skip.confirm"),
      cancelLabel: t("runner:leave.cancel"),
    });
  }

  async function flushSamples() {
    const { actions, jobPoint } = store.getState();
    if (!(await actions.suspend())) {
      throw new Error(`Cannot skip jobPointId ${jobPoint.id} while it has unsaved samples`);
    }
  }

  return async function skipCurrentPoint() {
    const { actions, jobPoint } = store.getState();
    if (isRunOpen(store.getState()) && !(await confirmEndingRun())) {
      return;
    }
    const isSkipped = await openDialog(SkipPointDialog, { jobPoint, onBeforeSkip: flushSamples });
    // A run can complete the point while the dialog is open. Its result is then shown.
    if (isSkipped && !store.getState().isFinished) {
      allowLeaving();
      await continueAction.run(jobPoint.jobId, jobPoint.id);
    } else {
      actions.resume();
    }
  };
}
