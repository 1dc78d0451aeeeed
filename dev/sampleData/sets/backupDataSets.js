import { createPlannedJob } from "../../../src/database/jobCreation";
import { listJobPoints } from "../../../src/database/jobPoints";
import { deleteJob } from "../../../src/database/jobs";
import { updateSettings } from "../../../src/database/settings";
import { finishSampleJob } from "../finishSampleJob";
import { measureJobPoint } from "../measureJobPoint";
import { createSampleBuilding } from "../sampleBuildings";

/** A job that was finished long after the last backup. */
async function loadOverdueBackup(context) {
  const ids = await context.database.write(async (connection) => {
    await updateSettings(connection, { lastBackupAt: "2020-11-02T09:00:00.000Z" });
    const buildingId = await createSampleBuilding(connection);
    const jobId = await createPlannedJob(connection, { buildingId, technicianName: "M. Example" });
    for (const { id, templateId } of await listJobPoints(connection, jobId)) {
      await measureJobPoint(connection, id, { values: templateId === "hot-tap" ? 58.4 : 12.1 });
    }
    return { buildingId, jobId };
  });
  await finishSampleJob(context, ids.jobId);
  return ids;
}

function removeJob({ database }, { jobId }) {
  return database.write((connection) => deleteJob(connection, jobId));
}

export const backupDataSets = { overdueBackup: loadOverdueBackup, deletedJob: removeJob };
