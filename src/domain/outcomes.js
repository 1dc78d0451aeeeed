/** The states in which screens and reports show a job point. "recorded" is a complete measurement with no limit. */
export const OUTCOMES = ["pass", "recorded", "fail", "incomplete", "skipped", "pending"];

export function getOutcome({ status, result, isIncomplete }) {
  if (status === "pending") {
    return "pending";
  }
  // A fail takes precedence over a skip, so that skipping cannot hide it.
  if (result === "fail") {
    return "fail";
  }
  if (status === "skipped") {
    return "skipped";
  }
  if (result === "pass") {
    return "pass";
  }
  return isIncomplete ? "incomplete" : "recorded";
}

/** Returns the number of job points for each outcome. A row that represents several points has a `pointCount`. */
export function countOutcomes(jobPoints) {
  const outcomeCounts = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, 0]));
  for (const jobPoint of jobPoints) {
    outcomeCounts[getOutcome(jobPoint)] += jobPoint.pointCount ?? 1;
  }
  return outcomeCounts;
}

export function getTotalCount(outcomeCounts) {
  return OUTCOMES.reduce((totalCount, outcome) => totalCount + outcomeCounts[outcome], 0);
}

const OUTCOMES_BY_SEVERITY = ["fail", "pending", "incomplete", "skipped", "pass", "recorded"];

/** Returns the outcome that represents a group of points: "pass" only if none is failed, open, incomplete or skipped. */
export function getOverallOutcome(outcomeCounts) {
  return OUTCOMES_BY_SEVERITY.find((outcome) => outcomeCounts[outcome] > 0) ?? "pending";
}
