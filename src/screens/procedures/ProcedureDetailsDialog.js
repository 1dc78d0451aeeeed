import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { DialogButtonRow } from "../../components/dialogs/DialogButtonRow";
import { HintStrip } from "../../components/HintStrip";
import { IconTile } from "../../components/IconTile";
import { SectionHeader } from "../../components/SectionHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeLimits, describeReference } from "../../procedures/describeEvaluation";
import { resolveProcedure } from "../../procedures/resolveProcedure";
import { getTotalDurationSec } from "../../procedures/stepFlow";
import { QUANTITY_STYLES } from "../../theme/tokens";
import { StepList } from "./StepList";

function describeDuration(procedure, { t, formatDuration, localizeText }) {
  const durationSec = getTotalDurationSec(procedure);
  if (durationSec === null) {
    return localizeText(procedure.template.durationText);
  }
  return durationSec === 0 ? t("procedures:details.noDuration") : formatDuration(durationSec);
}

function DetailRow({ icon, tone, label, lines }) {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} size={38} />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption">{label}</AppText>
        {lines.map((line) => (
          <AppText key={line} variant="strong">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function DetailCard({ procedure, parameters }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const limits = describeLimits({ template: procedure.template, parameters }, localizer);
  const limitLines = limits.length > 0 ? limits : [t("procedures:details.noLimits")];
  const reference = describeReference(procedure.template, localizer) ?? t("procedures:details.noReference");

  return (
    <Card>
      <DetailRow icon="shield-checkmark" tone="pass" label={t("procedures:details.limits")} lines={limitLines} />
      <DetailRow
        icon="timer"
        label={t("procedures:details.duration")}
        lines={[describeDuration(procedure, localizer)]}
      />
      <DetailRow icon="book" tone="secondary" label={t("procedures:details.reference")} lines={[reference]} />
    </Card>
  );
}

/** With `isSelectable` it offers to use the procedure, and then closes with true. */
export function ProcedureDetailsDialog({ template, parameters, isSelectable = false, onClose }) {
  const { t, localizeText } = useLocalizer();
  const procedure = resolveProcedure({ template, parameters });

  const footer = (
    <DialogButtonRow>
      <CancelButton className="grow" isCompact={!isSelectable} label={t("common:actions.close")} onPress={onClose} />
      {isSelectable && <Button className="grow" label={t("procedures:details.select")} onPress={() => onClose(true)} />}
    </DialogButtonRow>
  );

  return (
    <Dialog
      {...QUANTITY_STYLES[template.quantity]}
      title={localizeText(template.title)}
      message={localizeText(template.text)}
      footer={footer}
      onDismiss={onClose}
    >
      <DetailCard procedure={procedure} parameters={parameters} />
      {template.notice && <HintStrip text={localizeText(template.notice)} />}
      <Card>
        <SectionHeader className="mt-0" title={t("procedures:details.stepCount", { count: procedure.steps.length })} />
        <StepList steps={procedure.steps} />
      </Card>
      <AppText variant="caption" className="px-2 text-center">
        {t("procedures:details.version", { version: template.version })}
      </AppText>
    </Dialog>
  );
}
