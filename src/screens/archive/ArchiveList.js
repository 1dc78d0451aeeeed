import { useMemo } from "react";
import { ScreenList } from "../../components/layout/ScreenList";
import { SectionHeader } from "../../components/SectionHeader";
import { useStableCallback } from "../../components/useStableCallback";
import { useLocalizer } from "../../locales/useLocalizer";
import { groupItems } from "../../utils/collections";
import { useJobNavigation } from "../jobs/useJobNavigation";
import { ArchiveRow } from "./ArchiveRow";

function getMonthKey({ finishedAt }) {
  const date = new Date(finishedAt);
  return `${date.getFullYear()}-${date.getMonth()}`;
}

function buildListItems(jobs) {
  return [...groupItems(jobs, getMonthKey)].flatMap(([monthKey, monthJobs]) => [
    { type: "month", key: monthKey, instant: monthJobs[0].finishedAt },
    ...monthJobs.map((job, index) => ({
      type: "job",
      key: job.id,
      job,
      isFirst: index === 0,
      isLast: index === monthJobs.length - 1,
    })),
  ]);
}

/** The loaded `jobs` by month. A tap opens a job's report, or toggles the job while any is selected. */
export function ArchiveList({ jobs, selection, ...listProps }) {
  const { formatDate } = useLocalizer();
  const { openJob } = useJobNavigation();
  const items = useMemo(() => buildListItems(jobs), [jobs]);
  const toggleJob = useStableCallback(selection.toggleJob);
  const handlePress = useStableCallback(selection.isActive ? selection.toggleJob : openJob);

  function renderItem({ item: { type, instant, job, isFirst, isLast } }) {
    if (type === "month") {
      return <SectionHeader className="mt-0 pb-2.5 pt-3" title={formatDate(instant, "monthYear")} />;
    }
    return (
      <ArchiveRow
        job={job}
        isFirst={isFirst}
        isLast={isLast}
        isSelected={selection.hasJob(job.id)}
        onToggle={toggleJob}
        onPress={handlePress}
      />
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
