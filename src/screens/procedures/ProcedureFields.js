import { Fragment, memo } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useLocalizer } from "../../locales/useLocalizer";
import { getGeneralTemplate, getTemplate, hasOwnLimits } from "../../procedures/templates";
import { LimitsField } from "./LimitsField";
import { ParameterFields } from "./ParameterFields";
import { getProcedureFormValues } from "./procedureForm";
import { QuantityField } from "./QuantityField";
import { TargetFields } from "./TargetFields";
import { TemplateField } from "./TemplateField";

/** Quantity, procedure, parameters, and target or limits. The form value `name` is that of `getProcedureFormValues`. */
export const ProcedureFields = memo(function ProcedureFields({ control, name, onTemplateChange }) {
  const localizer = useLocalizer();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const template = getTemplate(value.templateId);
  const parameterProps = { control, name: `${name}.parameters`, template };

  // The parameters and the target are reset, because their units and meaning belong to the previous template.
  function changeTemplate(nextTemplate) {
    onChange(getProcedureFormValues({ templateId: nextTemplate.id }, localizer));
    onTemplateChange?.(nextTemplate);
  }

  return (
    <View className="gap-3">
      <QuantityField
        value={template.quantity}
        onChange={(quantityId) => changeTemplate(getGeneralTemplate(quantityId))}
      />
      <TemplateField template={template} onChange={changeTemplate} />
      <Fragment key={template.id}>
        <ParameterFields {...parameterProps} canDefer />
        {hasOwnLimits(template) ? (
          <LimitsField {...parameterProps} />
        ) : (
          <TargetFields control={control} name={name} template={template} />
        )}
      </Fragment>
    </View>
  );
});
