import { View } from "react-native";
import { applyOpacity } from "../theme/colors";
import { useTheme } from "../theme/ThemeScope";
import { Icon } from "./Icon";

/** An icon on a tile tinted in the palette colour `tone`, or in `color`. */
export function IconTile({ icon, tone = "accent", color, size = 44 }) {
  const { colors } = useTheme();
  const tileColor = color ?? colors[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: applyOpacity(tileColor, 0.13),
    borderColor: applyOpacity(tileColor, 0.26),
  };

  return (
    <View className="items-center justify-center border" style={style}>
      <Icon name={icon} size={Math.round(size / 2)} color={tileColor} />
    </View>
  );
}
