import { createCopyDraft } from "../domain/structureCopy";
import { countPlannedItems, createPlannedDrafts } from "../domain/structurePlan";
import { assertCapacity, listStructureRows } from "./structure";
import { addDrafts } from "./structureEdits";

/** Adds the items of a StructurePlan to the node `parentId`, or to the building. Returns the ids of the top level. */
export async function generateStructure(connection, { buildingId, parentId = null }, plan, localizer) {
  await assertCapacity(connection, buildingId, countPlannedItems(plan));
  const rows = await listStructureRows(connection, buildingId);
  return addDrafts(connection, { buildingId, parentId }, createPlannedDrafts(plan, { rows, parentId }, localizer));
}

/** Appends a copy of a node or point, with all that it contains, to its siblings. Returns the copy's name. */
export async function duplicateItem(connection, { id, buildingId }, localizer) {
  const copy = createCopyDraft(await listStructureRows(connection, buildingId), id, localizer);
  await addDrafts(connection, { buildingId, parentId: copy.parentId }, [copy]);
  return copy.name;
}
