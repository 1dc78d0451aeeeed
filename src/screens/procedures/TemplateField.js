import { useDialogs } from "../../components/dialogs/useDialogs";
import { SelectField } from "../../components/forms/SelectField";
import { IconTile } from "../../components/IconTile";
import { useIsNarrowWindow } from "../../components/layout/useIsNarrowWindow";
import { addRecentTemplate, getSettings } from "../../database/settings";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeReference } from "../../procedures/describeEvaluation";
import { useDatabaseMutation } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { QUANTITY_STYLES } from "../../theme/tokens";
import { ProcedurePickerDialog } from "./ProcedurePickerDialog";

export function TemplateField({ template, onChange }) {
  const localizer = useLocalizer();
  const { openDialog } = useDialogs();
  const { data: settings } = useDatabaseQuery(getSettings);
  const recentTemplateMutation = useDatabaseMutation(addRecentTemplate);
  const hasIcon = !useIsNarrowWindow();

  async function selectTemplate() {
    const selectedTemplate = await openDialog(ProcedurePickerDialog, {
      selectedTemplateId: template.id,
      recentTemplateIds: settings?.recentTemplateIds ?? [],
    });
    if (selectedTemplate && selectedTemplate.id !== template.id) {
      onChange(selectedTemplate);
      await recentTemplateMutation.run(selectedTemplate.id);
    }
  }

  return (
    <SelectField
      label={localizer.t("procedures:fields.procedure")}
      value={localizer.localizeText(template.title)}
      detail={describeReference(template, localizer) ?? localizer.localizeText(template.text)}
      leading={hasIcon && <IconTile {...QUANTITY_STYLES[template.quantity]} />}
      onPress={selectTemplate}
    />
  );
}
