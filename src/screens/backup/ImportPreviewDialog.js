import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { ConfirmationDialog } from "../../components/dialogs/ConfirmationDialog";
import { NoticeDialog } from "../../components/dialogs/NoticeDialog";
import { ListCard } from "../../components/ListCard";
import { useLocalizer } from "../../locales/useLocalizer";

const ACTION_TONES = { added: "pass", updated: "accent", unchanged: "secondary" };

function TableChanges({ tableName, counts }) {
  const { t } = useLocalizer();
  const actions = Object.keys(ACTION_TONES).filter((action) => counts[action] > 0);

  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 px-3.5 py-2.5">
      <AppText variant="strong">{t(`backup:preview.tables.${tableName}`)}</AppText>
      <View className="shrink flex-row flex-wrap gap-1.5">
        {actions.map((action) => (
          <Badge
            key={action}
            tone={ACTION_TONES[action]}
            label={t(`backup:preview.${action}`, { count: counts[action] })}
          />
        ))}
      </View>
    </View>
  );
}

/** Shows what an import would add, update and leave. Closes with true to import. */
export function ImportPreviewDialog({ countsByTable, onClose }) {
  const { t } = useLocalizer();
  const entries = Object.entries(countsByTable).filter(([, counts]) => Object.values(counts).some(Boolean));
  const hasChanges = entries.some(([, { added, updated }]) => added + updated > 0);
  const changeList = (
    <ListCard>
      {entries.map(([tableName, counts]) => (
        <TableChanges key={tableName} tableName={tableName} counts={counts} />
      ))}
    </ListCard>
  );

  if (!hasChanges) {
    return (
      <NoticeDialog
        icon="checkmark-done"
        tone="pass"
        title={t("backup:preview.upToDateTitle")}
        message={t("backup:preview.upToDateMessage")}
        onClose={onClose}
      >
        {changeList}
      </NoticeDialog>
    );
  }
  return (
    <ConfirmationDialog
      icon="download"
      title={t("backup:preview.title")}
      message={t("backup:preview.message")}
      confirmLabel={t("backup:preview.confirm")}
      onClose={onClose}
    >
      {changeList}
    </ConfirmationDialog>
  );
}
