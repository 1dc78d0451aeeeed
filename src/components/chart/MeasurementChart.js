import { Svg } from "react-native-svg";
import { ChartAxes } from "./ChartAxes";
import { ChartGaps } from "./ChartGaps";
import { calculateChartGeometry } from "./chartGeometry";
import { LineSeries, MarkerSeries } from "./ChartSeries";
import { LimitBand } from "./LimitBand";

/**
 * Draws a decimated series over time, laid out at `width` × `height` and enlarged by `scale`. The remaining props are
 * the parameters of calculateChartGeometry.
 */
export function MeasurementChart({ color, limitLabel, gapLabel, formatNumber, isManual, scale = 1, ...chartData }) {
  const { width, height, points, limit } = chartData;
  const geometry = calculateChartGeometry(chartData);
  const Series = isManual ? MarkerSeries : LineSeries;

  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <ChartAxes geometry={geometry} hasValueLabels={points.length > 0 || Boolean(limit)} formatNumber={formatNumber} />
      <ChartGaps geometry={geometry} label={gapLabel} />
      {limit && <LimitBand geometry={geometry} label={limitLabel} />}
      {points.length > 0 && <Series geometry={geometry} color={color} />}
    </Svg>
  );
}
