import { Circle, G, Path, Rect } from "react-native-svg";

export function Sheet({ colors, rx = 12, ...geometry }) {
  return <Rect rx={rx} fill={colors.raised} stroke={colors.border} strokeWidth={1.5} {...geometry} />;
}

export function Stroke({ d, color, width = 5, opacity }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function TextLines({ d, colors }) {
  return <Stroke d={d} color={colors.neutralMark} opacity={0.35} />;
}

const SYMBOL_PATHS = { plus: "M-6 0h12M0 -6v12", check: "M-6 0l4 4.5l8 -9", exclamation: "M0 -7v7.5M0 6.5v0.1" };

export function SymbolDisc({ x, y, symbol, color, colors }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={17} fill={color} stroke={colors.raised} strokeWidth={3} />
      <Stroke d={SYMBOL_PATHS[symbol]} color={colors.white} width={3.5} />
    </G>
  );
}
