import { FAKE_MULTIMETER } from "../../dev/fakeSensorDevices";
import { finishAttempt, resolveAttemptProcedure, startAttempt } from "../../src/database/attempts";
import { createQuickJob } from "../../src/database/jobCreation";
import { getJobPoint } from "../../src/database/jobPoints";
import { listRecordingsWithSamples } from "../../src/database/recordings";
import { getStep } from "../../src/procedures/resolveProcedure";
import { createRecorder } from "../../src/recording/createRecorder";
import { matchChannel } from "../../src/recording/matchChannels";
import { createSensorStore } from "../../src/state/createSensorStore";
import { createTestEnvironment } from "./createTestEnvironment";

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Moves only the wall clock, as setting the phone's clock does, and as sleep does in the background. */
export const shiftWallClock = (shiftMs) => jest.setSystemTime(Date.now() + shiftMs);

export const listOffsetsMs = (recording) => recording.samples.map((sample) => sample.offsetMs);

async function createAttempt(connection, point) {
  const { jobPointId } = await createQuickJob(connection, { name: "Point", ...point });
  const attempt = await startAttempt(connection, jobPointId);
  const procedure = resolveAttemptProcedure(await getJobPoint(connection, jobPointId), attempt);
  return { attemptId: attempt.id, procedure };
}

/** Switches to fake timers, and creates an idle recorder for the main step of `point` with FakeSensor connected. */
export async function createRecorderFixture({ zeroOffsets, ...point } = { templateId: "hot-tap" }) {
  jest.useFakeTimers({ now: new Date("2027-01-12T09:41:00Z") });
  const environment = await createTestEnvironment();
  const { database, fakeSensor } = environment;
  const sensorStore = createSensorStore({ sensorService: fakeSensor, database });
  await sensorStore.getState().connect(FAKE_MULTIMETER.id);
  const { attemptId, procedure } = await database.write((connection) => createAttempt(connection, point));
  const stepId = procedure.mainStepId;
  const listRecordings = () => database.read((connection) => listRecordingsWithSamples(connection, attemptId));
  const loadRecorder = async () =>
    createRecorder({ database, sensorStore, procedure, stepId, zeroOffsets, recordings: await listRecordings() });
  let recorder = await loadRecorder();

  function startRun() {
    const entries = getStep(procedure, stepId).channels.map((channel) => [
      channel.id,
      matchChannel(channel, FAKE_MULTIMETER).candidates[0],
    ]);
    return recorder.getState().start({ deviceChannels: Object.fromEntries(entries), getAttemptId: () => attemptId });
  }

  async function runInBackground(operation) {
    sensorStore.getState().enterBackground();
    await recorder.getState().enterBackground();
    await operation();
    sensorStore.getState().enterForeground();
    recorder.getState().enterForeground();
  }

  /** Discards the recorder without a write, runs `operation`, and restores the recorder from the database. */
  async function simulateKill(operation) {
    environment.simulatedDevice.setState({ isWritingFailing: true });
    await recorder.getState().enterBackground();
    environment.simulatedDevice.setState({ isWritingFailing: false });
    await operation?.();
    recorder = await loadRecorder();
  }

  return {
    ...environment,
    sensorStore,
    startRun,
    runInBackground,
    simulateKill,
    listRecordings,
    getState: () => recorder.getState(),
    getRecording: async () => (await listRecordings())[0],
    finishAttempt: () => database.write((connection) => finishAttempt(connection, attemptId)),
  };
}

/** Returns a fixture whose run has been logging for `durationMs`. */
export async function startTimedRun(durationMs, point) {
  const fixture = await createRecorderFixture(point);
  await fixture.startRun();
  await advanceTime(durationMs);
  return fixture;
}
