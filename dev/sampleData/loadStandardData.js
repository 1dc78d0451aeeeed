import { subHours } from "date-fns/subHours";
import { attachCustomer } from "../../src/database/jobs";
import { updateSettings } from "../../src/database/settings";
import { finishSampleJob } from "./finishSampleJob";
import { createSampleCustomer } from "./sampleBuildings";
import { createSamplePlannedJob, createSampleQuickJob, measureSampleTaps } from "./sampleJobs";
import { FLUE_GAS_POINT, GAS_TIGHTNESS_POINT } from "./samplePoints";
import { SAMPLE_SETTINGS } from "./sampleSettings";

const SCHOOL_AUTHORITY = {
  name: "Schulverband Altona",
  street: "Rathausplatz 2",
  postcode: "22765",
  contacts: [{ name: "Deniz Aydın", role: "Caretaker", phone: "+49 40 5550 4471", email: "aydin@example.com" }],
};
const HOUSE_OWNER = { name: "Sabine Müller", street: "Kirchweg 21", postcode: "22880", city: "Wedel", contacts: [] };
const SCHOOL_BUILDING = {
  name: "Schulstraße 5",
  address: "22765 Hamburg",
  floorCount: 3,
  firstFloorNumber: 0,
  unitCount: 0,
  roomNames: ["Classroom A", "Classroom B", "Staff room", "Corridor"],
  points: ["Radiator left", "Radiator right"].map((name) => ({
    name,
    templateId: "general-flow",
    targetMin: 0.05,
    targetMax: 0.12,
  })),
};
const FLUE_GAS_JOB = {
  ...FLUE_GAS_POINT,
  values: { oxygen: 9.2, flueTemperature: 214, airTemperature: 19 },
};
const GAS_TIGHTNESS_JOB = { ...GAS_TIGHTNESS_POINT, values: 152.4 };

const getPastTimestamp = (ageInHours) => subHours(new Date(), ageInHours).toISOString();

function backdateJob(database, jobId, timestamp) {
  return database.write((connection) =>
    connection.updateRow("jobs", jobId, { createdAt: timestamp, updatedAt: timestamp }),
  );
}

async function addFinishedJob(context, ageInHours, createJob) {
  const { jobId } = await context.database.write(createJob);
  const finishedAt = getPastTimestamp(ageInHours);
  await finishSampleJob(context, jobId, { finishedAt });
  await backdateJob(context.database, jobId, finishedAt);
  return jobId;
}

async function createMeasuredBlock(connection, customerId) {
  const job = await createSamplePlannedJob(connection, { customerId, name: "Hafenweg 2", floorCount: 2, unitCount: 2 });
  await measureSampleTaps(connection, job.jobPoints, { lockedUnits: ["Flat 2"], failingUnits: ["Flat 4"] });
  return job;
}

async function createFlueGasJob(connection) {
  const job = await createSampleQuickJob(connection, FLUE_GAS_JOB);
  await attachCustomer(connection, job.jobId, await createSampleCustomer(connection, HOUSE_OWNER));
  return job;
}

/** Creates a block of 24 flats in which 31 of 96 points are done, and returns the job's id. */
export async function createJobInProgress(connection, customerId) {
  const { jobId, jobPoints } = await createSamplePlannedJob(connection, { customerId, floorCount: 6, unitCount: 4 });
  const options = { lockedUnits: ["Flat 3"], failingUnits: ["Flat 6"], source: "simulated" };
  await measureSampleTaps(connection, jobPoints.slice(0, 31), options);
  return jobId;
}

/** Fills the app like a small firm's after a week: three customers, a draft, a job in progress, three finished jobs. */
export async function loadStandardData(context) {
  const { database } = context;
  await database.write((connection) => updateSettings(connection, SAMPLE_SETTINGS));
  const customerId = await database.write((connection) => createSampleCustomer(connection));
  const { jobId: draftJobId } = await database.write(async (connection) =>
    createSamplePlannedJob(connection, {
      ...SCHOOL_BUILDING,
      customerId: await createSampleCustomer(connection, SCHOOL_AUTHORITY),
    }),
  );
  await backdateJob(database, draftJobId, getPastTimestamp(96));
  const finishedJobId = await addFinishedJob(context, 144, (connection) => createMeasuredBlock(connection, customerId));
  await addFinishedJob(context, 24, createFlueGasJob);
  const quickJobId = await addFinishedJob(context, 2, (connection) =>
    createSampleQuickJob(connection, GAS_TIGHTNESS_JOB),
  );
  const activeJobId = await database.write((connection) => createJobInProgress(connection, customerId));
  return { customerId, draftJobId, finishedJobId, quickJobId, activeJobId };
}
