import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { Card } from "../Card";
import { CancelButton } from "./CancelButton";
import { Dialog } from "./Dialog";
import { DialogButtonRow } from "./DialogButtonRow";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/** A dialog of form fields. While `isDirty`, it asks before closing without saving. */
export function FormDialog({ submitLabel, isDirty, isBusy, onSubmit, onClose, children, ...dialogProps }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function dismissDialog() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const footer = (
    <DialogButtonRow>
      <CancelButton className="grow" isCompact={false} onPress={dismissDialog} />
      <Button className="grow" label={submitLabel ?? t("actions.save")} isBusy={isBusy} onPress={onSubmit} />
    </DialogButtonRow>
  );

  return (
    <Dialog footer={footer} onDismiss={dismissDialog} {...dialogProps}>
      <Card>{children}</Card>
    </Dialog>
  );
}
