import { FormDialog } from "../../components/dialogs/FormDialog";
import { useRecordForm } from "./useRecordForm";

/** Shows the `Fields` of a FormDefinition and closes with the result of its `saveValues`. */
export function RecordFormDialog({ title, definition, Fields, onClose }) {
  const { form, isDirty, isSaving, submitForm } = useRecordForm(definition, onClose);

  return (
    <FormDialog title={title} isDirty={isDirty} isBusy={isSaving} onSubmit={submitForm} onClose={onClose}>
      <Fields form={form} />
    </FormDialog>
  );
}
