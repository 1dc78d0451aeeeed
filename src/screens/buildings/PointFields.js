import { memo } from "react";
import { FormTextField } from "../../components/forms/FormTextField";
import { useLocalizer } from "../../locales/useLocalizer";
import { TEMPLATES } from "../../procedures/templates";
import { ProcedureFields } from "../procedures/ProcedureFields";

/** The fields of `createPointSchema`. Until the user types a name, it follows the chosen procedure. */
export const PointFields = memo(function PointFields({ form }) {
  const { t, localizeText } = useLocalizer();
  const { control } = form;

  function suggestName(template) {
    const name = form.getValues("name").trim();
    if (name === "" || TEMPLATES.some(({ title }) => localizeText(title) === name)) {
      form.setValue("name", localizeText(template.title), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("buildings:point.name")}
        placeholder={t("buildings:point.namePlaceholder")}
      />
      <ProcedureFields control={control} name="procedure" onTemplateChange={suggestName} />
      <FormTextField
        control={control}
        name="notes"
        label={t("buildings:field.notes")}
        placeholder={t("buildings:point.notesPlaceholder")}
        multiline
      />
    </>
  );
});
