import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { HintStrip } from "../../components/HintStrip";
import { Icon } from "../../components/Icon";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeLimits } from "../../procedures/describeEvaluation";
import { parseDraftParameters } from "./parameterForm";
import { ProcedureDetailsDialog } from "./ProcedureDetailsDialog";

/** The limits that follow from the parameter texts in the form value `name`, and a link to the procedure's details. */
export function LimitsField({ control, name, template }) {
  const localizer = useLocalizer();
  const { openDialog } = useDialogs();
  const parameters = parseDraftParameters(template, useWatch({ control, name }), localizer);

  return (
    <FieldFrame label={localizer.t("procedures:details.limits")}>
      {describeLimits({ template, parameters }, localizer).map((limitText) => (
        <View key={limitText} className="flex-row gap-2">
          <Icon name="shield-checkmark" size={18} tone="accent" />
          <AppText variant="strong" className="flex-1">
            {limitText}
          </AppText>
        </View>
      ))}
      <HintStrip
        icon="list"
        text={localizer.t("procedures:fields.showDetails")}
        className="mt-2"
        onPress={() => openDialog(ProcedureDetailsDialog, { template, parameters })}
      />
    </FieldFrame>
  );
}
