import { useNavigation } from "@react-navigation/native";
import { refreshJobStatus } from "../../database/jobLifeCycle";
import { findNextPendingJobPoint, findResumeJobPoint } from "../../database/jobPoints";
import { isJobFinished } from "../../domain/jobStatus";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

export function useJobNavigation() {
  const navigation = useNavigation();
  const { database } = useAppContext();

  // A reopened job is in_progress although none of its points is pending.
  const enterSigning = (jobId) => database.write((connection) => refreshJobStatus(connection, jobId));

  const resumeAction = useAction(async (job) => {
    const pendingPoint = await database.read((connection) => findResumeJobPoint(connection, job));
    if (pendingPoint) {
      navigation.navigate("Runner", { jobId: job.id, jobPointId: pendingPoint.id });
    } else {
      await enterSigning(job.id);
      navigation.navigate("Signing", { jobId: job.id }, { pop: true });
    }
  });

  const continueAction = useAction(async (jobId, afterJobPointId) => {
    const pendingPoint = await database.read((connection) =>
      findNextPendingJobPoint(connection, jobId, afterJobPointId),
    );
    if (pendingPoint) {
      navigation.replace("Runner", { jobId, jobPointId: pendingPoint.id });
    } else {
      await enterSigning(jobId);
      navigation.popTo("Signing", { jobId });
    }
  });

  return {
    /** Opens the report of a finished job, and the overview of any other. */
    openJob: (job) => navigation.navigate(isJobFinished(job) ? "ReportPreview" : "JobOverview", { jobId: job.id }),
    /** `run(job)` opens the runner where work on `job` stopped, or signing if no point is pending. */
    resumeAction,
    /** `run(jobId, afterJobPointId)` replaces the screen with the runner at the next pending point, or with signing. */
    continueAction,
    openJobPoint: ({ id, jobId, status }) =>
      navigation.navigate(status === "pending" ? "Runner" : "PointResult", { jobId, jobPointId: id }),
  };
}
