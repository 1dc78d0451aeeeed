import { View } from "react-native";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { ProgressPanel } from "../../components/ProgressPanel";
import { BYTES_PER_MEGABYTE } from "../../domain/storageSpace";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useExportStore, useShareExport } from "./useExport";

const MIN_SHOWN_MEGABYTES = 0.1;

function formatByteCount(byteCount, { formatMeasurement }) {
  const megabytes = Math.max(byteCount / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES);
  return formatMeasurement(megabytes, { unit: "MB", decimalCount: 1 });
}

function ExportProgress({ done, total }) {
  const { t } = useLocalizer();
  const cancelTask = useExportStore((state) => state.cancelTask);

  return (
    <ProgressPanel
      icon="archive"
      title={t("archive:export.running")}
      subtitle={t("archive:export.contents")}
      progressText={`${done}/${total}`}
      fraction={done / total}
      onCancel={cancelTask}
    />
  );
}

function CompletedExport({ jobIds, title, customerId, byteCount }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dismissExport = useExportStore((state) => state.dismissExport);
  const shareExport = useShareExport();
  const reportCount = t("archive:reportCount", { count: jobIds.length });

  return (
    <View className="gap-3">
      <ListRow
        className="min-h-12 p-0"
        leading={<IconTile icon="checkmark-circle" tone="pass" />}
        title={t("archive:export.ready")}
        subtitle={joinParts([customerId && title, reportCount, formatByteCount(byteCount, localizer)])}
      />
      <View className="flex-row gap-2.5">
        <Button variant="tinted" className="px-6" label={t("common:actions.done")} onPress={dismissExport} />
        <Button className="flex-1" icon="share-outline" label={t("archive:export.share")} onPress={shareExport} />
      </View>
    </View>
  );
}

/** The footer content while an export runs, and afterwards until the user is done with its ZIP. */
export function ExportPanel() {
  const progress = useExportStore((state) => state.progress);
  const completedExport = useExportStore((state) => state.completedExport);

  if (progress) {
    return <ExportProgress {...progress} />;
  }
  return completedExport && <CompletedExport {...completedExport} />;
}
