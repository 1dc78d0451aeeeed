import { createPlannedJob, createQuickJob } from "../../src/database/jobCreation";
import { listJobPoints } from "../../src/database/jobPoints";
import { skipJobPoints } from "../../src/database/jobPointSkipping";
import { getArea } from "../../src/domain/jobAreas";
import { getTemplate } from "../../src/procedures/templates";
import { measureJobPoint } from "./measureJobPoint";
import { createSampleBuilding } from "./sampleBuildings";

const STAGNANT_WATER_CELSIUS = 22;
const TAP_TIME_CONSTANT_MS = 11_000;

/** Creates a draft over a new sample building. `options` are those of `createSampleBuilding`. */
export async function createSamplePlannedJob(connection, options) {
  const buildingId = await createSampleBuilding(connection, options);
  const jobId = await createPlannedJob(connection, { buildingId });
  return { buildingId, jobId, jobPoints: await listJobPoints(connection, jobId) };
}

/** Creates a quick job. With `values`, its point is measured. */
export async function createSampleQuickJob(connection, { templateId = "general-temperature", values, ...fields } = {}) {
  const ids = await createQuickJob(connection, { templateId, name: getTemplate(templateId).title.en, ...fields });
  if (values !== undefined) {
    await measureJobPoint(connection, ids.jobPointId, { values });
  }
  return ids;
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
      const finalCelsius = getFinalCelsius(jobPoint, failingUnits.includes(unitName));
      const values = ({ offsetMs }) =>
        finalCelsius + (STAGNANT_WATER_CELSIUS - finalCelsius) * Math.exp(-((offsetMs / TAP_TIME_CONSTANT_MS) ** 3));
      await measureJobPoint(connection, jobPoint.id, { values, source });
    }
  }
}
