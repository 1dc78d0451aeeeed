import { useState } from "react";
import { View } from "react-native";
import { MeasurementChart } from "../../components/chart/MeasurementChart";
import { useLocalizer } from "../../locales/useLocalizer";
import { getChartBand } from "../../procedures/chartBand";
import { getStep } from "../../procedures/resolveProcedure";
import { QUANTITY_STYLES } from "../../theme/tokens";

// Below this size the axes leave no space for the series.
const MIN_SIZE_PT = 64;

/** The chart of one channel of a timed step at `width` × `height`. `series` is `{ points, gaps, initialValue }`. */
export function FixedRecordingChart({ procedure, stepId, channel, series, ...chartProps }) {
  const localizer = useLocalizer();
  const band = getChartBand({ procedure, stepId, channelId: channel.id, initialValue: series.initialValue }, localizer);

  return (
    <MeasurementChart
      points={series.points}
      gaps={series.gaps}
      durationMs={getStep(procedure, stepId).durationSec * 1000}
      decimalCount={channel.decimalCount}
      limit={band.limit}
      limitLabel={band.limitLabel}
      gapLabel={localizer.t("pointResult:chart.gap")}
      color={QUANTITY_STYLES[procedure.template.quantity].color}
      formatNumber={localizer.formatNumber}
      {...chartProps}
    />
  );
}

/** A FixedRecordingChart that takes the width of its parent and, without `height`, the remaining height. */
export function RecordingChart({ height, ...chartProps }) {
  const { t, localizeText } = useLocalizer();
  const [size, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      accessible
      role="img"
      aria-label={t("pointResult:chart.label", { channel: localizeText(chartProps.channel.label) })}
      className="self-stretch"
      style={height ? { height } : { flex: 1 }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {/* Absolute, so that the size of the drawing does not feed back into the measured size. */}
      <View aria-hidden className="absolute">
        {Math.min(size.width, size.height) >= MIN_SIZE_PT && (
          <FixedRecordingChart width={size.width} height={size.height} {...chartProps} />
        )}
      </View>
    </View>
  );
}
