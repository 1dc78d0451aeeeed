import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { TextButton } from "../../components/TextButton";
import { useLocalizer } from "../../locales/useLocalizer";

export function RecordHeaderCard({ icon, tone, name, subtitle, notes, onEdit }) {
  const { t } = useLocalizer();

  return (
    <Card className="px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={56} />
        <View className="flex-1">
          <AppText variant="section" className="text-[20px] leading-[25px]">
            {name}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        <TextButton label={t("customers:edit")} onPress={onEdit} />
      </View>
      {notes ? (
        <View className="border-t border-border/60 pt-2.5">
          <AppText tone="secondary">{notes}</AppText>
        </View>
      ) : null}
    </Card>
  );
}
