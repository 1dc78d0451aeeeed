import { redoJobPoint } from "../../../src/database/attempts";
import { updateSettings } from "../../../src/database/settings";
import { finishSampleJob } from "../finishSampleJob";
import { createSampleCustomer } from "../sampleBuildings";
import { createMeasuredBuildingJob, createMeasuredQuickJob } from "../sampleReportJobs";
import { SAMPLE_SETTINGS } from "../sampleSettings";

const SAMPLE_CONTACTS = [
  { name: "Petra Lange", role: "Property manager", email: "lange@example.com" },
  { name: "Jonas Brandt", role: "Caretaker", email: "brandt@example.com" },
];

function createSignableJob({ database }) {
  return database.write(async (connection) => {
    await updateSettings(connection, SAMPLE_SETTINGS);
    return createMeasuredBuildingJob(connection, {
      customerId: await createSampleCustomer(connection, { contacts: SAMPLE_CONTACTS }),
      source: "simulated",
      unitCount: 2,
      failedIndexes: [3],
      skippedIndexes: [4, 5, 6, 7],
    });
  });
}

function createUnsignableJob({ database }) {
  return database.write(async (connection) => {
    const ids = await createMeasuredQuickJob(connection);
    await redoJobPoint(connection, ids.jobPointId);
    return ids;
  });
}

async function createDamagedReport({ services, database }) {
  const ids = await database.write((connection) => createMeasuredQuickJob(connection));
  await services.fileStorage.writeFile(await finishSampleJob({ services, database }, ids.jobId), "truncated");
  return ids;
}

export const reportDataSets = {
  signableJob: createSignableJob,
  signableQuickJob: ({ database }, options) =>
    database.write((connection) => createMeasuredQuickJob(connection, options)),
  unsignableJob: createUnsignableJob,
  damagedReport: createDamagedReport,
};
