import { ChoiceDialog } from "./ChoiceDialog";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { useOpenDialog } from "./DialogProvider";
import { NoticeDialog } from "./NoticeDialog";
import { TextDialog } from "./TextDialog";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/** Returns functions that open a dialog with the given props and resolve to its result. */
export function useDialogs() {
  const openDialog = useOpenDialog();

  return {
    openDialog,
    confirmDiscard: useDiscardConfirmation(),
    confirmAction: (props) => openDialog(ConfirmationDialog, props),
    chooseOption: (props) => openDialog(ChoiceDialog, props),
    showNotice: (props) => openDialog(NoticeDialog, props),
    editText: (props) => openDialog(TextDialog, props),
  };
}
