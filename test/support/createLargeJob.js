import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { createMeasuredBuildingJob } from "../../dev/sampleData/sampleReportJobs";
import { insertPhoto } from "../../src/database/photos";
import { getJobDirectory } from "../../src/domain/filePaths";

const POINTS_PER_UNIT = 4;
const PHOTOS_PER_POINT = 2;
const NOISE_SIZE = { width: 80, height: 60, channels: 3 };

/** Returns a distinct 800 px JPEG of about 100 kB, the size of a real photo's preview. */
function createPhotoBytes() {
  const pixels = randomBytes(NOISE_SIZE.width * NOISE_SIZE.height * NOISE_SIZE.channels);
  return sharp(pixels, { raw: NOISE_SIZE }).resize(800, 600).jpeg({ quality: 70 }).toBuffer();
}

/** Creates a job that is ready to sign, with `pointCount` tap temperatures and two photos of each. Returns its id. */
export function createLargeJob({ services, database }, pointCount) {
  return database.write(async (connection) => {
    const unitCount = pointCount / POINTS_PER_UNIT;
    const { jobId, jobPoints } = await createMeasuredBuildingJob(connection, { unitCount, source: "sensor" });
    for (const jobPoint of jobPoints) {
      for (let photoIndex = 0; photoIndex < PHOTOS_PER_POINT; photoIndex++) {
        const id = connection.createId();
        const filePath = `${getJobDirectory(jobId)}/photo-${id}.jpg`;
        await services.fileStorage.writeFile(filePath, await createPhotoBytes());
        await insertPhoto(connection, { id, jobPointId: jobPoint.id, filePath, previewPath: filePath });
      }
    }
    return jobId;
  });
}
