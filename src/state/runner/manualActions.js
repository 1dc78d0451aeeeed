import { appendSamples, createRecording, finishRecording } from "../../database/recordings";
import { parseDecimal } from "../../domain/decimals";
import { getManualValueError } from "./manualValue";
import { getActiveReading, listManualReadings, listStepRecordings } from "./runnerSelectors";
import { shouldStartAutomatically, startAtPressure, stopEarly } from "./runChecks";

function hasValue(reading) {
  return reading.value !== null;
}

function isAwaitingNewValue(state) {
  return state.manualText === "" && state.step.channels.length > 0 && getActiveReading(state) !== null;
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

  function applyActiveValue(value) {
    const { index } = getActiveReading(getState());
    return listManualReadings(getState()).map((reading) => (reading.index === index ? { ...reading, value } : reading));
  }

  async function saveActiveValue(value) {
    const { role } = getActiveReading(getState());
    const readings = applyActiveValue(value);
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

  /** Returns the value of `manualText`, or sets `manualError` and returns null. */
  function validateText(locale) {
    const state = getState();
    const context = { reading: getActiveReading(state), readings: listManualReadings(state), locale };
    const manualError = getManualValueError(state.manualText, context);
    setState({ manualError });
    return manualError ? null : parseDecimal(state.manualText, locale);
  }

  /** A start reading also starts the countdown, and the last missing reading completes the step. */
  async function submitManualValue(locale) {
    const value = validateText(locale);
    if (value === null) {
      return;
    }
    setState({ typeAheadText: "" });
    try {
      await saveActiveValue(value);
      if (isAwaitingNewValue(getState())) {
        setState({ manualText: getState().typeAheadText });
      }
    } finally {
      setState({ typeAheadText: null });
    }
  }

  /** Stores the current text, if there is any, and then lets the keypad edit the reading at `index` as `text`. */
  async function selectReading({ index, text }, locale) {
    if (getState().manualText !== "") {
      const value = validateText(locale);
      if (value === null) {
        return;
      }
      await saveReadings(applyActiveValue(value), { isFinal: false });
    }
    setState({ selectedReadingIndex: index, manualText: text, manualError: null });
  }

  function stopManualRun() {
    return saveReadings(listManualReadings(getState()), { isFinal: true });
  }

  return {
    submitManualValue,
    selectReading,
    /** Starts the countdown of a run that needs no start reading. */
    startManualRun: () => saveReadings(listManualReadings(getState()), { isFinal: false }),
    requestManualStop: () => stopEarly(runner, stopManualRun),
    /** Asks the user to confirm elapsed time that only the wall clock has measured, since that can be changed. */
    confirmElapsedTime: () =>
      setState({ prompt: { kind: "unverifiedTime", elapsedMs: getState().manualElapsedMs, proceed: stopManualRun } }),
  };
}
