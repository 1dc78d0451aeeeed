import { subDays } from "date-fns/subDays";
import { getJobRow } from "../../../src/database/jobLifeCycle";
import { finishSampleJob } from "../finishSampleJob";
import { createFinishedQuickJob, createFinishedQuickJobs } from "../sampleArchive";
import { createSampleCustomer } from "../sampleBuildings";
import { FLUE_GAS_POINT, GAS_TIGHTNESS_POINT } from "../samplePoints";
import { createMeasuredBuildingJob } from "../sampleReportJobs";

const BUILDING_JOBS = [
  { ageInDays: 0, name: "Lindenallee 14", unitCount: 2, failedIndexes: [1, 3] },
  { ageInDays: 3, name: "Hafenweg 2" },
  { ageInDays: 38, name: "Parkring 40", skippedIndexes: [2, 3] },
];

const QUICK_JOBS = [
  {
    ageInDays: 1,
    name: "Gas tightness test",
    ...GAS_TIGHTNESS_POINT,
    values: 152,
  },
  {
    ageInDays: 2,
    name: "Flue gas loss",
    ...FLUE_GAS_POINT,
    values: { oxygen: 11, flueTemperature: 190, airTemperature: 20 },
  },
  { ageInDays: 35, name: "Room climate", templateId: "general-humidity", values: 48 },
  { ageInDays: 140, name: "Hot tap", location: "Wohnungsbaugenossenschaft Alstertal, Haus 12", templateId: "hot-tap" },
];

function getFinishTime(ageInDays) {
  return subDays(new Date(), ageInDays).toISOString();
}

/** With `hasMissingPdf`, the oldest job's PDF is removed, so that an export has to print it again. */
async function createArchive(context, { hasMissingPdf = false } = {}) {
  const { database, services } = context;
  const customerId = await database.write((connection) => createSampleCustomer(connection));
  for (const { ageInDays, ...options } of BUILDING_JOBS) {
    const { jobId } = await database.write((connection) =>
      createMeasuredBuildingJob(connection, { customerId, ...options }),
    );
    await finishSampleJob(context, jobId, { finishedAt: getFinishTime(ageInDays) });
  }
  const quickJobIds = [];
  for (const { ageInDays, ...options } of QUICK_JOBS) {
    quickJobIds.push(await createFinishedQuickJob(context, { finishedAt: getFinishTime(ageInDays), ...options }));
  }
  if (hasMissingPdf) {
    const { pdfPath } = await database.read((connection) => getJobRow(connection, quickJobIds.at(-1)));
    await services.fileStorage.remove(pdfPath);
  }
  return { customerId };
}

export const archiveDataSets = {
  archive: createArchive,
  finishedQuickJobs: (context, { jobCount, ...options }) => createFinishedQuickJobs(context, jobCount, options),
};
