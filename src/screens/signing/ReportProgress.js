import { useStore } from "zustand";
import { ProgressPanel } from "../../components/ProgressPanel";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";

export function ReportProgress() {
  const { t } = useLocalizer();
  const progress = useStore(useAppContext().stores.reportStore, (state) => state.progress);
  const { fraction = 1, stage = "pages" } = progress ?? {};

  // There is no Cancel button: it would take the position of Finish and receive the second tap of a double tap.
  return (
    <ProgressPanel
      icon="document-text"
      title={t("signing:progress.title")}
      subtitle={t(`signing:progress.${stage}`)}
      progressText={t("signing:progress.percent", { percent: Math.round(fraction * 100) })}
      fraction={fraction}
    />
  );
}
