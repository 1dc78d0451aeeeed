import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { getManualReadings } from "../../procedures/manualReadings";
import { getStep } from "../../procedures/resolveProcedure";
import { getChannel } from "../../procedures/templates";
import { QUANTITY_STYLES } from "../../theme/tokens";

function describeReading(procedure, { stepId, channelId, plannedDurationMs }, localizer) {
  if (plannedDurationMs === null) {
    return localizer.localizeText(getStep(procedure, stepId).title);
  }
  const { role, offsetMs } = getManualReadings(procedure, stepId).find(({ channel }) => channel.id === channelId);
  return localizer.t(`pointResult:manualReading.${role}`, { offset: localizer.formatDuration(offsetMs / 1000) });
}

export function ReadingRow({ procedure, recording }) {
  const localizer = useLocalizer();
  const channel = getChannel(procedure.template, recording.channelId);

  return (
    <ListRow
      leading={<IconTile {...QUANTITY_STYLES[procedure.template.quantity]} />}
      title={localizer.localizeText(channel.label)}
      subtitle={describeReading(procedure, recording, localizer)}
      trailing={
        <AppText variant="section" isTabular>
          {localizer.formatMeasurement(recording.statistics.mean, channel)}
        </AppText>
      }
    />
  );
}
