import { G, Line } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { ChartLabel } from "./ChartLabel";

export function ChartAxes({ geometry: { plot, valueTicks, timeTicks }, hasValueLabels, formatNumber }) {
  const { colors } = useTheme();

  return (
    <G>
      {valueTicks.map(({ value, decimalCount, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.primary} strokeOpacity={0.1} />
          {hasValueLabels && (
            <ChartLabel x={plot.left - 8} y={y + 4} textAnchor="end">
              {formatNumber(value, decimalCount)}
            </ChartLabel>
          )}
        </G>
      ))}
      {timeTicks.map(({ label, x }) => (
        <ChartLabel key={label} x={x} y={plot.bottom + 20} textAnchor="middle">
          {label}
        </ChartLabel>
      ))}
    </G>
  );
}
