import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "../theme/tokens";
import { AppText } from "./AppText";
import { EntranceView } from "./EntranceView";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { TextButton } from "./TextButton";

const ICONS = { pass: "checkmark-circle", fail: "alert-circle" };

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
          className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-2.5 pl-3"
          style={SHADOWS.floating}
        >
          <IconTile icon={ICONS[tone]} tone={tone} size={40} />
          <View className="flex-1">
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
