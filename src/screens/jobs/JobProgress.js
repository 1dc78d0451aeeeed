import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/ProgressBar";
import { getProgressValues } from "./describeJob";

/** The measured and skipped points of a job out of all its points. */
export function JobProgress({ outcomeCounts, tone }) {
  const { t } = useTranslation("runner");
  const { doneCount, count: totalCount } = getProgressValues(outcomeCounts);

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
