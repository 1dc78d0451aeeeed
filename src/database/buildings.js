import { compareNames } from "../domain/text";
import { purgeArchivedRecords } from "./archivedRecords";
import { syncJobCustomers } from "./jobSync";
import { saveRecord } from "./saveRecord";
import { getStructure } from "./structure";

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

export async function getBuildingWithStructure(connection, buildingId) {
  return { building: await getBuilding(connection, buildingId), structure: await getStructure(connection, buildingId) };
}

/** Creates a building, or updates the one with `id`, and returns the id. A new `customerId` moves its open jobs too. */
export async function saveBuilding(connection, { id, customerId, name, address, notes }) {
  const previousBuilding = id ? await getBuilding(connection, id) : null;
  const buildingId = await saveRecord(connection, "buildings", { id, customerId, name, address, notes });
  if (previousBuilding && previousBuilding.customerId !== customerId) {
    await syncJobCustomers(connection, buildingId);
    await purgeArchivedRecords(connection);
  }
  return buildingId;
}
