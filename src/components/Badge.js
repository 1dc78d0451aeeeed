import { View } from "react-native";
import { TONE_CLASSES } from "../theme/tokens";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Badge({ label, icon, tone = "secondary", isProminent = false, className }) {
  const contentTone = isProminent ? "white" : tone;
  const variantClasses = isProminent
    ? [TONE_CLASSES[tone].fill, "px-3.5 py-2"]
    : [TONE_CLASSES[tone].tint, "px-2.5 py-1"];

  return (
    <View className={mergeClasses("max-w-full flex-row items-center gap-1 rounded-card", variantClasses, className)}>
      {icon && <Icon name={icon} size={isProminent ? 20 : 15} tone={contentTone} />}
      <AppText variant={isProminent ? "row" : "label"} tone={contentTone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
