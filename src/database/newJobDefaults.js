import { getBuilding, listBuildings } from "./buildings";
import { getCustomer } from "./customers";
import { getSettings } from "./settings";

/** Returns the building of a customer that has exactly one, and otherwise null. */
export async function findOnlyBuilding(connection, customerId) {
  const buildings = await listBuildings(connection, { customerId });
  return buildings.length === 1 ? buildings[0] : null;
}

/** Returns the `customer`, `building` and `technicianName` that follow from the optional ids and the previous job. */
export async function getNewJobDefaults(connection, { customerId, buildingId }) {
  const building = buildingId
    ? await getBuilding(connection, buildingId)
    : await findOnlyBuilding(connection, customerId);
  const ownerId = building?.customerId ?? customerId;
  const { technicianName } = await getSettings(connection);
  return { customer: ownerId ? await getCustomer(connection, ownerId) : null, building, technicianName };
}
