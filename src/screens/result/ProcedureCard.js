import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeParameters } from "../../procedures/parameters";
import { getChannel } from "../../procedures/templates";
import { QUANTITY_STYLES } from "../../theme/tokens";

function describeZeroOffsets(template, zeroOffsets, { t, formatMeasurement }) {
  return Object.entries(zeroOffsets).map(([channelId, { value }]) => ({
    label: t("pointResult:zeroOffset"),
    value: formatMeasurement(value, getChannel(template, channelId)),
  }));
}

/** The procedure of an attempt, with its parameters, zero offsets and caveat. */
export function ProcedureCard({ template, attempt }) {
  const localizer = useLocalizer();
  const { t, localizeText, formatDate } = localizer;
  const entries = [
    ...describeParameters(template, attempt.parameters, localizer),
    ...describeZeroOffsets(template, attempt.zeroOffsets, localizer),
    { label: t("pointResult:measuredAt"), value: formatDate(attempt.finishedAt, "dateTime") },
  ];

  return (
    <Card className="gap-2.5 p-3.5">
      <ListRow
        className="min-h-0 p-0"
        leading={<IconTile {...QUANTITY_STYLES[template.quantity]} />}
        title={localizeText(template.title)}
        subtitle={t("pointResult:procedureVersion", { version: template.version })}
      />
      {entries.map(({ label, value }, index) => (
        <View key={index} accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="caption" className="shrink">
            {label}
          </AppText>
          <AppText variant="strong" className="max-w-full text-[14px]">
            {value}
          </AppText>
        </View>
      ))}
      {template.notice && (
        <View className="border-t border-border/60 pt-2.5">
          <AppText variant="caption">{localizeText(template.notice)}</AppText>
        </View>
      )}
    </Card>
  );
}
