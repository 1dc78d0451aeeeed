import { use } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { isRunOpen } from "../../state/runner/runnerSelectors";
import { useAction } from "../../state/useAction";
import { useAddPointHere } from "../jobs/useAddPointHere";
import { useJobNavigation } from "../jobs/useJobNavigation";
import { useSkipPoint } from "../jobs/useSkipPoint";
import { useAddPhoto } from "../photos/useAddPhoto";
import { useEditNote } from "../photos/useEditNote";
import { RunnerStoreContext, useRunnerStore } from "./RunnerContext";

function useSkipCurrentPoint(allowLeaving) {
  const { t } = useTranslation("runner");
  const store = use(RunnerStoreContext);
  const { confirmAction } = useDialogs();
  const { continueJob } = useJobNavigation();
  const skipPoint = useSkipPoint();

  function confirmEndingRun() {
    return confirmAction({
      icon: "timer",
      tone: "warning",
      title: t("skip.title"),
      message: t("skip.message"),
      confirmLabel: t("skip.confirm"),
      cancelLabel: t("leave.cancel"),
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
    const isSkipped = await skipPoint(jobPoint, { onBeforeSkip: flushSamples });
    // A run can complete the point while the dialog is open. Its result is then shown.
    if (isSkipped && !store.getState().isFinished) {
      allowLeaving();
      await continueJob(jobPoint.jobId, jobPoint.id);
    } else {
      actions.resume();
    }
  };
}

/** Returns the four actions on the point, each `{ icon, label, name, count?, isDimmed?, onPress }`. */
export function usePointActions({ allowLeaving, deferResult }) {
  const { t } = useTranslation("runner");
  const jobPoint = useRunnerStore((state) => state.jobPoint);
  const { addPhoto, photos, isAvailable } = useAddPhoto(jobPoint.id);
  const { editNote, note } = useEditNote(jobPoint.id);
  const skipCurrentPoint = useSkipCurrentPoint(allowLeaving);
  const addPointHere = useAddPointHere();
  const { run } = useAction(deferResult);

  return [
    { icon: "camera", label: t("actions.addPhoto"), count: photos.length, isDimmed: !isAvailable, task: addPhoto },
    { icon: "create", label: t("actions.note"), count: note ? 1 : 0, task: editNote },
    { icon: "play-skip-forward", label: t("actions.skip"), task: skipCurrentPoint },
    {
      icon: "add-circle",
      label: t("actions.addHereShort"),
      name: t("actions.addHere"),
      task: () => addPointHere(jobPoint),
    },
  ].map(({ task, ...action }) => ({ name: action.label, ...action, onPress: () => run(task) }));
}
