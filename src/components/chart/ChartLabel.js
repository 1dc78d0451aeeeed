import { Text } from "react-native-svg";
import fontFamilies from "../../theme/fontFamilies.json";
import { useTheme } from "../../theme/ThemeScope";
import { LABEL_FONT_SIZE_PT } from "./chartGeometry";

export function ChartLabel({ tone = "secondary", weight = "medium", ...textProps }) {
  const { colors } = useTheme();

  return (
    <Text
      fill={colors[tone]}
      fontFamily={`${fontFamilies[weight]}, sans-serif`}
      fontSize={LABEL_FONT_SIZE_PT}
      {...textProps}
    />
  );
}
