import { useWatch } from "react-hook-form";
import { FormNumberField } from "../../components/forms/FormNumberField";
import { FormTextField } from "../../components/forms/FormTextField";
import { useLocalizer } from "../../locales/useLocalizer";
import { meetsCondition } from "../../procedures/parameters";
import { ChoiceParameterField } from "./ChoiceParameterField";

/** The placeholder states what a blank field means. */
function getPlaceholder(parameter, canDefer, { t, formatNumber }) {
  if (typeof parameter.default === "number") {
    return formatNumber(parameter.default);
  }
  if (parameter.isOptional) {
    return t("procedures:fields.optional");
  }
  return canDefer ? t("procedures:fields.deferred") : undefined;
}

function ParameterField({ control, name, parameter, canDefer }) {
  const localizer = useLocalizer();
  const fieldProps = {
    control,
    name,
    label: localizer.localizeText(parameter.label),
    hint: parameter.text && localizer.localizeText(parameter.text),
    placeholder: getPlaceholder(parameter, canDefer, localizer),
  };

  if (parameter.kind === "choice") {
    const options = parameter.options.map(({ id, label }) => ({ value: id, label: localizer.localizeText(label) }));
    return <ChoiceParameterField {...fieldProps} options={options} hasDefault={"default" in parameter} />;
  }
  if (parameter.kind === "number") {
    return <FormNumberField {...fieldProps} unit={parameter.unit} />;
  }
  return <FormTextField {...fieldProps} />;
}

/** One field for each parameter of `template` that applies. The form value `name` is that of `getParameterFormValues`. */
export function ParameterFields({ control, name, template, canDefer = false }) {
  const texts = useWatch({ control, name });

  return template.parameters
    .filter((parameter) => meetsCondition(parameter, texts))
    .map((parameter) => (
      <ParameterField
        key={parameter.id}
        control={control}
        name={`${name}.${parameter.id}`}
        parameter={parameter}
        canDefer={canDefer}
      />
    ));
}
