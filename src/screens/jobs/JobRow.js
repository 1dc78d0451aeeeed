import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { QUANTITY_STYLES } from "../../theme/tokens";
import { describePointCount, formatRecentDate } from "./describeJob";
import { JobBadge } from "./JobBadge";

/** A list row for a job with its summary. */
export function JobRow({ job, currentDate, onPress }) {
  const localizer = useLocalizer();
  const detail =
    job.mode === "quick" ? (job.location ?? job.customerName) : describePointCount(job.outcomeCounts, localizer);

  return (
    <ListRow
      leading={<IconTile icon="clipboard" {...QUANTITY_STYLES[job.quantity]} />}
      title={job.title}
      subtitle={joinParts([detail, formatRecentDate(job.finishedAt ?? job.updatedAt, localizer, currentDate)])}
      badge={<JobBadge job={job} />}
      onPress={onPress}
    />
  );
}
