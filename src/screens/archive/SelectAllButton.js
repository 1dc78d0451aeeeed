import { TextButton } from "../../components/TextButton";
import { useLocalizer } from "../../locales/useLocalizer";

export function SelectAllButton({ selection }) {
  const { t } = useLocalizer();

  if (selection.isActive && selection.jobIds.length === selection.matchCount) {
    return <TextButton label={t("archive:selection.deselectAll")} onPress={selection.deselectAll} />;
  }
  return <TextButton label={t("archive:selection.selectAll")} onPress={selection.selectAll} />;
}
