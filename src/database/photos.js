import { UserFacingError } from "../domain/UserFacingError";
import { getTimestamp } from "./getTimestamp";
import { beginJobPointEdit } from "./jobLifeCycle";

export const MAX_PHOTO_COUNT = 10;

/** Returns a job point's photos in the order in which they were added. */
export function listPhotos(connection, jobPointId) {
  return connection.getAll("SELECT * FROM photos WHERE job_point_id = ? ORDER BY rowid", [jobPointId]);
}

/** Adds the row of a photo whose two files exist. */
export async function insertPhoto(connection, { id, jobPointId, filePath, previewPath }) {
  await beginJobPointEdit(connection, jobPointId);
  const photos = await listPhotos(connection, jobPointId);
  if (photos.length >= MAX_PHOTO_COUNT) {
    throw new UserFacingError(`jobPointId ${jobPointId} already has ${photos.length} photos`, {
      messageKey: "photos:limit.message",
      values: { maxCount: MAX_PHOTO_COUNT },
    });
  }
  await connection.insertRow("photos", { id, jobPointId, filePath, previewPath, takenAt: getTimestamp() });
}

export async function deletePhoto(connection, photoId) {
  const photo = await connection.getFirst("SELECT * FROM photos WHERE id = ?", [photoId]);
  if (!photo) {
    throw new Error(`Unknown photoId: ${photoId}`);
  }
  await beginJobPointEdit(connection, photo.jobPointId);
  await connection.run("DELETE FROM photos WHERE id = ?", [photoId]);
  connection.removeFileAfterCommit(photo.filePath);
  connection.removeFileAfterCommit(photo.previewPath);
}
