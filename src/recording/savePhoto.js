import { getJobPoint } from "../database/jobPoints";
import { insertPhoto } from "../database/photos";
import { getJobDirectory } from "../domain/filePaths";

const PHOTO_OPTIONS = { maxSidePx: 1600, format: "jpeg" };
const PREVIEW_OPTIONS = { maxSidePx: 800, format: "jpeg" };

/** Stores the image at `sourceUri` as a photo of a job point, with a smaller copy for thumbnails and the PDF. */
export async function savePhoto({ services, database }, jobPointId, sourceUri) {
  const { createId, fileStorage, photoService } = services;
  const { jobId } = await database.read((connection) => getJobPoint(connection, jobPointId));
  const id = createId();
  const filePath = `${getJobDirectory(jobId)}/photo-${id}.jpg`;
  const previewPath = `${getJobDirectory(jobId)}/photo-${id}-preview.jpg`;

  try {
    await photoService.saveResizedImage(sourceUri, filePath, PHOTO_OPTIONS);
    // Decoding the stored photo takes a fraction of the time and memory that the camera's original needs.
    await photoService.saveResizedImage(fileStorage.getUri(filePath), previewPath, PREVIEW_OPTIONS);
    await database.write((connection) => insertPhoto(connection, { id, jobPointId, filePath, previewPath }));
  } catch (error) {
    await Promise.allSettled([fileStorage.remove(filePath), fileStorage.remove(previewPath)]);
    throw error;
  }
}
