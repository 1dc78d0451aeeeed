import { finishAttempt, redoJobPoint, startAttempt } from "../../../src/database/attempts";
import { skipJobPoints } from "../../../src/database/jobPointSkipping";
import { saveNote } from "../../../src/database/notes";
import { saveCompletedRecording } from "../../../src/database/recordings";
import { getSensorSource } from "../../../src/recording/sensorSource";
import { FAKE_THERMOMETER } from "../../fakeSensorDevices";
import { getWaveformValue } from "../../fakeSensorWaveforms";
import { finishSampleJob } from "../finishSampleJob";
import { measureJobPoint } from "../measureJobPoint";
import { createSamplePlannedJob, createSampleQuickJob } from "../sampleJobs";
import { FLUE_GAS_POINT, GAS_TIGHTNESS_POINT } from "../samplePoints";

function createWaveform(waveform, measurand) {
  return ({ offsetMs }) => getWaveformValue({ waveform, measurand, elapsedSec: offsetMs / 1000, hasRunStarted: true });
}

const getTapTemperature = createWaveform("warmingTap", "temperature");

async function measurePartialRun(connection, jobPointId) {
  const attempt = await startAttempt(connection, jobPointId);
  const offsetsSec = [0, 1, 2, 3, 4, 5, 6, 7, 8, 15, 16, 17, 18, 19, 20, 21, 22];
  await saveCompletedRecording(connection, {
    ...getSensorSource(FAKE_THERMOMETER, FAKE_THERMOMETER.channels[0]),
    attemptId: attempt.id,
    stepId: "run",
    channelId: "temperature",
    unit: "°C",
    plannedDurationMs: 30_000,
    intervalMs: 1000,
    samples: offsetsSec.map((offsetSec) => ({ offsetMs: offsetSec * 1000, value: 14 + 14 * Math.exp(-offsetSec / 9) })),
    gaps: [{ startMs: 8000, endMs: 15_000 }],
    isPartial: true,
  });
  await finishAttempt(connection, attempt.id);
}

async function createTapResults(connection) {
  const { jobId, jobPoints } = await createSamplePlannedJob(connection);
  const [partial, pass, skipped] = jobPoints.map(({ id }) => ({ jobId, jobPointId: id }));

  await measurePartialRun(connection, partial.jobPointId);
  await measureJobPoint(connection, pass.jobPointId, { values: 51.2 });
  await redoJobPoint(connection, pass.jobPointId);
  await measureJobPoint(connection, pass.jobPointId, { values: getTapTemperature, source: "simulated" });
  await saveNote(connection, pass.jobPointId, "Aerator scaled up, cleaned on site.");
  await skipJobPoints(connection, [skipped.jobPointId], "No access");
  return { partial, pass, skipped };
}

async function createGasResults(connection) {
  const getPressurePa = createWaveform("leakingPipe", "pressure");
  const flueGasValues = {
    oxygen: createWaveform("sine", "oxygen"),
    flueTemperature: createWaveform("sine", "flue_temperature"),
    airTemperature: createWaveform("sine", "air_temperature"),
  };

  return {
    fail: await createSampleQuickJob(connection, {
      ...GAS_TIGHTNESS_POINT,
      values: (position) => getPressurePa(position) / 100,
      source: "simulated",
    }),
    manual: await createSampleQuickJob(connection, { ...GAS_TIGHTNESS_POINT, values: 152.4 }),
    multichannel: await createSampleQuickJob(connection, {
      ...FLUE_GAS_POINT,
      values: flueGasValues,
      source: "simulated",
    }),
  };
}

export const resultDataSets = {
  /** Returns the parameters of the PointResult route for each kind of result. */
  pointResults: ({ database }) =>
    database.write(async (connection) => ({
      ...(await createTapResults(connection)),
      ...(await createGasResults(connection)),
    })),

  /** Returns the parameters of the PointResult route for the only point of a finished job. */
  async finishedPointResult(context) {
    const routeParams = await context.database.write((connection) =>
      createSampleQuickJob(connection, {
        templateId: "general-humidity",
        name: "Humidity",
        location: "Cellar",
        values: 61.5,
      }),
    );
    await finishSampleJob(context, routeParams.jobId);
    return routeParams;
  },
};
