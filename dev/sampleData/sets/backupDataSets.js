import { deleteJob } from "../../../src/database/jobs";
import { updateSettings } from "../../../src/database/settings";
import { finishSampleJob } from "../finishSampleJob";
import { createMeasuredBuildingJob } from "../sampleReportJobs";

/** A job that was finished long after the last backup. */
async function loadOverdueBackup(context) {
  const job = await context.database.write(async (connection) => {
    await updateSettings(connection, { lastBackupAt: "2020-11-02T09:00:00.000Z" });
    return createMeasuredBuildingJob(connection);
  });
  await finishSampleJob(context, job.jobId);
  return job;
}

function removeJob({ database }, { jobId }) {
  return database.write((connection) => deleteJob(connection, jobId));
}

export const backupDataSets = { overdueBackup: loadOverdueBackup, deletedJob: removeJob };
