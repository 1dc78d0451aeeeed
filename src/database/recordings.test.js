import { createTestDatabase } from "../../test/support/createTestDatabase";
import { finishAttempt, startAttempt } from "./attempts";
import { createQuickJob } from "./jobCreation";
import { appendSamples, deleteStepRecordings, listRecordingsWithSamples, saveCompletedRecording } from "./recordings";

let database, attemptId;

beforeEach(async () => {
  database = await createTestDatabase();
  attemptId = await database.write(async (connection) => {
    const { jobPointId } = await createQuickJob(connection, { templateId: "hot-tap", name: "Hot tap" });
    return (await startAttempt(connection, jobPointId)).id;
  });
});

afterEach(() => database.close());

function saveValues(values) {
  const samples = values.map((value, index) => ({ offsetMs: index * 1000, value }));
  const fields = { attemptId, stepId: "run", channelId: "temperature", unit: "°C", source: "manual", samples };
  return database.write((connection) => saveCompletedRecording(connection, fields));
}

const listStoredRecordings = () => database.read((connection) => listRecordingsWithSamples(connection, attemptId));

test("stores the statistics of a completed recording", async () => {
  await saveValues([20, 25, 21]);

  expect(await listStoredRecordings()).toMatchObject([{ statistics: { sampleCount: 3, min: 20, max: 25, mean: 22 } }]);
});

test("stores 36,000 samples", async () => {
  await saveValues(Array(36_000).fill(20));

  const [{ samples }] = await listStoredRecordings();
  expect(samples).toHaveLength(36_000);
});

test("replaces an earlier recording of the same step's channel", async () => {
  await saveValues([20, 21]);

  await saveValues([58]);

  expect(await listStoredRecordings()).toMatchObject([{ samples: [{ offsetMs: 0, value: 58 }] }]);
});

test("does not reuse the id of a replaced recording, to which a late flush could still refer", async () => {
  const replacedId = await saveValues([20]);

  expect(await saveValues([58])).not.toBe(replacedId);
});

test("deletes the samples with the recordings of a step", async () => {
  await saveValues([20, 21]);

  await database.write((connection) => deleteStepRecordings(connection, attemptId, "run"));

  expect(await database.read((connection) => connection.getAll("SELECT * FROM samples"))).toEqual([]);
});

test("refuses samples for a finished recording", async () => {
  const recordingId = await saveValues([20]);
  const samples = [{ offsetMs: 30_000, value: 58 }];

  const write = database.write((connection) => appendSamples(connection, recordingId, { samples }));

  await expect(write).rejects.toThrow(`recordingId ${recordingId} is unknown or finished`);
});

test("refuses a recording for an evaluated attempt", async () => {
  await database.write((connection) => finishAttempt(connection, attemptId));

  await expect(saveValues([58])).rejects.toThrow(`attemptId ${attemptId} is unknown or finished`);
});
