import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

/** A section title with an optional `detail` text or `action` (`{ label, onPress }`) on the right. */
export function SectionHeader({ title, detail, action, className }) {
  return (
    <View className={mergeClasses("mt-1 flex-row flex-wrap items-center justify-between gap-x-3", className)}>
      <AppText role="heading" variant="section" className="shrink">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {action && <TextButton className="-my-3" {...action} />}
    </View>
  );
}
