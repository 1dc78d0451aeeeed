import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../theme/ThemeScope";

/** A decorative icon in the palette colour `tone`, or in `color`. */
export function Icon({ name, size = 20, tone = "primary", color }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
