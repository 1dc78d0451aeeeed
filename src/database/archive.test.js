import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createFinishedQuickJob, createFinishedQuickJobs } from "../../dev/sampleData/sampleArchive";
import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createMeasuredBuildingJob, createMeasuredQuickJob } from "../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { createDateRange } from "../domain/dateRanges";
import { listFinishedJobIds, listFinishedJobs } from "./archive";
import { deleteCustomer } from "./customers";
import { deleteBuilding } from "./structureDeletion";

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

function findJobIds(filters) {
  return environment.database.read((connection) => listFinishedJobIds(connection, filters));
}

async function listIdsInPages(filters, afterRow = null) {
  const rows = await environment.database.read((connection) =>
    listFinishedJobs(connection, { ...filters, afterRow, limit: 2 }),
  );
  return rows.length === 0 ? [] : [...rows.map((row) => row.id), ...(await listIdsInPages(filters, rows.at(-1)))];
}

function createJobAt(localDate) {
  return createFinishedQuickJob(environment, { finishedAt: localDate.toISOString() });
}

test("leaves out a job that is not finished", async () => {
  await environment.database.write((connection) => createMeasuredQuickJob(connection));

  expect(await findJobIds({})).toStrictEqual([]);
});

test("pages through finished jobs, newest first", async () => {
  const jobIds = await createFinishedQuickJobs(environment, 5);

  expect(await listIdsInPages({})).toStrictEqual(jobIds);
});

test("returns each job once when all share one finish time", async () => {
  const jobIds = await createFinishedQuickJobs(environment, 5, { finishedAt: "2027-01-12T09:41:00.000Z" });

  expect((await listIdsInPages({})).sort()).toStrictEqual(jobIds.sort());
});

test("includes exactly the whole local days of a date range", async () => {
  await createJobAt(new Date(2027, 0, 9, 23, 59, 59, 999));
  const firstId = await createJobAt(new Date(2027, 0, 10));
  const middleId = await createJobAt(new Date(2027, 0, 11));
  const lastId = await createJobAt(new Date(2027, 0, 12, 23, 59, 59, 999));
  await createJobAt(new Date(2027, 0, 13));

  const dateRange = createDateRange(new Date(2027, 0, 10, 12), new Date(2027, 0, 12, 12));

  expect(await listIdsInPages({ dateRange })).toStrictEqual([lastId, middleId, firstId]);
});

test.each([
  ["muller", 1],
  ["  strasse MÜLLER ", 1],
  ["20270112", 1],
  ["muller hafenweg", 0],
  ["%", 0],
  ["m_ller", 0],
  ["' OR 1=1 --", 0],
])("finds %j in %i jobs", async (query, expectedCount) => {
  await createFinishedQuickJob(environment, {
    location: "MÜLLER, Schulstraße 5",
    finishedAt: "2027-01-12T09:41:00.000Z",
  });

  expect(await findJobIds({ query })).toHaveLength(expectedCount);
});

test.each(["customerId", "buildingId"])("filters by the %s of a deleted record", async (fieldName) => {
  const { database } = environment;
  const customerId = await database.write((connection) => createSampleCustomer(connection));
  const { jobId, buildingId } = await database.write((connection) =>
    createMeasuredBuildingJob(connection, { customerId }),
  );
  await finishSampleJob(environment, jobId);
  await createFinishedQuickJob(environment);
  await database.write((connection) => deleteBuilding(connection, buildingId));
  await database.write((connection) => deleteCustomer(connection, customerId));
  const recordIds = { customerId, buildingId };

  expect(await findJobIds({ [fieldName]: recordIds[fieldName] })).toStrictEqual([jobId]);
});
