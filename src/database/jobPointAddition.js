import { beginJobEdit, refreshJobStatus } from "./jobLifeCycle";
import { createPointCopy, insertJobPoints, listBranchPointCopies } from "./jobPointCopies";
import { refreshJobPointOrder, syncJobBuilding } from "./jobSync";
import { saveNote } from "./notes";
import { addDrafts } from "./structureEdits";

async function addBuildingPoint(connection, buildingId, { locationPath, roomName, ...point }) {
  const parentId = locationPath.at(-1)?.id ?? null;
  const pointDraft = { ...point, kind: "point" };
  const draft = roomName ? { kind: "room", name: roomName, children: [pointDraft] } : pointDraft;
  const [itemId] = await addDrafts(connection, { buildingId, parentId }, [draft]);
  const [pointCopy] = await listBranchPointCopies(connection, itemId);
  return pointCopy;
}

function createAdHocPoint(connection, { locationPath, roomName, ...point }) {
  const newNodes = roomName ? [{ id: connection.createId(), kind: "room", name: roomName }] : [];
  return createPointCopy({ ...point, locationPath: [...locationPath, ...newNodes] });
}

/**
 * Adds a pending point at `point.locationPath`, or in a new room `point.roomName` there, and returns its id. In a
 * planned job the building gains the room and the point too.
 */
export async function addPointToJob(connection, jobId, point) {
  const { buildingId, status } = await beginJobEdit(connection, jobId);
  if (status === "signing") {
    await syncJobBuilding(connection, jobId);
  }
  const pointCopy = buildingId
    ? await addBuildingPoint(connection, buildingId, point)
    : createAdHocPoint(connection, point);
  const [jobPointId] = await insertJobPoints(connection, jobId, [pointCopy]);
  if (!buildingId) {
    // An ad-hoc point has no measuring point that could hold planning notes.
    await saveNote(connection, jobPointId, point.notes);
  }
  await refreshJobPointOrder(connection, jobId);
  await refreshJobStatus(connection, jobId);
  return jobPointId;
}
