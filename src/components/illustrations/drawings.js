import { Circle, Path, Rect } from "react-native-svg";
import { QUANTITY_STYLES } from "../../theme/tokens";
import { Sheet, Stroke, SymbolDisc, TextLines } from "./shapes";

const WINDOW_POSITIONS = [30, 52, 74].flatMap((y) => [70, 88, 106].map((x) => ({ x, y })));

function CustomersDrawing({ colors }) {
  return (
    <>
      <Sheet colors={colors} x={46} y={30} width={112} height={70} transform="rotate(-8 100 70)" opacity={0.7} />
      <Sheet colors={colors} x={40} y={42} width={120} height={72} />
      <Circle cx={72} cy={78} r={20} fill={colors.accentFill} />
      <Circle cx={72} cy={72} r={6.5} fill={colors.white} />
      <Path d="M60 89a12.5 10 0 0 1 24 0a17 17 0 0 1 -24 0z" fill={colors.white} />
      <Stroke d="M103 65h40" color={colors.accent} />
      <TextLines d="M103 78h30M103 91h22" colors={colors} />
      <SymbolDisc x={156} y={108} symbol="plus" color={colors.passMark} colors={colors} />
    </>
  );
}

function BuildingsDrawing({ colors }) {
  return (
    <>
      <Rect x={112} y={54} width={46} height={68} rx={9} fill={colors.building} />
      <Stroke d="M139 70h8M139 85h8" color={colors.white} opacity={0.7} />
      <Sheet colors={colors} x={58} y={16} width={72} height={106} rx={10} />
      {WINDOW_POSITIONS.map(({ x, y }, index) => (
        <Rect
          key={index}
          x={x}
          y={y}
          width={12}
          height={14}
          rx={3.5}
          fill={colors.accent}
          opacity={index % 4 ? 0.25 : 1}
        />
      ))}
      <Path d="M85 122v-16a9 9 0 0 1 18 0v16z" fill={QUANTITY_STYLES.temperature.color} />
      <TextLines d="M38 124h124" colors={colors} />
      <SymbolDisc x={156} y={108} symbol="plus" color={colors.passMark} colors={colors} />
    </>
  );
}

function ReportsDrawing({ colors }) {
  return (
    <>
      <Sheet colors={colors} x={54} y={22} width={76} height={98} transform="rotate(-10 92 70)" opacity={0.7} />
      <Sheet colors={colors} x={64} y={18} width={82} height={106} />
      <Stroke d="M78 35h32" color={colors.accent} />
      <TextLines d="M78 47h52" colors={colors} />
      <Stroke d="M78 84c22 0 18 -22 54 -22" color={QUANTITY_STYLES.temperature.color} width={4} />
      <Stroke d="M78 110c5 -18 9 -14 7 -2c7 -12 7 -4 9 -1s6 -6 10 -3s6 1 10 0" color={colors.accent} width={2} />
      <SymbolDisc x={146} y={108} symbol="check" color={colors.passMark} colors={colors} />
    </>
  );
}

function SearchDrawing({ colors }) {
  return (
    <>
      <Sheet colors={colors} x={48} y={24} width={88} height={92} />
      <TextLines d="M63 44h50M63 60h26M63 76h18M63 92h24" colors={colors} />
      <Stroke d="M140 98l20 20" color={colors.building} width={10} />
      <Circle cx={121} cy={79} r={25} fill={colors.accentTint} stroke={colors.accent} strokeWidth={7} />
      <Stroke d="M114 72l14 14M128 72l-14 14" color={colors.accent} width={4} />
    </>
  );
}

function SensorDrawing({ colors }) {
  return (
    <>
      <Stroke d="M100 40v-28" color={colors.neutralMark} />
      <Sheet colors={colors} x={72} y={36} width={56} height={90} rx={16} />
      <Rect x={81} y={47} width={38} height={46} rx={9} fill={colors.accentFill} />
      <Stroke d="M93 63l15 14l-8 7v-28l8 7l-15 14" color={colors.white} width={2.5} />
      <Circle cx={100} cy={109} r={7} fill={QUANTITY_STYLES.temperature.color} />
      <Stroke d="M59 58a24 24 0 0 0 0 28M141 58a24 24 0 0 1 0 28" color={colors.accent} width={4} />
      <Stroke d="M46 49a40 40 0 0 0 0 46M154 49a40 40 0 0 1 0 46" color={colors.accent} width={4} opacity={0.35} />
    </>
  );
}

function ErrorDrawing({ colors }) {
  return (
    <>
      <Sheet colors={colors} x={52} y={24} width={96} height={96} rx={48} />
      <Stroke d="M75 95a34 34 0 0 1 42 -52" color={colors.neutralMark} width={7} opacity={0.35} />
      <Stroke d="M127 51a34 34 0 0 1 6 29" color={colors.failMark} width={7} />
      <Stroke d="M100 72l21 -6" color={colors.primary} width={4} />
      <Circle cx={100} cy={72} r={6.5} fill={colors.primary} />
      <SymbolDisc x={140} y={108} symbol="exclamation" color={colors.warningMark} colors={colors} />
    </>
  );
}

export const DRAWINGS = {
  customers: CustomersDrawing,
  buildings: BuildingsDrawing,
  reports: ReportsDrawing,
  search: SearchDrawing,
  sensor: SensorDrawing,
  error: ErrorDrawing,
};
