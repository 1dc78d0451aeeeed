import { useIsFocused, useNavigation } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useState } from "react";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { isRunOpen, isSensorRunOpen } from "../../state/runner/runnerSelectors";
import { RunnerStoreContext, useRunnerStore } from "./RunnerContext";

function hasUnsavedInput({ manualText, hasParameterDraft }) {
  return manualText !== "" || hasParameterDraft;
}

function needsLeaveConfirmation(state) {
  return !state.isFinished && (isRunOpen(state) || hasUnsavedInput(state));
}

function getLeaveMessageKey(state) {
  if (!isSensorRunOpen(state)) {
    return "runner:leave.manualMessage";
  }
  const { status, isFlushFailing } = state.recorder.getState();
  return isFlushFailing || status === "saveFailed" ? "runner:leave.unsavedMessage" : "runner:leave.sensorMessage";
}

/**
 * Opens the result of a finished point, and asks before the user leaves a run or unsaved input. Returns
 * `allowLeaving()`, and `deferResult(task)`, which keeps the runner on screen until the dialogs of `task` have closed.
 */
export function useRunnerExit() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { confirmAction, confirmDiscard } = useDialogs();
  const { chartCaptureStore } = useAppContext().stores;
  const store = use(RunnerStoreContext);
  const isFinished = useRunnerStore((state) => state.isFinished);
  const [openTaskCount, setOpenTaskCount] = useState(0);
  const shouldOpenResult = isFinished && isFocused && openTaskCount === 0;

  function deferResult(task) {
    setOpenTaskCount((count) => count + 1);
    return Promise.resolve(task()).finally(() => setOpenTaskCount((count) => count - 1));
  }

  function confirmLeave() {
    const state = store.getState();
    if (!isSensorRunOpen(state) && hasUnsavedInput(state)) {
      return confirmDiscard();
    }
    return confirmAction({
      icon: "timer",
      tone: "warning",
      title: t("runner:leave.title"),
      message: t(getLeaveMessageKey(state)),
      confirmLabel: t("runner:leave.confirm"),
      cancelLabel: t("runner:leave.cancel"),
    });
  }

  const allowLeaving = useLeaveGuard(useRunnerStore(needsLeaveConfirmation), () => deferResult(confirmLeave));

  const openResult = useEffectEvent(() => {
    const { id: jobPointId, jobId } = store.getState().jobPoint;
    const { captureMissingCharts } = chartCaptureStore.getState();
    allowLeaving();
    navigation.replace("PointResult", { jobId, jobPointId, isNew: true });
    // Finishing the job captures whatever is still missing, and reports a failure then.
    captureMissingCharts(jobId).catch(() => {});
  });

  useEffect(() => {
    if (shouldOpenResult) {
      openResult();
    }
  }, [shouldOpenResult]);

  return { allowLeaving, deferResult };
}
