/** Returns the status of an unfinished job. A job without points has nothing to sign. */
export function getOpenJobStatus({ isStarted, hasPoints, hasPendingPoints }) {
  if (hasPoints && !hasPendingPoints) {
    return "signing";
  }
  return isStarted ? "in_progress" : "draft";
}

export function isJobFinished(job) {
  return job.status === "finished";
}

/** The outcomes of the points that a follow-up job measures again. */
export const FOLLOW_UP_OUTCOMES = ["fail", "skipped"];

export function getFollowUpCount(outcomeCounts) {
  return FOLLOW_UP_OUTCOMES.reduce((pointCount, outcome) => pointCount + outcomeCounts[outcome], 0);
}
