import { countPlannedItems, createPlannedDrafts } from "../domain/structurePlan";
import { assertCapacity, listStructureRows } from "./structure";
import { addDrafts } from "./structureEdits";

/** Adds the items of a StructurePlan to the node `parentId`, or to the building. Returns the ids of the top level. */
export async function generateStructure(connection, { buildingId, parentId = null }, plan, localizer) {
  await assertCapacity(connection, buildingId, countPlannedItems(plan));
  const rows = await listStructureRows(connection, buildingId);
  return addDrafts(connection, { buildingId, parentId }, createPlannedDrafts(plan, { rows, parentId }, localizer));
}
