import { formatISO } from "date-fns/formatISO";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext, useMessageStore } from "../../state/AppContext";
import { importPickedFile, shareFullBackup } from "../../state/backupActions";
import { applyLanguageSetting } from "../../state/startApp";
import { useAction } from "../../state/useAction";
import { ImportPreviewDialog } from "./ImportPreviewDialog";

/** `isDisabled` is true while the progress panel shows, which then replaces the spinner of a row. */
export function BackupCard({ lastBackupAt, isDisabled }) {
  const { t, formatDate } = useLocalizer();
  const { i18n } = useTranslation();
  const appContext = useAppContext();
  const { openDialog } = useDialogs();
  const showSuccess = useMessageStore((state) => state.showSuccess);

  function backUpData() {
    const date = formatISO(new Date(), { representation: "date" });
    return shareFullBackup(appContext, t("backup:fileName", { date }));
  }

  async function importFile() {
    if (await importPickedFile(appContext, (countsByTable) => openDialog(ImportPreviewDialog, { countsByTable }))) {
      await applyLanguageSetting(appContext, i18n);
      showSuccess("backup:import.done");
    }
  }

  const backupAction = useAction(backUpData, { errorKey: "backup:errors.writeFailed", isDeferred: true });
  const importAction = useAction(importFile, { errorKey: "backup:errors.importFailed" });

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="shield-checkmark" tone={lastBackupAt ? "pass" : "warningMark"} />}
        title={t("backup:backUp.title")}
        subtitle={lastBackupAt ? t("backup:backUp.last", { date: formatDate(lastBackupAt) }) : t("backup:backUp.never")}
        disabled={isDisabled}
        isBusy={backupAction.isRunning && !isDisabled}
        onPress={backupAction.run}
      />
      <ListRow
        leading={<IconTile icon="download" />}
        title={t("backup:import.title")}
        subtitle={t("backup:import.subtitle")}
        disabled={isDisabled}
        isBusy={importAction.isRunning && !isDisabled}
        onPress={importAction.run}
      />
    </ListCard>
  );
}
