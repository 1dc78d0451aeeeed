import { G, Line, Rect } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { LABEL_FONT_SIZE_PT } from "./chartGeometry";
import { ChartLabel } from "./ChartLabel";

const LABEL_INSET_PT = 6;
const LABEL_CHARACTER_WIDTH_PT = 6;

/** Puts the label just outside the band, at the end of the chart where the series crosses it least. */
function getLabelPosition({ plot, band, positions }, label) {
  const y = band.hasMin ? band.bottom + LABEL_FONT_SIZE_PT + 3 : band.top - 5;
  const labelWidth = label.length * LABEL_CHARACTER_WIDTH_PT + LABEL_INSET_PT;
  const nearbyPositions = positions.filter(([, pointY]) => Math.abs(pointY - y + 4) < LABEL_FONT_SIZE_PT);
  const leftCount = nearbyPositions.filter(([x]) => x < plot.left + labelWidth).length;
  const rightCount = nearbyPositions.filter(([x]) => x > plot.right - labelWidth).length;
  return leftCount <= rightCount
    ? { x: plot.left + LABEL_INSET_PT, y, textAnchor: "start" }
    : { x: plot.right - LABEL_INSET_PT, y, textAnchor: "end" };
}

export function LimitBand({ geometry, label }) {
  const { colors } = useTheme();
  const { plot, band } = geometry;
  const boundProps = { x1: plot.left, x2: plot.right, stroke: colors.pass, strokeWidth: 1.2, strokeDasharray: "4 4" };

  return (
    <G>
      <Rect
        x={plot.left}
        y={band.top}
        width={plot.right - plot.left}
        height={band.bottom - band.top}
        rx={4}
        fill={colors.passMark}
        fillOpacity={0.14}
      />
      {band.hasMax && <Line y1={band.top} y2={band.top} {...boundProps} />}
      {band.hasMin && <Line y1={band.bottom} y2={band.bottom} {...boundProps} />}
      <ChartLabel tone="pass" weight="bold" {...getLabelPosition(geometry, label)}>
        {label}
      </ChartLabel>
    </G>
  );
}
