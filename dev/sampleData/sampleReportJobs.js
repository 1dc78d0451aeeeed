import { skipJobPoints } from "../../src/database/jobPointSkipping";
import { measureJobPoint } from "./measureJobPoint";
import { createSamplePlannedJob, createSampleQuickJob, createTapValues } from "./sampleJobs";

/** Creates a quick job that is ready to sign and returns `{ jobId, jobPointId }`. */
export function createMeasuredQuickJob(connection, options) {
  return createSampleQuickJob(connection, {
    templateId: "hot-tap",
    name: "Hot tap",
    location: "Kirchweg 21",
    values: 58.4,
    ...options,
  });
}

/**
 * Creates a planned job that is ready to sign and returns `{ jobId, buildingId, jobPoints }`. The points at
 * `failedIndexes` fail and those at `skippedIndexes` are skipped. Other options are those of `createSampleBuilding`.
 */
export async function createMeasuredBuildingJob(connection, options = {}) {
  const { failedIndexes = [], skippedIndexes = [], source, ...buildingOptions } = options;
  const job = await createSamplePlannedJob(connection, { ...buildingOptions, technicianName: "M. Example" });
  for (const [index, { id, templateId }] of job.jobPoints.entries()) {
    const passingTemperature = templateId === "hot-tap" ? 58.4 : 11.8;
    const values = createTapValues(failedIndexes.includes(index) ? 51.2 : passingTemperature);
    if (skippedIndexes.includes(index)) {
      await skipJobPoints(connection, [id], "No access");
    } else {
      await measureJobPoint(connection, id, { values, source });
    }
  }
  return job;
}
