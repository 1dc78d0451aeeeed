import { memo } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { CardSegment } from "../../components/ListCard";
import { SelectionMark } from "../../components/SelectionMark";
import { Touchable } from "../../components/Touchable";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { describePointCount } from "../jobs/describeJob";
import { JobBadge } from "../jobs/JobBadge";

/** Where both texts do not fit in one line, the second wraps as a whole. */
function ReportDetails({ job }) {
  const localizer = useLocalizer();
  const site = job.mode === "quick" && (job.location ?? job.customerName);

  return (
    <View className="flex-row flex-wrap justify-between gap-x-2.5">
      <AppText variant="caption">
        {joinParts([job.reportNumber, localizer.formatDate(job.finishedAt, "dayMonth")])}
      </AppText>
      <AppText variant="caption" numberOfLines={1} className="shrink">
        {site || describePointCount(job.outcomeCounts, localizer)}
      </AppText>
    </View>
  );
}

// The signed title is the one that the search, the PDF and the file name use, also after a building is renamed.
function getReportTitle(job) {
  return job.signedHeader.title;
}

const ReportButton = memo(function ReportButton({ job, onPress }) {
  return (
    <Touchable className="min-h-16 flex-1 justify-center gap-px py-2.5 pr-3.5" onPress={() => onPress(job)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <AppText variant="row" numberOfLines={2} className="shrink">
          {getReportTitle(job)}
        </AppText>
        <JobBadge job={job} />
      </View>
      <ReportDetails job={job} />
    </Touchable>
  );
});

/** `onToggle` and `onPress` receive the job. */
export const ArchiveRow = memo(function ArchiveRow({ job, isFirst, isLast, isSelected, onToggle, onPress }) {
  const { t } = useLocalizer();

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className="flex-row">
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t("archive:selection.select", { title: getReportTitle(job), reportNumber: job.reportNumber })}
          className="w-[52px] items-center justify-center"
          onPress={() => onToggle(job)}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
        <ReportButton job={job} onPress={onPress} />
      </View>
    </CardSegment>
  );
});
