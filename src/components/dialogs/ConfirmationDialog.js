import { Button } from "../Button";
import { CancelButton } from "./CancelButton";
import { Dialog } from "./Dialog";

/** Closes with true or false. The tone "fail" marks the action as destructive. */
export function ConfirmationDialog({ confirmLabel, cancelLabel, onClose, ...dialogProps }) {
  const footer = (
    <>
      <Button
        variant={dialogProps.tone === "fail" ? "danger" : "primary"}
        label={confirmLabel}
        haptic="capture"
        onPress={() => onClose(true)}
      />
      <CancelButton label={cancelLabel} onPress={() => onClose(false)} />
    </>
  );

  return <Dialog footer={footer} onDismiss={() => onClose(false)} {...dialogProps} />;
}
