import { useNavigation } from "@react-navigation/native";
import { isBackupDue } from "../../backup/isBackupDue";
import { HintStrip } from "../../components/HintStrip";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

export function BackupReminder() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { data: isDue } = useDatabaseQuery(isBackupDue);

  if (!isDue) {
    return null;
  }
  return (
    <HintStrip
      tone="warning"
      icon="shield-half"
      text={t("backup:reminder.text")}
      detail={t("backup:reminder.detail")}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
