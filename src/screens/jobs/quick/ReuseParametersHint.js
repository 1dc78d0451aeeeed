import { useWatch } from "react-hook-form";
import { HintStrip } from "../../../components/HintStrip";
import { joinParts } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { describeParameters } from "../../../procedures/parameters";
import { getTemplate } from "../../../procedures/templates";
import { getParameterFormValues } from "../../procedures/parameterForm";

/** Shows the parameters with which the selected procedure was last used, and fills them in on a tap. */
export function ReuseParametersHint({ form, recentProcedures }) {
  const localizer = useLocalizer();
  const { templateId, parameters } = useWatch({ control: form.control, name: "procedure" });
  const template = getTemplate(templateId);
  const lastParameters = recentProcedures.find((procedure) => procedure.templateId === templateId)?.parameters ?? {};
  const lastValues = getParameterFormValues(template, lastParameters, localizer);
  const defaultValues = getParameterFormValues(template, {}, localizer);
  const equalsDefaults = (values) => template.parameters.every(({ id }) => values[id] === defaultValues[id]);

  if (equalsDefaults(lastValues) || !equalsDefaults(parameters)) {
    return null;
  }
  return (
    <HintStrip
      icon="repeat"
      text={localizer.t("jobs:quick.reuseParameters")}
      detail={joinParts(describeParameters(template, lastParameters, localizer).map(({ value }) => value))}
      onPress={() => form.setValue("procedure.parameters", lastValues, { shouldDirty: true })}
    />
  );
}
