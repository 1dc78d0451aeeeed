import { createStore } from "zustand/vanilla";
import { getStep } from "../procedures/resolveProcedure";
import { createTimer } from "../utils/timers";
import { createRun } from "./createRun";
import { getElapsedSinceStartMs } from "./createRunClock";
import { createRunMonitor } from "./createRunMonitor";
import { createRunRecordings } from "./createRunRecordings";
import { createRunWriter } from "./createRunWriter";

// With up to a second for the write itself, a kill loses at most 3 s of samples.
const FLUSH_INTERVAL_MS = 2000;

const OPEN_STATUSES = ["running", "reconnecting", "lost", "interrupted"];
const EMPTY_SERIES = { points: [], gaps: [], statistics: null, initialValue: null };

/**
 * @typedef {object} RecorderState
 * @property {"idle" | "starting" | "running" | "reconnecting" | "lost" | "interrupted" | "saving" | "saveFailed" |
 *   "finished"} status "lost" follows 30 s of "reconnecting" and still logs any reading. "interrupted" follows a
 *   restart or a pause that only the wall clock measured, and logs nothing until `resume` confirms that time.
 * @property {number} interruptedDurationMs The time without readings that led to "interrupted".
 * @property {number} remainingSec
 * @property {number} sampleCount
 * @property {Object<string, object>} series By channel id, the `{ points, gaps, statistics, initialValue }` so far.
 * @property {object | null} figure See createFigureTracker.
 * @property {object | null} device The only device whose readings the run accepts.
 * @property {boolean} isFlushFailing
 */

/**
 * Creates the store of one timed sensor run. `recordings` are those of the attempt, with their samples; if they
 * include the step's own, the recorder continues them. `zeroOffsets` is by channel id, in each channel's unit.
 */
export function createRecorder({ database, sensorStore, procedure, stepId, recordings, zeroOffsets = {} }) {
  const { channels, durationSec, sampleIntervalMs: intervalMs } = getStep(procedure, stepId);
  const flushTimer = createTimer(flushPeriodically);
  const store = createStore(() => ({
    status: "idle",
    interruptedDurationMs: 0,
    remainingSec: durationSec,
    sampleCount: 0,
    series: Object.fromEntries(channels.map((channel) => [channel.id, EMPTY_SERIES])),
    figure: null,
    device: null,
    isFlushFailing: false,
    start,
    stop,
    resume,
    enterBackground,
    enterForeground,
  }));
  let run, writer, monitor;
  let isInBackground = false;

  const hasStatus = (...statuses) => statuses.includes(store.getState().status);
  const publishStatus = (status) => store.setState({ ...run.getProgress(), status });

  function openRun(attemptRecordings, initialElapsedMs) {
    run = createRun({ procedure, stepId, recordings: attemptRecordings, zeroOffsets, initialElapsedMs });
    writer = createRunWriter({ database, procedure, getRecordings: run.getRecordings });
    const onUpdate = (status) => (run.isComplete() ? finishRun() : publishStatus(status));
    monitor = createRunMonitor({ run, sensorStore, intervalMs, onUpdate });
  }

  async function flushSamples() {
    try {
      await writer.flushSamples();
      store.setState({ isFlushFailing: false });
    } catch {
      store.setState({ isFlushFailing: true });
    }
  }

  function flushPeriodically() {
    flushTimer.start(FLUSH_INTERVAL_MS);
    flushSamples();
  }

  function startLogging() {
    flushTimer.start(FLUSH_INTERVAL_MS);
    monitor.start();
  }

  function stopLogging() {
    flushTimer.stop();
    monitor.stop();
  }

  function suspendRun() {
    stopLogging();
    run.openGaps();
    run.clock.suspend();
  }

  function interruptRun() {
    run.openGaps();
    store.setState({ interruptedDurationMs: run.getTimeSinceLastReadingMs() });
    publishStatus("interrupted");
  }

  async function finishRun() {
    stopLogging();
    run.closeGaps();
    publishStatus("saving");
    try {
      await writer.finishRecordings();
      store.setState({ status: "finished", isFlushFailing: false });
    } catch {
      store.setState({ status: "saveFailed" });
    }
  }

  /** `deviceChannels` is by channel id. `getAttemptId(connection)` can create the attempt in the same transaction. */
  async function start({ deviceChannels, getAttemptId }) {
    if (!hasStatus("idle")) {
      return;
    }
    const { device, requestInterval } = sensorStore.getState();
    const fields = { procedure, stepId, device, deviceChannels };
    store.setState({ status: "starting" });
    try {
      const attemptRecordings = await database.write(async (connection) =>
        createRunRecordings(connection, { ...fields, attemptId: await getAttemptId(connection) }),
      );
      openRun(attemptRecordings, 0);
    } catch (error) {
      store.setState({ status: "idle" });
      throw error;
    }
    requestInterval(intervalMs);
    startLogging();
    if (isInBackground) {
      suspendRun();
    }
  }

  /** Ends the run with the samples so far, or retries the final write. */
  async function stop() {
    if (hasStatus(...OPEN_STATUSES, "saveFailed")) {
      await finishRun();
    }
  }

  function resume() {
    const { requestInterval, reconnectLastDevice } = sensorStore.getState();
    if (hasStatus("interrupted")) {
      requestInterval(intervalMs);
    }
    if (hasStatus("interrupted", "lost")) {
      reconnectLastDevice();
      startLogging();
    }
  }

  /** Stops all timers and subscriptions and stores the samples, so it also releases a recorder that is discarded. */
  async function enterBackground() {
    isInBackground = true;
    if (hasStatus(...OPEN_STATUSES)) {
      suspendRun();
    }
    if (writer) {
      await flushSamples();
    }
  }

  function enterForeground() {
    isInBackground = false;
    if (!hasStatus(...OPEN_STATUSES)) {
      return;
    }
    const unverifiedMs = run.clock.resume();
    if (unverifiedMs > 0 || hasStatus("interrupted")) {
      interruptRun();
    } else {
      startLogging();
    }
  }

  function restoreRun({ startedAt, finishedAt }) {
    openRun(recordings, getElapsedSinceStartMs(startedAt));
    if (finishedAt) {
      publishStatus("finished");
    } else {
      interruptRun();
    }
  }

  const storedRecording = recordings.find((recording) => recording.stepId === stepId && recording.device);
  if (storedRecording) {
    restoreRun(storedRecording);
  }
  return store;
}
