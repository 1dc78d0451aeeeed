import { finishAttempt, resolveAttemptProcedure, startAttempt } from "../../src/database/attempts";
import { getJobPoint } from "../../src/database/jobPoints";
import { saveCompletedRecording } from "../../src/database/recordings";
import { getManualReadings } from "../../src/procedures/manualReadings";
import { getSensorSource } from "../../src/recording/sensorSource";
import { FAKE_MULTIMETER } from "../fakeSensorDevices";

function getValue(values, position) {
  const value = typeof values === "object" ? values[position.channelId] : values;
  return typeof value === "function" ? value(position) : value;
}

function listOffsetsMs({ procedure, step, channel, source }) {
  if (step.kind !== "timed_log") {
    return [0];
  }
  if (source === "manual") {
    const readings = getManualReadings(procedure, step.id).filter((reading) => reading.channel.id === channel.id);
    return readings.map((reading) => reading.offsetMs);
  }
  const intervalCount = Math.ceil((step.durationSec * 1000) / step.sampleIntervalMs);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step.sampleIntervalMs);
}

function getSensorFields(step, channel) {
  const deviceChannel = FAKE_MULTIMETER.channels.find(({ measurand }) => measurand === channel.measurand);
  return { device: getSensorSource(FAKE_MULTIMETER, deviceChannel).device, intervalMs: step.sampleIntervalMs };
}

function buildRecording({ procedure, step, channel, source, values }) {
  const position = { stepId: step.id, channelId: channel.id };
  const offsetsMs = listOffsetsMs({ procedure, step, channel, source });
  return {
    ...position,
    ...(source === "manual" ? {} : getSensorFields(step, channel)),
    source,
    unit: channel.unit,
    plannedDurationMs: step.kind === "timed_log" ? step.durationSec * 1000 : null,
    samples: offsetsMs.map((offsetMs) => ({ offsetMs, value: getValue(values, { ...position, offsetMs }) })),
  };
}

/**
 * Completes a pending job point through the app's own database functions, and returns its evaluation. `values` is a
 * number in the channel's unit, a function of `{ offsetMs, stepId, channelId }`, or an object of either by channel id.
 * Every checkbox gets its expected answer unless `stepAnswers` has another.
 */
export async function measureJobPoint(connection, jobPointId, { values, source = "manual", parameters, stepAnswers }) {
  const attempt = await startAttempt(connection, jobPointId, parameters);
  const procedure = resolveAttemptProcedure(await getJobPoint(connection, jobPointId), attempt);

  for (const step of procedure.steps) {
    for (const channel of step.channels) {
      const stepSource = step.kind === "manual_value" ? "manual" : source;
      const recording = buildRecording({ procedure, step, channel, source: stepSource, values });
      await saveCompletedRecording(connection, { attemptId: attempt.id, ...recording });
    }
  }
  const checkboxSteps = procedure.steps.filter((step) => step.kind === "checkbox");
  const expectedAnswers = Object.fromEntries(checkboxSteps.map((step) => [step.id, step.expectedAnswer ?? true]));
  await connection.updateRow("attempts", attempt.id, { stepAnswers: { ...expectedAnswers, ...stepAnswers } });
  return finishAttempt(connection, attempt.id);
}
