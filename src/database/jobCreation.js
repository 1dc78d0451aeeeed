import { FOLLOW_UP_OUTCOMES } from "../domain/jobStatus";
import { getOutcome } from "../domain/outcomes";
import { UserFacingError } from "../domain/UserFacingError";
import { getBuilding } from "./buildings";
import { getTimestamp } from "./getTimestamp";
import { getJobRow } from "./jobLifeCycle";
import { createPointCopy, insertJobPoints, listBuildingPointCopies } from "./jobPointCopies";
import { listJobPoints } from "./jobPoints";
import { addRecentTemplate, getSettings, updateSettings } from "./settings";

/** Inserts a draft for the remembered technician. */
async function insertJob(connection, fields, pointCopies) {
  if (pointCopies.length === 0) {
    throw new UserFacingError(`Cannot create a job without points, buildingId: ${fields.buildingId}`, {
      messageKey: "jobs:errors.noPoints",
    });
  }
  const { technicianName } = await getSettings(connection);
  const jobId = connection.createId();
  const timestamp = getTimestamp();
  await connection.insertRow("jobs", {
    ...fields,
    id: jobId,
    technicianName: technicianName || null,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  const [jobPointId] = await insertJobPoints(connection, jobId, pointCopies);
  return { jobId, jobPointId };
}

/** Creates a draft with one ad-hoc point and returns `{ jobId, jobPointId }`. */
export async function createQuickJob(connection, { location, ...point }) {
  await addRecentTemplate(connection, point.templateId);
  return insertJob(connection, { mode: "quick", location }, [createPointCopy(point)]);
}

/**
 * Creates a draft for the building's `pointIds` (default: all) and returns its id. `technicianName` is remembered
 * and is the default of later jobs.
 */
export async function createPlannedJob(connection, { buildingId, pointIds, technicianName }) {
  if (technicianName !== undefined) {
    await updateSettings(connection, { technicianName: technicianName ?? "" });
  }
  const { customerId } = await getBuilding(connection, buildingId);
  const selectedIds = new Set(pointIds);
  const allCopies = await listBuildingPointCopies(connection, buildingId);
  const pointCopies = pointIds ? allCopies.filter(({ pointId }) => selectedIds.has(pointId)) : allCopies;
  const { jobId } = await insertJob(connection, { mode: "planned", customerId, buildingId }, pointCopies);
  return jobId;
}

/** Creates a draft from a job's failed and skipped points, except those deleted from the building, and returns its id. */
export async function createFollowUpJob(connection, sourceJobId) {
  const { mode, customerId, buildingId, location } = await getJobRow(connection, sourceJobId);
  const sourcePoints = await listJobPoints(connection, sourceJobId);
  const followUpPoints = sourcePoints.filter((jobPoint) => FOLLOW_UP_OUTCOMES.includes(getOutcome(jobPoint)));
  if (mode === "planned") {
    return createPlannedJob(connection, { buildingId, pointIds: followUpPoints.map(({ pointId }) => pointId) });
  }
  const { jobId } = await insertJob(connection, { mode, customerId, location }, followUpPoints.map(createPointCopy));
  return jobId;
}
