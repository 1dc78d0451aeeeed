import { getStep } from "./resolveProcedure";

/** Returns `recordings` in display order: those of stabilisation steps, which are not evaluated, come last. */
export function sortRecordings(procedure, recordings) {
  const getSortKey = ({ stepId }) => (getStep(procedure, stepId).isStabilisation ? 1 : 0);
  return [...recordings].sort((first, second) => getSortKey(first) - getSortKey(second));
}
