import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext, useMessageStore } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { playHaptic } from "../../utils/haptics";

export function useExportStore(selector) {
  return useStore(useAppContext().stores.exportStore, selector);
}

export function useShareExport() {
  const shareExport = useExportStore((state) => state.shareExport);
  return useAction(shareExport, { errorKey: "common:errors.actionFailed" }).run;
}

/** Returns the export's state and `exportJobs()`, which exports what `getRequest()` resolves to and shares the ZIP. */
export function useExport(getRequest, { onExported } = {}) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const runExport = useExportStore((state) => state.runExport);
  const isRunning = useExportStore((state) => state.progress !== null);
  const completedExport = useExportStore((state) => state.completedExport);
  const shareExport = useShareExport();

  async function exportAndShare() {
    if (isRunning) {
      return;
    }
    await runExport(await getRequest(), localizer);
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
  return { exportJobs: exportAction.run, isRunning, completedExport };
}
