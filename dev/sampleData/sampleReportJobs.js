import { createPlannedJob, createQuickJob } from "../../src/database/jobCreation";
import { listJobPoints } from "../../src/database/jobPoints";
import { skipJobPoints } from "../../src/database/jobPointSkipping";
import { measureJobPoint } from "./measureJobPoint";
import { createSampleBuilding } from "./sampleBuildings";

const START_TEMPERATURE = 22;
const TAP_TIME_CONSTANT_MS = 12_000;

/** Returns the values of a tap that reaches `finalTemperature` within 30 s. */
export function createTapValues(finalTemperature) {
  return ({ offsetMs }) =>
    finalTemperature + (START_TEMPERATURE - finalTemperature) * Math.exp(-((offsetMs / TAP_TIME_CONSTANT_MS) ** 2.5));
}

/** Creates a quick job that is ready to sign and returns `{ jobId, jobPointId }`. */
export async function createMeasuredQuickJob(connection, { values = 58.4, source, stepAnswers, ...point } = {}) {
  const ids = await createQuickJob(connection, {
    templateId: "hot-tap",
    name: "Hot tap",
    location: "Kirchweg 21",
    ...point,
  });
  await measureJobPoint(connection, ids.jobPointId, { values, source, stepAnswers });
  return ids;
}

/**
 * Creates a planned job that is ready to sign and returns `{ jobId, buildingId, jobPoints }`. The points at
 * `failedIndexes` fail and those at `skippedIndexes` are skipped. Other options are those of `createSampleBuilding`.
 */
export async function createMeasuredBuildingJob(connection, options = {}) {
  const { failedIndexes = [], skippedIndexes = [], source, ...buildingOptions } = options;
  const buildingId = await createSampleBuilding(connection, buildingOptions);
  const jobId = await createPlannedJob(connection, { buildingId, technicianName: "M. Example" });
  const jobPoints = await listJobPoints(connection, jobId);
  for (const [index, { id, templateId }] of jobPoints.entries()) {
    const passingTemperature = templateId === "hot-tap" ? 58.4 : 11.8;
    const values = createTapValues(failedIndexes.includes(index) ? 51.2 : passingTemperature);
    if (skippedIndexes.includes(index)) {
      await skipJobPoints(connection, [id], "No access");
    } else {
      await measureJobPoint(connection, id, { values, source });
    }
  }
  return { jobId, buildingId, jobPoints };
}
