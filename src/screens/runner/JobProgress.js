import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/ProgressBar";
import { getTotalCount } from "../../domain/outcomes";

/** The measured and skipped points of a job out of all its points. */
export function JobProgress({ outcomeCounts, tone }) {
  const { t } = useTranslation("runner");
  const totalCount = getTotalCount(outcomeCounts);
  const doneCount = totalCount - outcomeCounts.pending;

  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar
        fraction={doneCount / totalCount}
        label={t("progress", { doneCount, totalCount })}
        tone={tone}
        className="h-1.5 flex-1"
      />
      <AppText variant="caption" isTabular>{`${doneCount}/${totalCount}`}</AppText>
    </View>
  );
}
