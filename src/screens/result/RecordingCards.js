import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { HintStrip } from "../../components/HintStrip";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { QueryView } from "../../components/QueryView";
import { getChartSeries } from "../../database/samples";
import { isSingleManualValue } from "../../domain/isSingleManualValue";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeManualReading } from "../../procedures/describeStep";
import { getManualReadings } from "../../procedures/manualReadings";
import { getStep } from "../../procedures/resolveProcedure";
import { getChannel } from "../../procedures/templates";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { QUANTITY_STYLES } from "../../theme/tokens";
import { describeCoverage } from "./describeRecordings";
import { RecordingChart } from "./RecordingChart";
import { StatisticsRow } from "./StatisticsRow";

const CHART_HEIGHT_PT = 176;

// The samples of a finished recording never change, so a write does not read all of them again.
const STATIC_QUERY = { staleTime: "static" };

function StoredChart({ procedure, recording, channel }) {
  const localizer = useLocalizer();
  const query = useDatabaseQuery(getChartSeries, [recording.id], STATIC_QUERY);

  if (query.isPending) {
    return <View style={{ height: CHART_HEIGHT_PT }} />;
  }
  if (query.isError) {
    return <QueryView query={query} />;
  }
  const coverageText = describeCoverage(recording, query.data.points.at(-1), localizer);

  return (
    <>
      <RecordingChart
        procedure={procedure}
        stepId={recording.stepId}
        channel={channel}
        series={{ ...query.data, gaps: recording.gaps }}
        isManual={recording.source === "manual"}
        height={CHART_HEIGHT_PT}
      />
      {coverageText ? (
        <HintStrip icon="time" tone={recording.isPartial ? "warning" : "secondary"} text={coverageText} />
      ) : null}
    </>
  );
}

function RunCard({ procedure, recording, hasTitle }) {
  const { t, localizeText, formatDuration } = useLocalizer();
  const step = getStep(procedure, recording.stepId);
  const channel = getChannel(procedure.template, recording.channelId);

  return (
    <Card>
      {hasTitle && (
        <View>
          <AppText role="heading" variant="row">
            {`${localizeText(channel.label)} (${channel.unit})`}
          </AppText>
          <AppText variant="caption">
            {joinParts([
              localizeText(step.title),
              formatDuration(step.durationSec),
              step.isStabilisation && t("pointResult:notEvaluated"),
            ])}
          </AppText>
        </View>
      )}
      <StoredChart procedure={procedure} recording={recording} channel={channel} />
      <StatisticsRow statistics={recording.statistics} channel={channel} />
    </Card>
  );
}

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

function ReadingRow({ procedure, recording }) {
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

/** One list of the single readings, and a chart with statistics for each timed run, evaluated runs first. */
export function RecordingCards({ procedure, recordings }) {
  const isReading = (recording) => recording.plannedDurationMs === null || isSingleManualValue(recording);
  const getSortKey = (recording) => (getStep(procedure, recording.stepId).isStabilisation ? 1 : 0);
  const readings = recordings.filter(isReading);
  const runs = recordings
    .filter((recording) => !isReading(recording))
    .sort((first, second) => getSortKey(first) - getSortKey(second));

  return (
    <>
      {readings.length > 0 && (
        <ListCard>
          {readings.map((recording) => (
            <ReadingRow key={recording.id} procedure={procedure} recording={recording} />
          ))}
        </ListCard>
      )}
      {runs.map((recording) => (
        <RunCard key={recording.id} procedure={procedure} recording={recording} hasTitle={recordings.length > 1} />
      ))}
    </>
  );
}
