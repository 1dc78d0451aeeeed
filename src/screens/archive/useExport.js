import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext, useMessageStore } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { playHaptic } from "../../utils/haptics";

export function useExportStore(selector) {
  return useStore(useAppContext().stores.exportStore, selector);
}

/**
 * Returns `exportJobs()`, which exports the `{ jobIds, title }` that `getRequest()` resolves to and opens the share
 * sheet, and `isPanelVisible`, which tells the screen to show the ExportPanel as its footer.
 */
export function useExport(getRequest, { onExported } = {}) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { exportStore } = useAppContext().stores;
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const isRunning = useExportStore((state) => state.progress !== null);
  const isCompleted = useExportStore((state) => state.completedExport !== null);

  async function exportAndShare() {
    const { jobIds, title } = await getRequest();
    const { progress, runExport, shareExport } = exportStore.getState();
    if (progress) {
      return;
    }
    await runExport(jobIds, title, localizer);
    onExported?.();
    // The share sheet must not open over another screen, where it could pause a timed run.
    if (navigation.isFocused()) {
      playHaptic("success");
      await shareExport();
    } else {
      showSuccess("archive:export.readyElsewhere");
    }
  }

  const exportAction = useAction(exportAndShare, { errorKey: "archive:errors.failed" });
  return { exportJobs: exportAction.run, isRunning, isPanelVisible: isRunning || isCompleted };
}
