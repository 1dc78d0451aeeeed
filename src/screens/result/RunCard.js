import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { HintStrip } from "../../components/HintStrip";
import { QueryView } from "../../components/QueryView";
import { getChartSeries } from "../../database/samples";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { getStep } from "../../procedures/resolveProcedure";
import { getChannel } from "../../procedures/templates";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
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

export function RunCard({ procedure, recording, hasTitle }) {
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
