import { useWatch } from "react-hook-form";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { HintStrip } from "../../components/HintStrip";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeLimits } from "../../procedures/describeEvaluation";
import { parseDraftParameters } from "./parameterForm";
import { ProcedureDetailsDialog } from "./ProcedureDetailsDialog";

/** The limits that follow from the parameter texts in the form value `name`. It opens the procedure's details. */
export function LimitsStrip({ control, name, template }) {
  const localizer = useLocalizer();
  const { openDialog } = useDialogs();
  const parameters = parseDraftParameters(template, useWatch({ control, name }), localizer);

  return (
    <HintStrip
      icon="shield-checkmark"
      text={describeLimits({ template, parameters }, localizer).join("\n")}
      detail={localizer.t("procedures:fields.showDetails")}
      onPress={() => openDialog(ProcedureDetailsDialog, { template, parameters })}
    />
  );
}
