import { useState } from "react";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { OptionCard } from "../../components/OptionCard";
import { SegmentedControl } from "../../components/SegmentedControl";
import { skipJobPoints } from "../../database/jobPointSkipping";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { useBusyProps } from "../../state/useBusyProps";
import { CancellationError } from "../../utils/cancellation";

const COMMON_REASONS = [
  { id: "noAccess", icon: "lock-closed" },
  { id: "outOfService", icon: "power" },
  { id: "notPresent", icon: "search" },
  { id: "declined", icon: "hand-left" },
];

function ReasonOption({ icon, reason, onSelect }) {
  const busyProps = useBusyProps(() => onSelect(reason));
  return <OptionCard icon={icon} tone="warning" title={reason} className="py-2" {...busyProps} />;
}

/**
 * Asks for a reason, skips the points of the selected scope and closes with true. Each of `scopes` is
 * `{ label, message, jobPointIds }`. The optional `onBeforeSkip` runs first, and cancels the skip by resolving to false.
 */
export function SkipDialog({ scopes, onBeforeSkip, onClose }) {
  const { t } = useLocalizer();
  const { database } = useAppContext();
  const { editText } = useDialogs();
  const [{ label: scopeLabel, message, jobPointIds }, setScope] = useState(scopes[0]);
  const title = t("jobs:skip.title", { count: jobPointIds.length });

  const skipAction = useAction(async (skipReason) => {
    if ((await onBeforeSkip?.()) === false) {
      throw new CancellationError();
    }
    await database.write((connection) => skipJobPoints(connection, jobPointIds, skipReason));
    onClose(true);
  });

  function enterReason() {
    editText({ title, label: t("jobs:skip.reason"), submitLabel: t("jobs:skip.submit"), onSave: skipAction.run });
  }

  return (
    <Dialog title={title} message={message} footer={<CancelButton onPress={onClose} />} onDismiss={onClose}>
      {scopes.length > 1 && (
        <SegmentedControl
          label={t("jobs:skip.scope")}
          options={scopes.map(({ label }) => ({ label, value: label }))}
          value={scopeLabel}
          onChange={(label) => setScope(scopes.find((scope) => scope.label === label))}
        />
      )}
      {COMMON_REASONS.map(({ id, icon }) => (
        <ReasonOption key={id} icon={icon} reason={t(`jobs:skip.reasons.${id}`)} onSelect={skipAction.run} />
      ))}
      <OptionCard icon="create" title={t("jobs:skip.otherReason")} className="py-2" onPress={enterReason} />
    </Dialog>
  );
}
