import { getJobPoint } from "../database/jobPoints";
import { insertPhoto } from "../database/photos";
import { withNewJobFiles } from "../domain/withNewJobFiles";

const PHOTO_OPTIONS = { maxSidePx: 1600, format: "jpeg" };
const PREVIEW_OPTIONS = { maxSidePx: 800, format: "jpeg" };

/** Stores the image at `sourceUri` as a photo of a job point, with a smaller copy for thumbnails and the PDF. */
export async function savePhoto({ services, database }, jobPointId, sourceUri) {
  const { createId, fileStorage, photoService } = services;
  const { jobId } = await database.read((connection) => getJobPoint(connection, jobPointId));

  await withNewJobFiles(services, jobId, async (createPath) => {
    const filePath = createPath("photo", "jpg");
    const previewPath = createPath("preview", "jpg");
    await photoService.saveResizedImage(sourceUri, filePath, PHOTO_OPTIONS);
    // Decoding the stored photo takes a fraction of the time and memory that the camera's original needs.
    await photoService.saveResizedImage(fileStorage.getUri(filePath), previewPath, PREVIEW_OPTIONS);
    await database.write((connection) =>
      insertPhoto(connection, { id: createId(), jobPointId, filePath, previewPath }),
    );
  });
}
