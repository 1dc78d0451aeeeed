import { subHours } from "date-fns";
import { attachCustomer } from "../../src/database/jobs";
import { finishSampleJob } from "./finishSampleJob";
import { createSampleQuickJob } from "./sampleJobs";

/** Measures and finishes a quick job and returns its id. `jobOptions` are those of `createSampleQuickJob`. */
export async function createFinishedQuickJob(context, { customerId, finishedAt, ...jobOptions } = {}) {
  const { jobId } = await context.database.write(async (connection) => {
    const ids = await createSampleQuickJob(connection, { name: "Temperature", values: 58, ...jobOptions });
    if (customerId) {
      await attachCustomer(connection, ids.jobId, customerId);
    }
    return ids;
  });
  await finishSampleJob(context, jobId, { finishedAt });
  return jobId;
}

/** Creates `jobCount` quick jobs that were finished an hour apart, and returns their ids, newest first. */
export async function createFinishedQuickJobs(context, jobCount, options) {
  const jobIds = [];
  for (let index = 0; index < jobCount; index++) {
    const finishedAt = subHours(new Date(), index).toISOString();
    jobIds.push(await createFinishedQuickJob(context, { location: `Kirchweg ${index + 1}`, finishedAt, ...options }));
  }
  return jobIds;
}
