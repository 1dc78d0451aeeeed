import { EmptyState } from "../../components/EmptyState";
import { useLocalizer } from "../../locales/useLocalizer";

export function RecordEmptyState({ recordType: { keyPrefix, illustration }, onCreate }) {
  const { t } = useLocalizer();

  return (
    <EmptyState
      illustration={illustration}
      title={t(`${keyPrefix}.emptyTitle`)}
      message={t(`${keyPrefix}.emptyMessage`)}
      action={onCreate && { label: t(`${keyPrefix}.create`), icon: "add", onPress: onCreate }}
    />
  );
}
