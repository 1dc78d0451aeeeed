import { View } from "react-native";
import { AppText } from "../../components/AppText";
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

export function ArchiveRow({ job, isSelected, onToggle, onPress }) {
  const localizer = useLocalizer();
  // The signed title is the one that the search, the PDF and the file name use, also after a building is renamed.
  const { title } = job.signedHeader;

  return (
    <View className="flex-row">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={localizer.t("archive:selection.select", { title, reportNumber: job.reportNumber })}
        className="w-[52px] items-center justify-center"
        onPress={onToggle}
      >
        <SelectionMark isSelected={isSelected} />
      </Touchable>
      <Touchable className="min-h-16 flex-1 justify-center gap-px py-2.5 pr-3.5" onPress={onPress}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="row" numberOfLines={2} className="shrink">
            {title}
          </AppText>
          <JobBadge job={job} />
        </View>
        <ReportDetails job={job} />
      </Touchable>
    </View>
  );
}
