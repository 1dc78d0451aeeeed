import { useLocalizer } from "../../locales/useLocalizer";
import { useAction } from "../../state/useAction";
import { useAddPointHere } from "../jobs/useAddPointHere";
import { useAddPhoto } from "../photos/useAddPhoto";
import { useEditNote } from "../photos/useEditNote";
import { useRunnerStore } from "./RunnerContext";
import { useSkipCurrentPoint } from "./useSkipCurrentPoint";

/** Returns the four actions on the point, each `{ icon, label, name, count?, isDimmed?, isBusy?, onPress }`. */
export function usePointActions({ allowLeaving, deferResult }) {
  const { t } = useLocalizer();
  const jobPoint = useRunnerStore((state) => state.jobPoint);
  const { addPhoto, photos, isAvailable, isAdding } = useAddPhoto(jobPoint.id);
  const { editNote, note, isOpening } = useEditNote(jobPoint.id);
  const skipCurrentPoint = useSkipCurrentPoint(allowLeaving);
  const addPointHere = useAddPointHere();
  const { run } = useAction(deferResult);

  return [
    {
      icon: "camera",
      label: t("runner:actions.addPhoto"),
      count: photos.length,
      isDimmed: !isAvailable,
      isBusy: isAdding,
      task: addPhoto,
    },
    { icon: "create", label: t("runner:actions.note"), count: note ? 1 : 0, isBusy: isOpening, task: editNote },
    { icon: "play-skip-forward", label: t("runner:actions.skip"), task: skipCurrentPoint },
    {
      icon: "add-circle",
      label: t("runner:actions.addHereShort"),
      name: t("runner:actions.addHere"),
      task: () => addPointHere(jobPoint),
    },
  ].map(({ task, ...action }) => ({ name: action.label, ...action, onPress: () => run(task) }));
}
