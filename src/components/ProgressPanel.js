import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { ProgressBar } from "./ProgressBar";

/** The footer content of a screen while a long task runs. */
export function ProgressPanel({ icon, title, subtitle, progressText, fraction, onCancel }) {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <ListRow
        className="min-h-12 p-0"
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <AppText variant="heading" isTabular>
            {progressText}
          </AppText>
        }
      />
      <ProgressBar fraction={fraction} label={title} />
      {onCancel && <Button variant="tinted" isCompact label={t("actions.cancel")} onPress={onCancel} />}
    </View>
  );
}
