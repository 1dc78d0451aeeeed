import { appendSamples, createRecording, finishRecording } from "../../database/recordings";
import { parseDecimal } from "../../domain/decimals";
import { getManualValueError } from "./manualValue";
import { getActiveReading, listManualReadings, listStepRecordings } from "./runnerSelectors";
import { shouldStartAutomatically, startAtPressure, stopEarly } from "./runChecks";

function hasValue(reading) {
  return reading.value !== null;
}

/** Replaces the step's recordings with the values of `readings`, so that a corrected value replaces its sample. */
async function writeRecordings(connection, { attemptId, step, startedAt, readings, isFinal }) {
  const plannedDurationMs = step.durationSec && step.durationSec * 1000;
  for (const { id: channelId, unit } of step.channels) {
    const fields = { attemptId, stepId: step.id, channelId, unit, source: "manual", plannedDurationMs, startedAt };
    const recordingId = await createRecording(connection, fields);
    const samples = readings.filter((reading) => reading.channel.id === channelId && hasValue(reading));
    await appendSamples(connection, recordingId, { samples });
    if (isFinal) {
      await finishRecording(connection, recordingId, { isPartial: !readings.every(hasValue) });
    }
  }
}

/** The actions that store manual values. Each value is stored when it is submitted, so a run survives a restart. */
export function createManualActions(runner) {
  const { getState, setState, saveProgress } = runner;

  function saveReadings(readings, { isFinal }) {
    const state = getState();
    const { step, stepIndex } = state;
    const startedAt = listStepRecordings(state)[0]?.startedAt;
    return saveProgress({ stepIndex: isFinal ? stepIndex + 1 : stepIndex }, (connection, attemptId) =>
      writeRecordings(connection, { attemptId, step, startedAt, readings, isFinal }),
    );
  }

  async function saveActiveValue(value) {
    const { index, role } = getActiveReading(getState());
    const readings = listManualReadings(getState()).map((reading) =>
      reading.index === index ? { ...reading, value } : reading,
    );
    const isFinal = readings.every(hasValue);
    if (role === "start") {
      await startAtPressure(runner, value, () => saveReadings(readings, { isFinal }));
      return;
    }
    await saveReadings(readings, { isFinal });
    // The last reading of a stabilisation is also the first reading of its test.
    if (isFinal && shouldStartAutomatically(runner)) {
      await saveActiveValue(value);
    }
  }

  /** Stores `manualText` as the active reading, or sets `manualError`. A start reading also starts the countdown. */
  async function submitManualValue(locale) {
    const state = getState();
    const context = { reading: getActiveReading(state), readings: listManualReadings(state), locale };
    const manualError = getManualValueError(state.manualText, context);
    setState({ manualError });
    if (!manualError) {
      await saveActiveValue(parseDecimal(state.manualText, locale));
    }
  }

  return {
    submitManualValue,
    /** Starts the countdown of a run that needs no start reading. */
    startManualRun: () => saveReadings(listManualReadings(getState()), { isFinal: false }),
    requestManualStop: () => stopEarly(runner, () => saveReadings(listManualReadings(getState()), { isFinal: true })),
  };
}
