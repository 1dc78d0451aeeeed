import { getTimestamp } from "../../../src/database/getTimestamp";
import { copyFinishedQuickJob, copyMeasurement } from "../copyJobData";
import { measureJobPoint } from "../measureJobPoint";
import { createFinishedQuickJob } from "../sampleArchive";
import { createSampleCustomer } from "../sampleBuildings";
import { createSamplePlannedJob, measureSampleTaps } from "../sampleJobs";

const POINTS_PER_UNIT = 4;
const SINGLE_VALUE_POINTS = ["Sink", "Basin"].map((name) => ({
  name,
  templateId: "general-temperature",
  targetMin: 55,
}));

function insertCustomers(connection, customerCount) {
  const timestamp = getTimestamp();
  const customers = Array.from({ length: customerCount }, (_, index) => ({
    id: connection.createId(),
    name: `Customer ${index + 1}`,
    street: `Postweg ${index + 1}`,
    city: "Hamburg",
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  return connection.insertRows("customers", customers);
}

async function createSignableJob(connection, buildingOptions) {
  const { jobId, jobPoints } = await createSamplePlannedJob(connection, {
    ...buildingOptions,
    points: SINGLE_VALUE_POINTS,
  });
  const [firstId, ...otherIds] = jobPoints.map((jobPoint) => jobPoint.id);
  await measureJobPoint(connection, firstId, { values: 58 });
  await copyMeasurement(connection, firstId, otherIds);
  return jobId;
}

/**
 * Creates customers, finished jobs, a job that is ready to sign, and a job whose first unit is measured.
 * `signableJob` and `startedJob` are options of `createSampleBuilding`.
 */
async function loadBenchmarkData(context, { customerCount, jobCount, signableJob, startedJob }) {
  const customerId = await context.database.write((connection) => createSampleCustomer(connection));
  const finishedJobId = await createFinishedQuickJob(context, { customerId, targetMin: 55 });
  await copyFinishedQuickJob(context, finishedJobId, jobCount - 1);

  return context.database.write(async (connection) => {
    await insertCustomers(connection, customerCount - 1);
    const signableJobId = await createSignableJob(connection, { customerId, name: "Hafenweg 2", ...signableJob });
    const { jobId, buildingId, jobPoints } = await createSamplePlannedJob(connection, { customerId, ...startedJob });
    await measureSampleTaps(connection, jobPoints.slice(0, POINTS_PER_UNIT));
    return { signableJobId, startedJobId: jobId, buildingId };
  });
}

export const benchmarkDataSets = { benchmark: loadBenchmarkData };
