import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../Button";
import { Card } from "../Card";
import { CancelButton } from "./CancelButton";
import { Dialog } from "./Dialog";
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
    <View className="flex-row flex-wrap-reverse gap-2.5">
      <CancelButton className="grow" isCompact={false} onPress={dismissDialog} />
      <Button className="grow" label={submitLabel ?? t("actions.save")} isBusy={isBusy} onPress={onSubmit} />
    </View>
  );

  return (
    <Dialog footer={footer} onDismiss={dismissDialog} {...dialogProps}>
      <Card>{children}</Card>
    </Dialog>
  );
}
