import { useDialogs } from "../../components/dialogs/useDialogs";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";

/** Returns `explainDenial(kind)` for the kind "library" or "both": a dialog that leads to the system settings. */
export function useDenialExplanation() {
  const { t } = useLocalizer();
  const { confirmAction } = useDialogs();
  const { systemSettings } = useAppContext().services;

  return async function explainDenial(kind) {
    const isConfirmed = await confirmAction({
      icon: "lock-closed",
      tone: "warning",
      title: t(`photos:denied.${kind}.title`),
      message: t(`photos:denied.${kind}.message`),
      confirmLabel: t("common:actions.openSettings"),
    });
    if (isConfirmed) {
      await systemSettings.openAppSettings();
    }
  };
}
