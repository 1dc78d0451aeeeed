import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { createOptionalTextSchema, createRequiredTextSchema, MAX_NAME_LENGTH } from "../../utils/formSchemas";
import { FormTextField } from "../forms/FormTextField";
import { FormDialog } from "./FormDialog";

/** Asks for one text. It stays open, with the text, until `onSave(text)` resolves to true; it then closes with true. */
export function TextDialog({
  label,
  placeholder,
  initialText = "",
  isOptional = false,
  isMultiline = false,
  maxLength = MAX_NAME_LENGTH,
  onSave,
  onClose,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const createTextSchema = isOptional ? createOptionalTextSchema : createRequiredTextSchema;
  const { control, handleSubmit, formState } = useForm({
    mode: "onChange",
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: createTextSchema({ t }, maxLength) })),
  });
  const { length } = useWatch({ control, name: "text" });

  const submitText = handleSubmit(async ({ text }) => {
    if (await onSave(text)) {
      onClose(true);
    }
  });

  return (
    <FormDialog
      isDirty={formState.isDirty}
      isBusy={formState.isSubmitting}
      onSubmit={submitText}
      onClose={onClose}
      {...dialogProps}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus={!isMultiline}
        multiline={isMultiline}
        hint={isMultiline ? t("characterCount", { length, maxLength }) : null}
        onSubmitEditing={isMultiline ? undefined : () => submitText()}
      />
    </FormDialog>
  );
}
