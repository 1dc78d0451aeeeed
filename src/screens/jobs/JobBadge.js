import { Badge } from "../../components/Badge";
import { OutcomeBadge } from "../../components/OutcomeBadge";
import { isJobFinished } from "../../domain/jobStatus";
import { getOverallOutcome, getTotalCount } from "../../domain/outcomes";
import { useLocalizer } from "../../locales/useLocalizer";

const STATUS_TONES = { draft: "secondary", in_progress: "accent", signing: "warning" };

/** The status of an unfinished job, or the overall outcome of a finished one, with its count unless all points share it. */
export function JobBadge({ job }) {
  const { t } = useLocalizer();
  if (!isJobFinished(job)) {
    return <Badge label={t(`jobs:status.${job.status}`)} tone={STATUS_TONES[job.status]} />;
  }
  const outcome = getOverallOutcome(job.outcomeCounts);
  const count = job.outcomeCounts[outcome];

  return <OutcomeBadge outcome={outcome} count={count < getTotalCount(job.outcomeCounts) ? count : undefined} />;
}
