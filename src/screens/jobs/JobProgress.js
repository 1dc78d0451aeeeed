import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/ProgressBar";
import { useLocalizer } from "../../locales/useLocalizer";
import { getProgressValues } from "./describeJob";

/** The measured and skipped points of a job out of all its points. */
export function JobProgress({ outcomeCounts, tone }) {
  const { t } = useLocalizer();
  const { doneCount, count: totalCount } = getProgressValues(outcomeCounts);

  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar
        fraction={doneCount / totalCount}
        label={t("runner:progress", { doneCount, totalCount })}
        tone={tone}
        className="h-1.5 flex-1"
      />
      <AppText variant="caption" isTabular>{`${doneCount}/${totalCount}`}</AppText>
    </View>
  );
}
