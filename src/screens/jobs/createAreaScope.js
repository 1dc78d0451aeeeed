import { getIdsWithStatus } from "../../domain/jobAreas";

/** Returns the SkipDialog scope for the pending points among an area's `jobPoints`. */
export function createAreaScope({ kind, name, jobPoints }, { t }) {
  const jobPointIds = getIdsWithStatus(jobPoints, "pending");
  return { label: t(`jobs:skip.wholeArea.${kind}`), message: t("jobs:skip.areaMessage", { name }), jobPointIds };
}
