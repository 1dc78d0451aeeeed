import { useTranslation } from "react-i18next";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { useOpenDialog } from "./DialogProvider";

/** Returns `confirmDiscard()`, which resolves to true if the user agrees to lose unsaved input. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const openDialog = useOpenDialog();

  return () =>
    openDialog(ConfirmationDialog, {
      icon: "trash",
      tone: "fail",
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
}
