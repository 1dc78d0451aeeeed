import { TextButton } from "../../components/TextButton";
import { useLocalizer } from "../../locales/useLocalizer";
import { useBusyProps } from "../../state/useBusyProps";

export function SelectAllButton({ selection }) {
  const { t } = useLocalizer();
  const busyProps = useBusyProps(selection.selectAll, { errorKey: "common:errors.actionFailed" });

  if (selection.isActive && selection.jobIds.length === selection.matchCount) {
    return <TextButton label={t("archive:selection.deselectAll")} onPress={selection.deselectAll} />;
  }
  return <TextButton label={t("archive:selection.selectAll")} {...busyProps} />;
}
