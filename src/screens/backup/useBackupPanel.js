import { useStore } from "zustand";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard";
import { ProgressPanel } from "../../components/ProgressPanel";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";

const PHASE_ICONS = { backup: "shield-checkmark", send: "paper-plane", check: "document-text", import: "download" };

function useBackupStore(selector) {
  return useStore(useAppContext().stores.backupStore, selector);
}

function BackupPanel({ phase, onCancel }) {
  const { t } = useLocalizer();
  const percent = useBackupStore((state) => Math.floor((state.progress?.fraction ?? 0) * 100));

  return (
    <ProgressPanel
      icon={PHASE_ICONS[phase]}
      title={t(`backup:progress.${phase}.title`)}
      subtitle={t(`backup:progress.${phase}.subtitle`)}
      progressText={t("backup:progress.percent", { percent })}
      fraction={percent / 100}
      onCancel={onCancel}
    />
  );
}

/**
 * Returns the screen's footer while a backup task runs, and otherwise null. The task holds the database queue, so
 * leaving the screen asks first and cancels it.
 */
export function useBackupPanel() {
  const { t } = useLocalizer();
  const { confirmAction } = useDialogs();
  const phase = useBackupStore((state) => state.progress?.phase);
  const cancelTask = useBackupStore((state) => state.cancelTask);

  useLeaveGuard(Boolean(phase), async () => {
    const isConfirmed = await confirmAction({
      icon: "hand-left",
      tone: "warning",
      title: t("backup:leave.title"),
      message: t("backup:leave.message"),
      confirmLabel: t("backup:leave.confirm"),
      cancelLabel: t("backup:leave.cancel"),
    });
    if (isConfirmed) {
      cancelTask();
    }
    return isConfirmed;
  });

  return phase ? <BackupPanel phase={phase} onCancel={cancelTask} /> : null;
}
