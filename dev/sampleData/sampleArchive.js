import { createQuickJob } from "../../src/database/jobCreation";
import { attachCustomer } from "../../src/database/jobs";
import { finishSampleJob } from "./finishSampleJob";
import { measureJobPoint } from "./measureJobPoint";

const MS_PER_HOUR = 3_600_000;

/** Measures and finishes a quick job and returns its id. `options` are those of createQuickJob and measureJobPoint. */
export async function createFinishedQuickJob(context, options = {}) {
  const { customerId, finishedAt, values = 58, source, stepAnswers, ...point } = options;
  const jobId = await context.database.write(async (connection) => {
    const job = await createQuickJob(connection, { templateId: "general-temperature", name: "Temperature", ...point });
    if (customerId) {
      await attachCustomer(connection, job.jobId, customerId);
    }
    await measureJobPoint(connection, job.jobPointId, { values, source, stepAnswers });
    return job.jobId;
  });
  await finishSampleJob(context, jobId, { finishedAt });
  return jobId;
}

/** Creates `jobCount` quick jobs that were finished an hour apart, and returns their ids, newest first. */
export async function createFinishedQuickJobs(context, jobCount, options) {
  const jobIds = [];
  for (let index = 0; index < jobCount; index++) {
    const finishedAt = new Date(Date.now() - index * MS_PER_HOUR).toISOString();
    jobIds.push(await createFinishedQuickJob(context, { location: `Kirchweg ${index + 1}`, finishedAt, ...options }));
  }
  return jobIds;
}
