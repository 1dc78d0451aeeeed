import { View } from "react-native";
import { applyOpacity } from "../theme/colors";
import { useTheme } from "../theme/ThemeScope";
import { TONE_CLASSES } from "../theme/tokens";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

/** A tinted hint or warning. With `onPress` it is a button; with `isAnnounced` a screen reader speaks it. */
export function HintStrip({
  text,
  detail,
  icon = "information-circle",
  tone = "accent",
  isAnnounced = false,
  className,
  ...containerProps
}) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  useAnnouncement(isAnnounced ? text : null);

  return (
    <Container
      accessible
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-2.5 rounded-control border px-3.5 py-2.5",
        TONE_CLASSES[tone].tint,
        className,
      )}
      style={{ borderColor: applyOpacity(colors[tone], 0.25) }}
      {...containerProps}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" tone={tone} className="text-[14px] leading-[19px]">
          {text}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="primary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {Container === Touchable && <Icon name="chevron-forward" size={16} tone={tone} />}
    </Container>
  );
}
