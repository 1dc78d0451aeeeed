import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSampleQuickJob } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { getJobDirectory } from "../domain/filePaths";
import * as attempts from "./attempts";
import { saveChartImagePath } from "./chartImages";
import { markJobFinished, refreshJobStatus } from "./jobLifeCycle";
import { addPointToJob } from "./jobPointAddition";
import { setCurrentJobPoint, updateJobPointStatus } from "./jobPoints";
import { restoreSkippedJobPoints, skipJobPoints } from "./jobPointSkipping";
import { refreshJobPointOrder } from "./jobSync";
import { saveNote } from "./notes";
import { deletePhoto, insertPhoto } from "./photos";
import * as recordings from "./recordings";
import { replaceSignatures } from "./signatures";

const RECORDING = { stepId: "measurement", channelId: "value", source: "manual", unit: "°C" };
const SAMPLES = [{ offsetMs: 1000, value: 20 }];

let fixtures;
let jobId;
let jobPointId;
let attemptId;
let recordingId;

async function addPhoto() {
  const filePath = `${getJobDirectory(jobId)}/photo.jpg`;
  await fixtures.services.photoService.saveResizedImage("file:///photo.jpg", filePath);
  await fixtures.write(insertPhoto, { id: "photo", jobPointId, filePath, previewPath: filePath });
}

// A finished attempt or recording refuses writes by itself, which would hide a missing check of the job's status.
async function markRowsUnfinished(connection) {
  attemptId = (await connection.getFirst("UPDATE attempts SET finished_at = NULL RETURNING id")).id;
  recordingId = (await connection.getFirst("UPDATE recordings SET finished_at = NULL RETURNING id")).id;
}

beforeAll(async () => {
  fixtures = await createJobFixtures();
  ({ jobId, jobPointId } = await fixtures.write(createSampleQuickJob, { targetMax: 60, values: 62 }));
  await addPhoto();
  await finishSampleJob(fixtures, jobId);
  await fixtures.write(markRowsUnfinished);
});

const WRITES = [
  [addPointToJob, () => [jobId, { name: "Shower", templateId: "hot-tap", locationPath: [] }]],
  [attempts.closeOpenAttempt, () => [jobPointId]],
  [attempts.finishAttempt, () => [attemptId]],
  [attempts.redoJobPoint, () => [jobPointId]],
  [attempts.startAttempt, () => [jobPointId]],
  [deletePhoto, () => ["photo"]],
  [insertPhoto, () => [{ id: "second", jobPointId, filePath: "second.jpg", previewPath: "second.jpg" }]],
  [markJobFinished, () => [jobId, {}]],
  [recordings.appendSamples, () => [recordingId, { samples: SAMPLES }]],
  [recordings.createRecording, () => [{ ...RECORDING, attemptId }]],
  [recordings.deleteStepRecordings, () => [attemptId, "measurement"]],
  [recordings.finishOpenRecordings, () => [attemptId]],
  [recordings.finishRecording, () => [recordingId, { isPartial: false }]],
  [recordings.saveCompletedRecording, () => [{ ...RECORDING, attemptId, samples: SAMPLES }]],
  [refreshJobPointOrder, () => [jobId]],
  [refreshJobStatus, () => [jobId]],
  [replaceSignatures, () => [jobId, []]],
  [restoreSkippedJobPoints, () => [[jobPointId]]],
  [saveChartImagePath, () => [{ id: recordingId, jobId }, "chart.png"]],
  [saveNote, () => [jobPointId, "Added later"]],
  [setCurrentJobPoint, () => [jobId, jobPointId]],
  [skipJobPoints, () => [[jobPointId], "No access"]],
  [updateJobPointStatus, () => [jobPointId, { status: "done", result: "pass" }]],
].map(([operation, getArguments]) => ({ name: operation.name, operation, getArguments }));

test.each(WRITES)("$name refuses a finished job", async ({ operation, getArguments }) => {
  await expect(fixtures.write(operation, ...getArguments())).rejects.toThrow("Job is finished and read-only");
});
