import { listJobPoints } from "../../database/jobPoints";
import { getArea } from "../../domain/jobAreas";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { createAreaScope } from "./createAreaScope";
import { SkipDialog } from "./SkipDialog";

async function listAreaPoints(connection, jobId, areaId) {
  const jobPoints = areaId ? await listJobPoints(connection, jobId) : [];
  return jobPoints.filter((jobPoint) => getArea(jobPoint)?.id === areaId);
}

/** A SkipDialog that offers to skip `jobPoint` or all pending points of its unit. */
export function SkipPointDialog({ jobPoint, ...dialogProps }) {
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
