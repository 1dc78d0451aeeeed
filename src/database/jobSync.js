import { sortJobPoints } from "../domain/jobPointOrder";
import { beginJobEdit, getEditableJob, getJobRow, refreshJobStatus } from "./jobLifeCycle";
import { listBranchPointCopies, listBuildingPointCopies, storeTemplates } from "./jobPointCopies";
import { getColumnName } from "./rowMapping";
import { HAS_ATTEMPT, HAS_PHOTO_OR_NOTE, IN_ID_LIST } from "./sqlFragments";
import { SIBLING_ORDER } from "./structure";

// The unary plus keeps SQLite on the index of point_id, so that it does not read every point of the job.
function listUnmeasuredJobPoints(connection, jobId, pointIds) {
  return connection.getAll(
    `SELECT *, status = 'skipped' OR ${HAS_PHOTO_OR_NOTE} AS is_annotated
     FROM job_points
     WHERE +job_id = ? AND point_id ${IN_ID_LIST} AND NOT ${HAS_ATTEMPT}`,
    [jobId, pointIds],
  );
}

function differsFromCopy(jobPoint, pointCopy) {
  const storedValues = Object.keys(pointCopy).map((fieldName) => jobPoint[fieldName]);
  return JSON.stringify(storedValues) !== JSON.stringify(Object.values(pointCopy));
}

async function updatePointCopies(connection, updates) {
  if (updates.length === 0) {
    return;
  }
  const pointCopies = updates.map((update) => update.pointCopy);
  const assignments = Object.keys(pointCopies[0]).map(
    (fieldName) => `${getColumnName(fieldName)} = updates.value ->> '$.pointCopy.${fieldName}'`,
  );
  await storeTemplates(connection, pointCopies);
  await connection.run(
    `UPDATE job_points SET ${assignments.join(", ")}
     FROM json_each(?) AS updates WHERE job_points.id = updates.value ->> '$.jobPointId'`,
    [updates],
  );
}

async function syncJobContent(connection, job, pointCopies, deletedPointIds = new Set()) {
  const copiesByPointId = new Map(pointCopies.map((pointCopy) => [pointCopy.pointId, pointCopy]));
  const pointIds = [...copiesByPointId.keys(), ...deletedPointIds];
  const updates = [];
  const removedIds = [];
  for (const jobPoint of await listUnmeasuredJobPoints(connection, job.id, pointIds)) {
    const pointCopy = copiesByPointId.get(jobPoint.pointId);
    if (pointCopy && differsFromCopy(jobPoint, pointCopy)) {
      updates.push({ jobPointId: jobPoint.id, pointCopy });
    } else if (deletedPointIds.has(jobPoint.pointId) && !jobPoint.isAnnotated) {
      removedIds.push(jobPoint.id);
    }
  }
  if (updates.length === 0 && removedIds.length === 0) {
    return;
  }
  await beginJobEdit(connection, job.id);
  await updatePointCopies(connection, updates);
  await connection.run(`DELETE FROM job_points WHERE id ${IN_ID_LIST}`, [removedIds]);
  await refreshJobStatus(connection, job.id);
}

async function syncJobCustomer(connection, job) {
  if (job.customerId !== job.buildingCustomerId) {
    await beginJobEdit(connection, job.id);
    await connection.updateRow("jobs", job.id, { customerId: job.buildingCustomerId });
  }
}

function listIdsInSiblingOrder(connection, tableName, buildingId) {
  return connection.getColumn(`SELECT id FROM ${tableName} WHERE building_id = ? ${SIBLING_ORDER}`, [buildingId]);
}

/** Renumbers the `sort_index` of the job's points in tree order. */
export async function refreshJobPointOrder(connection, jobId) {
  const { buildingId } = await getEditableJob(connection, jobId);
  const jobPoints = await connection.getAll(
    "SELECT id, point_id, location_path FROM job_points WHERE job_id = ? ORDER BY sort_index",
    [jobId],
  );
  const sortedPoints = sortJobPoints(jobPoints, {
    nodeIds: await listIdsInSiblingOrder(connection, "structure_nodes", buildingId),
    pointIds: await listIdsInSiblingOrder(connection, "measuring_points", buildingId),
  });
  await connection.run(
    `UPDATE job_points SET sort_index = sorted.key
     FROM json_each(?) AS sorted WHERE job_points.id = sorted.value AND sort_index != sorted.key`,
    [sortedPoints.map((jobPoint) => jobPoint.id)],
  );
}

function listUnsignedJobs(connection, buildingId) {
  return connection.getAll(
    `SELECT jobs.id, jobs.revision, jobs.customer_id, buildings.customer_id AS building_customer_id
     FROM jobs JOIN buildings ON buildings.id = building_id
     WHERE building_id = ? AND status IN ('draft', 'in_progress', 'signing')
       AND NOT EXISTS (SELECT 1 FROM signatures WHERE job_id = jobs.id)`,
    [buildingId],
  );
}

/**
 * Applies the building's current state to its unsigned jobs. Points without an attempt take the edits, and leave the
 * job if their point is in the Set `deletedPointIds`, unless they have a skip reason, a photo or a note. A later sync
 * never removes those that stay, because the runner may have one open. Measured points keep their copy.
 */
export async function syncOpenJobs(connection, buildingId, deletedPointIds) {
  for (const job of await listUnsignedJobs(connection, buildingId)) {
    // A reopened job holds measurements that were signed for its customer, who may no longer own the building.
    if (job.revision === 1) {
      await syncJobCustomer(connection, job);
    }
    await syncJobContent(connection, job, await listBuildingPointCopies(connection, buildingId), deletedPointIds);
    await refreshJobPointOrder(connection, job.id);
  }
}

/** Moves the building's unsigned jobs, reopened ones included, to the building's customer. */
export async function syncJobCustomers(connection, buildingId) {
  for (const job of await listUnsignedJobs(connection, buildingId)) {
    await syncJobCustomer(connection, job);
  }
}

/** The part of `syncOpenJobs` that an edit of the node or point `itemId` requires. It reads only that branch. */
export async function syncEditedItem(connection, buildingId, itemId) {
  for (const job of await listUnsignedJobs(connection, buildingId)) {
    await syncJobContent(connection, job, await listBranchPointCopies(connection, itemId));
  }
}

/** The part of `syncOpenJobs` that a new order of the building's nodes or points requires. */
export async function syncItemOrder(connection, buildingId) {
  for (const job of await listUnsignedJobs(connection, buildingId)) {
    await refreshJobPointOrder(connection, job.id);
  }
}

/** Applies the edits of a job's building that the job did not follow while it was signed. */
export async function syncJobBuilding(connection, jobId) {
  const { buildingId } = await getJobRow(connection, jobId);
  await syncOpenJobs(connection, buildingId);
}
