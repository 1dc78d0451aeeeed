import { useDialogs } from "../../components/dialogs/useDialogs";
import { listJobPoints } from "../../database/jobPoints";
import { getArea, getIdsWithStatus } from "../../domain/jobAreas";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { SkipDialog } from "./SkipDialog";

/** Returns the SkipDialog scope for the pending points among an area's `jobPoints`. */
export function createAreaScope({ kind, name, jobPoints }, { t }) {
  const jobPointIds = getIdsWithStatus(jobPoints, "pending");
  return { label: t(`jobs:skip.wholeArea.${kind}`), message: t("jobs:skip.areaMessage", { name }), jobPointIds };
}

async function listAreaPoints(connection, jobId, areaId) {
  const jobPoints = areaId ? await listJobPoints(connection, jobId) : [];
  return jobPoints.filter((jobPoint) => getArea(jobPoint)?.id === areaId);
}

function SkipPointDialog({ jobPoint, ...dialogProps }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const area = getArea(jobPoint);
  const query = useDatabaseQuery(listAreaPoints, [jobPoint.jobId, area?.id]);
  // The scope control would otherwise appear late and move the reasons under the user's finger.
  if (query.isPending) {
    return null;
  }
  const pointScope = {
    label: t("jobs:skip.thisPoint"),
    message: t("jobs:skip.pointMessage", { name: jobPoint.name }),
    jobPointIds: [jobPoint.id],
  };
  const areaScope = area && createAreaScope({ ...area, jobPoints: query.data ?? [] }, localizer);

  return (
    <SkipDialog scopes={areaScope?.jobPointIds.length > 1 ? [pointScope, areaScope] : [pointScope]} {...dialogProps} />
  );
}

/**
 * Returns `skipPoint(jobPoint, { onBeforeSkip })`, which offers to skip the point or all pending points of its unit,
 * and resolves to whether the user did. It does not navigate.
 */
export function useSkipPoint() {
  const { openDialog } = useDialogs();

  return async function skipPoint(jobPoint, { onBeforeSkip } = {}) {
    return Boolean(await openDialog(SkipPointDialog, { jobPoint, onBeforeSkip }));
  };
}
