import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "../theme/tokens";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { EntranceView } from "./EntranceView";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { TextButton } from "./TextButton";

const ICONS = { pass: "checkmark-circle", fail: "alert-circle" };
const BORDER_CLASSES = { pass: "border-pass/40", fail: "border-fail/40" };

export function Toast({ tone, text, onOpenHelp, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute w-full max-w-column self-center"
      style={{ top: insets.top + 8, paddingLeft: insets.left + 10, paddingRight: insets.right + 10 }}
    >
      <EntranceView fromY={-24}>
        <View
          className={mergeClasses(
            "flex-row items-center rounded-card border bg-surface py-2.5 pl-3",
            BORDER_CLASSES[tone],
          )}
          style={SHADOWS.floating}
        >
          <IconTile icon={ICONS[tone]} tone={tone} size={40} />
          <View className="ml-3 flex-1">
            <AppText role="alert" variant="strong">
              {text}
            </AppText>
            {onOpenHelp && <TextButton label={t("actions.help")} className="-mb-2 items-start" onPress={onOpenHelp} />}
          </View>
          <IconButton icon="close" tone="secondary" label={t("actions.dismiss")} onPress={onClose} />
        </View>
      </EntranceView>
    </View>
  );
}
