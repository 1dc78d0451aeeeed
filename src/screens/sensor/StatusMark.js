import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { TONE_CLASSES } from "../../theme/tokens";
import { mergeClasses } from "../../utils/mergeClasses";
import { isBatteryLow } from "./batteryLevel";

const STATUS_TONES = {
  disconnected: "secondary",
  connecting: "accent",
  connected: "pass",
  reconnecting: "warning",
  lost: "fail",
  failed: "secondary",
};

export function StatusMark({ connectionStatus, battery }) {
  if (isBatteryLow(battery)) {
    return <Icon name="battery-dead" size={18} tone="warning" />;
  }
  return <View className={mergeClasses("h-2 w-2 rounded-full", TONE_CLASSES[STATUS_TONES[connectionStatus]].mark)} />;
}
