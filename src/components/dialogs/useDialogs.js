import { useTranslation } from "react-i18next";
import { ChoiceDialog } from "./ChoiceDialog";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { useOpenDialog } from "./DialogProvider";
import { NoticeDialog } from "./NoticeDialog";
import { TextDialog } from "./TextDialog";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/** Returns functions that open a dialog with the given props and resolve to its result. */
export function useDialogs() {
  const { t } = useTranslation();
  const openDialog = useOpenDialog();

  /** Offers `actions`, each OptionCard props with an `onSelect`, and resolves once the chosen one has completed. */
  async function showMenu({ actions, ...dialogProps }) {
    const options = actions.map(({ onSelect, ...cardProps }) => ({ ...cardProps, value: onSelect }));
    const runAction = await openDialog(ChoiceDialog, { ...dialogProps, options });
    await runAction?.();
  }

  function confirmDeletion(props) {
    return openDialog(ConfirmationDialog, { icon: "trash", tone: "fail", confirmLabel: t("actions.delete"), ...props });
  }

  return {
    openDialog,
    showMenu,
    confirmDeletion,
    confirmDiscard: useDiscardConfirmation(),
    confirmAction: (props) => openDialog(ConfirmationDialog, props),
    chooseOption: (props) => openDialog(ChoiceDialog, props),
    showNotice: (props) => openDialog(NoticeDialog, props),
    editText: (props) => openDialog(TextDialog, props),
  };
}
