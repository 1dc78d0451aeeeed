import { TextButton } from "../../components/TextButton";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAction } from "../../state/useAction";

export function SelectAllButton({ selection }) {
  const { t } = useLocalizer();
  const { run, isRunning } = useAction(selection.selectAll, { errorKey: "common:errors.actionFailed" });

  if (selection.isActive && selection.jobIds.length === selection.matchCount) {
    return <TextButton label={t("archive:selection.deselectAll")} onPress={selection.deselectAll} />;
  }
  return <TextButton label={t("archive:selection.selectAll")} isBusy={isRunning} onPress={run} />;
}
