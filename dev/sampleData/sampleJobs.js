import { createPlannedJob, createQuickJob } from "../../src/database/jobCreation";
import { listJobPoints } from "../../src/database/jobPoints";
import { skipJobPoints } from "../../src/database/jobPointSkipping";
import { getArea } from "../../src/domain/jobAreas";
import { getTemplate } from "../../src/procedures/templates";
import { measureJobPoint } from "./measureJobPoint";
import { createSampleBuilding } from "./sampleBuildings";

const STAGNANT_WATER_CELSIUS = 22;
const TAP_TIME_CONSTANT_MS = 12_000;

/** Creates a draft for a new sample building. `buildingOptions` are those of `createSampleBuilding`. */
export async function createSamplePlannedJob(connection, { technicianName, ...buildingOptions } = {}) {
  const buildingId = await createSampleBuilding(connection, buildingOptions);
  const jobId = await createPlannedJob(connection, { buildingId, technicianName });
  return { buildingId, jobId, jobPoints: await listJobPoints(connection, jobId) };
}

/** Creates a quick job, which is measured if `options` has `values`, and returns `{ jobId, jobPointId }`. */
export async function createSampleQuickJob(connection, options = {}) {
  const { templateId = "general-temperature", values, source, stepAnswers, ...fields } = options;
  const ids = await createQuickJob(connection, { templateId, name: getTemplate(templateId).title.en, ...fields });
  if (values !== undefined) {
    await measureJobPoint(connection, ids.jobPointId, { values, source, stepAnswers });
  }
  return ids;
}

/** Returns the `values` of a tap that reaches `finalCelsius` within 30 s. */
export function createTapValues(finalCelsius) {
  return ({ offsetMs }) =>
    finalCelsius + (STAGNANT_WATER_CELSIUS - finalCelsius) * Math.exp(-((offsetMs / TAP_TIME_CONSTANT_MS) ** 2.5));
}

function getFinalCelsius(jobPoint, isFailing) {
  const variation = ((jobPoint.sortIndex * 7) % 19) / 10;
  if (jobPoint.templateId === "cold-tap") {
    return 11 + variation;
  }
  return (isFailing ? 50 : 57.5) + variation;
}

/** Measures sample taps. The flats named in `lockedUnits` are skipped, and the hot taps in `failingUnits` fail. */
export async function measureSampleTaps(connection, jobPoints, { lockedUnits = [], failingUnits = [], source } = {}) {
  for (const jobPoint of jobPoints) {
    const unitName = getArea(jobPoint).name;
    if (lockedUnits.includes(unitName)) {
      await skipJobPoints(connection, [jobPoint.id], "No access");
    } else {
      const values = createTapValues(getFinalCelsius(jobPoint, failingUnits.includes(unitName)));
      await measureJobPoint(connection, jobPoint.id, { values, source });
    }
  }
}
