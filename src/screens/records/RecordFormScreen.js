import { Button } from "../../components/Button";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { useLocalizer } from "../../locales/useLocalizer";
import { useRecordForm } from "./useRecordForm";

function SaveButton({ isSaving, onSubmit }) {
  const { t } = useLocalizer();
  return <Button icon="checkmark" label={t("common:actions.save")} isBusy={isSaving} onPress={onSubmit} />;
}

/** Shows the fields `children(form)` of a FormDefinition. `onSaved` may leave the screen without a question. */
export function RecordFormScreen({ title, subtitle, definition, onSaved, renderFooter, children }) {
  const { form, isDirty, isSaving, submitForm } = useRecordForm(definition, handleSaved);
  const allowLeaving = useLeaveGuard(isDirty);

  function handleSaved(result) {
    allowLeaving();
    onSaved(result);
  }

  const footerProps = { form, isSaving, onSubmit: submitForm };
  return (
    <StackScreen
      title={title}
      subtitle={subtitle}
      footer={renderFooter?.(footerProps) ?? <SaveButton {...footerProps} />}
    >
      <ScreenScrollView>{children(form)}</ScreenScrollView>
    </StackScreen>
  );
}
