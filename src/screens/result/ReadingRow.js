import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeManualReading } from "../../procedures/describeStep";
import { getManualReadings } from "../../procedures/manualReadings";
import { getStep } from "../../procedures/resolveProcedure";
import { getChannel } from "../../procedures/templates";
import { QUANTITY_STYLES } from "../../theme/tokens";

function describeReading(procedure, { stepId, channelId, plannedDurationMs }, localizer) {
  if (plannedDurationMs === null) {
    return {
      title: localizer.localizeText(getChannel(procedure.template, channelId).label),
      subtitle: localizer.localizeText(getStep(procedure, stepId).title),
    };
  }
  const manualReading = getManualReadings(procedure, stepId).find(({ channel }) => channel.id === channelId);
  return { title: describeManualReading(manualReading, localizer) };
}

export function ReadingRow({ procedure, recording }) {
  const localizer = useLocalizer();
  const channel = getChannel(procedure.template, recording.channelId);

  return (
    <ListRow
      leading={<IconTile {...QUANTITY_STYLES[procedure.template.quantity]} />}
      {...describeReading(procedure, recording, localizer)}
      trailing={
        <AppText variant="section" isTabular>
          {localizer.formatMeasurement(recording.statistics.mean, channel)}
        </AppText>
      }
    />
  );
}
