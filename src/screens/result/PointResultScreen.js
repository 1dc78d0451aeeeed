import { useEffect } from "react";
import { EntranceView } from "../../components/EntranceView";
import { HintStrip } from "../../components/HintStrip";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { getPointResult } from "../../database/pointResult";
import { isJobFinished } from "../../domain/jobStatus";
import { getOutcome } from "../../domain/outcomes";
import { formatLocationPath } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { playHaptic } from "../../utils/haptics";
import { JobProgress } from "../jobs/JobProgress";
import { AttachmentCard } from "./AttachmentCard";
import { AttemptList } from "./AttemptList";
import { ProcedureCard } from "./ProcedureCard";
import { RecordingCards } from "./RecordingCards";
import { ResultActions } from "./ResultActions";
import { ResultFindings } from "./ResultFindings";
import { ResultHeadline } from "./ResultHeadline";

const OUTCOME_HAPTICS = { pass: "success", recorded: "success", incomplete: "warning", fail: "error" };

function PointResult({ pointResult, isNew }) {
  const { job, jobPoint, attempt, procedure, recordings, otherAttempts } = pointResult;
  const { t } = useLocalizer();
  const isReadOnly = isJobFinished(job);
  const haptic = isNew && OUTCOME_HAPTICS[getOutcome(jobPoint)];

  useEffect(() => {
    if (haptic) {
      playHaptic(haptic);
    }
  }, [haptic]);

  return (
    <StackScreen
      title={jobPoint.name}
      subtitle={formatLocationPath(jobPoint.locationPath) || job.location}
      footer={!isReadOnly && <ResultActions jobPoint={jobPoint} hasPendingPoint={job.outcomeCounts.pending > 0} />}
    >
      <ScreenScrollView>
        {isNew && <JobProgress outcomeCounts={job.outcomeCounts} />}
        <EntranceView fromScale={isNew ? 0.86 : 0.98}>
          <ResultHeadline jobPoint={jobPoint} evaluation={attempt?.evaluation} />
        </EntranceView>
        {isReadOnly && <HintStrip icon="lock-closed" text={t("pointResult:readOnly")} />}
        {attempt && <ResultFindings evaluation={attempt.evaluation} />}
        <RecordingCards procedure={procedure} recordings={recordings} />
        <AttachmentCard jobPointId={jobPoint.id} recordings={recordings} isReadOnly={isReadOnly} />
        {attempt && <ProcedureCard template={jobPoint.template} attempt={attempt} />}
        {otherAttempts.length > 0 && <AttemptList attempts={otherAttempts} />}
      </ScreenScrollView>
    </StackScreen>
  );
}

/** The route parameter `isNew` marks a point that has just been measured. */
export function PointResultScreen({ route }) {
  const { jobPointId, isNew = false } = route.params;
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getPointResult, [jobPointId]);

  return (
    <QueryScreen query={query} title={t("pointResult:title")}>
      {(pointResult) => <PointResult pointResult={pointResult} isNew={isNew} />}
    </QueryScreen>
  );
}
