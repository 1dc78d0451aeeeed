import { listPointsInTreeOrder } from "../domain/structureTree";
import { getMainChannel, getTemplate } from "../procedures/templates";
import { getBranchStructure, getStructure } from "./structure";

/** Returns the fields that a job point copies, so that later edits and app updates cannot change what was measured. */
export function createPointCopy({
  pointId = null,
  name,
  locationPath = [],
  templateId,
  parameters = {},
  targetMin = null,
  targetMax = null,
}) {
  const template = getTemplate(templateId);
  return {
    pointId,
    name,
    locationPath,
    quantity: template.quantity,
    unit: getMainChannel(template).unit,
    targetMin,
    targetMax,
    templateId,
    templateVersion: template.version,
    parameters,
  };
}

function createPointCopies(structure) {
  return listPointsInTreeOrder(structure).map((point) => createPointCopy({ ...point, pointId: point.id }));
}

/** Returns a copy of each of the building's points that is not archived, in tree order. */
export async function listBuildingPointCopies(connection, buildingId) {
  return createPointCopies(await getStructure(connection, buildingId));
}

/** Returns those of `listBuildingPointCopies` that are at or below the node or point `itemId`. */
export async function listBranchPointCopies(connection, itemId) {
  return createPointCopies(await getBranchStructure(connection, itemId));
}

/** Stores the JSON of each template version that `pointCopies` refer to, unless it is stored already. */
export async function storeTemplates(connection, pointCopies) {
  for (const templateId of new Set(pointCopies.map((pointCopy) => pointCopy.templateId))) {
    const template = getTemplate(templateId);
    await connection.run("INSERT OR IGNORE INTO procedure_templates (id, version, template) VALUES (?, ?, ?)", [
      template.id,
      template.version,
      template,
    ]);
  }
}

/** Appends `pointCopies` to the job as pending points and returns their ids. */
export async function insertJobPoints(connection, jobId, pointCopies) {
  await storeTemplates(connection, pointCopies);
  const { startIndex } = await connection.getFirst(
    "SELECT coalesce(max(sort_index) + 1, 0) AS start_index FROM job_points WHERE job_id = ?",
    [jobId],
  );
  const rows = pointCopies.map((pointCopy, index) => ({
    ...pointCopy,
    id: connection.createId(),
    jobId,
    sortIndex: startIndex + index,
  }));
  await connection.insertRows("job_points", rows);
  return rows.map((row) => row.id);
}
