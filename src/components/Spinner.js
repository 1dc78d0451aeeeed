import { ActivityIndicator } from "react-native";
import { useTheme } from "../theme/ThemeScope";

export function Spinner({ tone = "accent", size = "small" }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[tone]} />;
}
