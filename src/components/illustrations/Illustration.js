import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { DRAWINGS } from "./drawings";

/** `name` is a key of DRAWINGS. */
export function Illustration({ name }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden>
      <Svg width={200} height={140} viewBox="0 0 200 140">
        <Circle cx={100} cy={70} r={68} fill={colors.accent} opacity={0.1} />
        <Circle cx={22} cy={36} r={6} fill={colors.building} opacity={0.3} />
        <Circle cx={180} cy={30} r={4} fill={colors.accent} opacity={0.35} />
        <Circle cx={18} cy={104} r={3} fill={colors.warningMark} opacity={0.55} />
        <Drawing colors={colors} />
      </Svg>
    </View>
  );
}
