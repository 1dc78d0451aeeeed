import { useId } from "react";
import { Circle, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";

function Marker({ position: [x, y], color }) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={5.5} fill={colors.white} stroke={color} strokeWidth={3} />;
}

/** Manual values get no line, because nothing was measured between them. */
export function MarkerSeries({ geometry: { positions }, color }) {
  return positions.map((position) => <Marker key={position.join()} position={position} color={color} />);
}

export function LineSeries({ geometry: { plot, positions, linePath, areaPath }, color }) {
  const gradientId = useId();

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={plot.top} y2={plot.bottom} gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
      <Marker position={positions.at(-1)} color={color} />
    </G>
  );
}
