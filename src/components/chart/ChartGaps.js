import { G, Rect } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { ChartLabel } from "./ChartLabel";

// A gap of seconds in a run of hours must still be visible.
const MIN_GAP_WIDTH_PT = 2;
const MIN_LABELLED_GAP_WIDTH_PT = 40;

export function ChartGaps({ geometry: { plot, gapRanges }, label }) {
  const { colors } = useTheme();

  return gapRanges.map(({ left, right }) => (
    <G key={left}>
      <Rect
        x={left}
        y={plot.top}
        width={Math.max(MIN_GAP_WIDTH_PT, right - left)}
        height={plot.bottom - plot.top}
        fill={colors.neutralMark}
        fillOpacity={0.18}
      />
      {right - left >= MIN_LABELLED_GAP_WIDTH_PT && (
        <ChartLabel x={(left + right) / 2} y={(plot.top + plot.bottom) / 2 + 4} textAnchor="middle" weight="bold">
          {label}
        </ChartLabel>
      )}
    </G>
  ));
}
