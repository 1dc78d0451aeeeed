import { getSubtreeRows, isPoint } from "../domain/structureTree";
import { archiveRecords, purgeArchivedRecords } from "./archivedRecords";
import { deleteJob } from "./jobs";
import { syncOpenJobs } from "./jobSync";
import { HAS_ATTEMPT, HAS_PHOTO_OR_NOTE, IN_ID_LIST } from "./sqlFragments";
import { listStructureRows } from "./structure";

/** Counts the `pointIds` for which a job has recorded data, and those that a job has yet to measure. */
export function countPointUsage(connection, pointIds) {
  return connection.getFirst(
    `SELECT COUNT(DISTINCT point_id) FILTER (WHERE has_data) AS recorded_count,
       COUNT(DISTINCT point_id) FILTER (WHERE NOT has_data) AS pending_count
     FROM (
       SELECT point_id, status != 'pending' OR ${HAS_ATTEMPT} OR ${HAS_PHOTO_OR_NOTE} AS has_data
       FROM job_points WHERE point_id ${IN_ID_LIST})`,
    [pointIds],
  );
}

async function archiveRows(connection, buildingId, rows) {
  const pointIds = rows.filter(isPoint).map(({ id }) => id);
  const nodeIds = rows.filter((row) => !isPoint(row)).map(({ id }) => id);
  await archiveRecords(connection, "measuring_points", pointIds);
  await archiveRecords(connection, "structure_nodes", nodeIds);
  await syncOpenJobs(connection, buildingId, new Set(pointIds));
}

/** Deletes a node or point with all that it contains. Whatever a job still refers to remains, archived. */
export async function deleteItem(connection, { id, buildingId }) {
  await archiveRows(connection, buildingId, getSubtreeRows(await listStructureRows(connection, buildingId), id));
  await purgeArchivedRecords(connection);
}

/** Deletes a building like `deleteItem`, together with those of its jobs in which nothing was recorded. */
export async function deleteBuilding(connection, buildingId) {
  await archiveRows(connection, buildingId, await listStructureRows(connection, buildingId));
  const emptyJobs = await connection.getAll(
    `SELECT id FROM jobs
     WHERE building_id = ? AND status != 'finished' AND NOT EXISTS (SELECT 1 FROM job_points WHERE job_id = jobs.id)`,
    [buildingId],
  );
  for (const job of emptyJobs) {
    await deleteJob(connection, job.id);
  }
  await archiveRecords(connection, "buildings", [buildingId]);
  await purgeArchivedRecords(connection);
}
