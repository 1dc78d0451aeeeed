import { OptionCard } from "../OptionCard";
import { CancelButton } from "./CancelButton";
import { Dialog } from "./Dialog";

/** Closes with the `value` of the chosen option. The other fields of an option are OptionCard props. */
export function ChoiceDialog({ options, onClose, ...dialogProps }) {
  return (
    <Dialog footer={<CancelButton onPress={onClose} />} onDismiss={onClose} {...dialogProps}>
      {options.map(({ value, ...cardProps }, index) => (
        <OptionCard key={index} onPress={() => onClose(value)} {...cardProps} />
      ))}
    </Dialog>
  );
}
