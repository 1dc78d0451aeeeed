import { compareNames } from "../domain/text";
import { getTimestamp } from "./getTimestamp";
import { saveRecord } from "./saveRecord";

const SELECT_BUILDINGS = `
  SELECT buildings.*, customers.name AS customer_name,
    (SELECT COUNT(*) FROM measuring_points WHERE building_id = buildings.id AND is_archived = 0) AS point_count
  FROM buildings JOIN customers ON customers.id = buildings.customer_id`;

/** Returns all buildings, or those of `customerId`, in natural order, each with `customerName` and `pointCount`. */
export async function listBuildings(connection, { customerId = null, includeArchived = false } = {}) {
  const buildings = await connection.getAll(
    `${SELECT_BUILDINGS} WHERE (? IS NULL OR customer_id = ?) AND (? OR buildings.is_archived = 0)`,
    [customerId, customerId, includeArchived],
  );
  return buildings.sort((first, second) => compareNames(first.name, second.name));
}

/** Returns a building, archived or not, with `customerName` and `pointCount`. */
export async function getBuilding(connection, buildingId) {
  const building = await connection.getFirst(`${SELECT_BUILDINGS} WHERE buildings.id = ?`, [buildingId]);
  if (!building) {
    throw new Error(`Unknown buildingId: ${buildingId}`);
  }
  return building;
}

// A job that has a signature stays with the customer for whom it was signed.
function reassignUnsignedJobs(connection, buildingId, customerId) {
  return connection.run(
    `UPDATE jobs SET customer_id = ?, updated_at = ?
     WHERE building_id = ? AND status != 'finished' AND NOT EXISTS (SELECT 1 FROM signatures WHERE job_id = jobs.id)`,
    [customerId, getTimestamp(), buildingId],
  );
}

/** Creates a building, or updates the one with `id`. Returns the id. */
export async function saveBuilding(connection, { id, customerId, name, address, notes }) {
  if (id && (await getBuilding(connection, id)).customerId !== customerId) {
    await reassignUnsignedJobs(connection, id, customerId);
  }
  return saveRecord(connection, "buildings", { id, customerId, name, address, notes });
}
