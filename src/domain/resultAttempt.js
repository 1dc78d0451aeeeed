/** Returns the one of a job point's finished `attempts` (oldest first) that explains its `outcome`, or null. */
export function findResultAttempt(outcome, attempts) {
  if (outcome === "skipped" || outcome === "pending") {
    return null;
  }
  // A point that was skipped after a fail can have later, incomplete attempts.
  const candidates = outcome === "fail" ? attempts.filter(({ evaluation }) => evaluation.result === "fail") : attempts;
  return candidates.at(-1) ?? null;
}
