import { createSampleSignature, finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSamplePlannedJob, createSampleQuickJob, measureSampleTaps } from "../../dev/sampleData/sampleJobs";
import { storeSignatures } from "../../src/reports/signatureFiles";
import { createTestEnvironment } from "./createTestEnvironment";

/** A test environment with shorthands: `read` and `write` call a SQL function with the remaining arguments. */
export async function createJobFixtures() {
  const environment = await createTestEnvironment();
  const { database } = environment;
  const read = (operation, ...parameters) => database.read((connection) => operation(connection, ...parameters));
  const write = (operation, ...parameters) => database.write((connection) => operation(connection, ...parameters));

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
