import { createHash } from "node:crypto";
import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createSampleBuilding } from "../../dev/sampleData/sampleBuildings";
import { importBackup } from "../../src/backup/importBackup";
import { listTableDefinitions } from "../../src/backup/prepareFileContent";
import { writeBackup } from "../../src/backup/writeBackup";
import { createExportRun } from "../../src/database/exportRuns";
import { createPlannedJob } from "../../src/database/jobCreation";
import { listJobPoints } from "../../src/database/jobPoints";
import { saveNote } from "../../src/database/notes";
import { updateSettings } from "../../src/database/settings";
import { savePhoto } from "../../src/recording/savePhoto";
import { createPickedFile } from "./createNodeBackupFiles";
import { createTestEnvironment } from "./createTestEnvironment";

/** Returns every row of every table, and the SHA-256 of every file outside the temporary directory. */
export async function getInstallationState({ services, database }) {
  const tables = {};
  await database.read(async (connection) => {
    for (const { name } of await listTableDefinitions(connection)) {
      tables[name] = await connection.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`);
    }
  });
  const files = {};
  for (const path of services.fileStorage.listFiles().filter((name) => !name.startsWith("temporary/"))) {
    files[path] = createHash("sha256")
      .update(await services.fileStorage.readBytes(path))
      .digest("hex");
  }
  return { tables, files };
}

/** Measures every pending point of a job, adds a photo and a note to the first, and finishes the job. */
export async function completeJob(environment, jobId) {
  const jobPoints = await environment.database.read((connection) => listJobPoints(connection, jobId));
  await savePhoto(environment, jobPoints[0].id, "file:///cache/picture.jpg");
  await environment.database.write(async (connection) => {
    await saveNote(connection, jobPoints[0].id, "Perlator verkalkt 🔧");
    for (const { id } of jobPoints) {
      await measureJobPoint(connection, id, { source: "sensor", values: ({ offsetMs }) => 20 + offsetMs / 777 });
    }
  });
  return finishSampleJob(environment, jobId);
}

/** Creates an installation with a letterhead, a building, a draft, a job in progress and a finished job. */
export async function createFilledEnvironment() {
  const environment = await createTestEnvironment();
  const logoPath = "letterhead/logo.png";
  // The logo spans three chunks of the backup format.
  await environment.services.fileStorage.writeFile(
    logoPath,
    Uint8Array.from({ length: 600_000 }, (_, index) => index % 251),
  );

  const ids = await environment.database.write(async (connection) => {
    await updateSettings(connection, { companyName: "Example Haustechnik", logoPath });
    const buildingId = await createSampleBuilding(connection, { roomNames: ["Kitchen"] });
    const createJob = () => createPlannedJob(connection, { buildingId, technicianName: "M. Example" });
    const [draftJobId, startedJobId, finishedJobId] = [await createJob(), await createJob(), await createJob()];
    const [firstPoint] = await listJobPoints(connection, startedJobId);
    await measureJobPoint(connection, firstPoint.id, { values: 12.5 });
    await createExportRun(connection, [finishedJobId]);
    await connection.insertRow("sensor_devices", {
      id: "AA:01",
      name: "Ruuvi",
      profileId: "ruuviTag",
      lastSeen: "2027-01-12T09:00:00.000Z",
    });
    return { buildingId, draftJobId, finishedJobId };
  });
  await completeJob(environment, ids.finishedJobId);
  return { ...environment, ...ids };
}

/** Writes a backup file of `scope` and returns its absolute path. */
export async function exportFile(environment, scope) {
  const path = await writeBackup(environment, { scope, name: "Test" });
  return environment.services.fileStorage.getAbsolutePath(path);
}

/** Imports the file at `absolutePath` and returns the counts of its preview. */
export async function importFile(environment, absolutePath, options) {
  let previewCounts;
  await importBackup(environment, {
    pickedFile: createPickedFile(environment.services.fileStorage, absolutePath),
    confirmChanges: async (countsByTable) => {
      previewCounts = countsByTable;
      return true;
    },
    ...options,
  });
  return previewCounts;
}

export async function transferData(sender, receiver, scope) {
  return importFile(receiver, await exportFile(sender, scope));
}
