import { View } from "react-native";
import { HintStrip } from "../../../components/HintStrip";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { isJobFinished } from "../../../domain/jobStatus";
import { getTotalCount } from "../../../domain/outcomes";
import { useLocalizer } from "../../../locales/useLocalizer";
import { OverviewSummary } from "./OverviewSummary";

const OUTCOME_FILTERS = ["all", "pending", "fail", "skipped"];

export function OverviewHeader({ job, outcomeFilter, onFilterChange }) {
  const { t, formatDate } = useLocalizer();

  return (
    <>
      {isJobFinished(job) && (
        <HintStrip
          className="mb-3"
          icon="lock-closed"
          text={t("jobs:overview.finishedOn", { date: formatDate(job.finishedAt) })}
          detail={t("jobs:overview.readOnly")}
        />
      )}
      {getTotalCount(job.outcomeCounts) > 1 && (
        <View className="gap-3 pb-3">
          <OverviewSummary outcomeCounts={job.outcomeCounts} />
          <SegmentedControl
            label={t("jobs:overview.filter")}
            options={OUTCOME_FILTERS.map((value) => ({ value, label: t(`jobs:overview.filters.${value}`) }))}
            value={outcomeFilter}
            onChange={onFilterChange}
          />
        </View>
      )}
    </>
  );
}
