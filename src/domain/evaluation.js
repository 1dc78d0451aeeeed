function findByStatus(findings, status) {
  return findings.find((finding) => finding.status === status);
}

/** Returns `{ result, isIncomplete }`. A pass needs a measured limit: inspections alone can only fail a point. */
export function summarizeFindings(findings) {
  if (findByStatus(findings, "fail")) {
    return { result: "fail", isIncomplete: false };
  }
  if (findByStatus(findings, "incomplete")) {
    return { result: "none", isIncomplete: true };
  }
  const hasMeasuredLimit = findings.some(({ kind, status }) => kind === "criterion" && status === "pass");
  return { result: hasMeasuredLimit ? "pass" : "none", isIncomplete: false };
}

/** Returns the finding that explains the result. */
export function findDecidingFinding(findings) {
  return findByStatus(findings, "fail") ?? findByStatus(findings, "incomplete") ?? findHeadlineFinding(findings);
}

/** Returns the finding whose value represents the point: one that failed, else one with a limit, else the first. */
export function findHeadlineFinding(findings) {
  const measuredFindings = findings.filter(({ kind, value }) => kind === "criterion" && value !== null);
  return findByStatus(measuredFindings, "fail") ?? measuredFindings.find(({ limit }) => limit) ?? measuredFindings[0];
}
