import { createSampleSignature, finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSamplePlannedJob, createSampleQuickJob, measureSampleTaps } from "../../dev/sampleData/sampleJobs";
import { storeSignatures } from "../../src/reports/signatureFiles";
import { bindDatabase } from "./bindDatabase";
import { createTestEnvironment } from "./createTestEnvironment";

/** Creates a test environment with the functions of `bindDatabase` and factories of jobs in each status. */
export async function createJobFixtures() {
  const environment = await createTestEnvironment();
  const { read, write } = bindDatabase(environment.database);

  /** Creates a job of two flats in the status signing. `options` are those of `measureSampleTaps`. */
  async function createMeasuredJob(options) {
    const job = await write(createSamplePlannedJob, { unitCount: 2 });
    await write(measureSampleTaps, job.jobPoints, options);
    return job;
  }

  async function createSignedJob(options) {
    const job = await createMeasuredJob(options);
    await storeSignatures(environment, job.jobId, [createSampleSignature()]);
    return job;
  }

  const finish = async (job) => ({ ...job, pdfPath: await finishSampleJob(environment, job.jobId) });

  return {
    ...environment,
    read,
    write,
    createMeasuredJob,
    createSignedJob,
    createFinishedJob: async (options) => finish(await createMeasuredJob(options)),
    createFinishedQuickJob: async (fields) => finish(await write(createSampleQuickJob, { values: 62, ...fields })),
  };
}
