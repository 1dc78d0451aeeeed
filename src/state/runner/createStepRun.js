import { createRecorder } from "../../recording/createRecorder";
import { createRunClock, getElapsedSinceStartMs } from "../../recording/createRunClock";
import { createTimer } from "../../utils/timers";
import { listStepRecordings } from "./runnerSelectors";

const COUNTDOWN_INTERVAL_MS = 1000;

function getZeroOffsetValues(attempt) {
  const entries = Object.entries(attempt?.zeroOffsets ?? {});
  return Object.fromEntries(entries.map(([channelId, { value }]) => [channelId, value]));
}

/**
 * Owns the timers and subscriptions of the current step: the recorder of a sensor run, or the clock of a manual one.
 * `onRecorded` is called when the recorder has stored its run, and `onUnverifiedTime` when a manual run has taken
 * elapsed time from the wall clock.
 */
export function createStepRun({ database, sensorStore, store, onRecorded, onUnverifiedTime }) {
  const countdownTimer = createTimer(() => store.setState({ manualElapsedMs: advanceCountdown() }));
  let manualClock = null;
  let recorder = null;
  let isSuspended = false;

  function advanceCountdown() {
    if (!manualClock) {
      return null;
    }
    const elapsedMs = manualClock.getElapsedMs();
    const fractionMs = elapsedMs % COUNTDOWN_INTERVAL_MS;
    if (!isSuspended) {
      countdownTimer.start(COUNTDOWN_INTERVAL_MS - fractionMs);
    }
    return elapsedMs - fractionMs;
  }

  function handleRecorderChange({ status }, previousState) {
    if (status === previousState.status) {
      return;
    }
    store.setState({ recorderStatus: status });
    if (status === "finished") {
      onRecorded();
    }
  }

  /** Prepares or restores the run of an AttemptProgress, and returns its fields of the runner's state. */
  function loadStep(progress) {
    const { attempt, procedure, step, recordings } = progress;
    const manualRecording = listStepRecordings(progress).find(({ source }) => source === "manual");
    // A running clock is kept, because the wall clock that restores one can be changed.
    manualClock = manualRecording && (manualClock ?? createRunClock(getElapsedSinceStartMs(manualRecording.startedAt)));
    recorder = null;
    if (step.kind === "timed_log" && !manualRecording) {
      const zeroOffsets = getZeroOffsetValues(attempt);
      recorder = createRecorder({ database, sensorStore, procedure, stepId: step.id, recordings, zeroOffsets });
      recorder.subscribe(handleRecorderChange);
    }
    return { recorder, recorderStatus: recorder?.getState().status ?? "idle", manualElapsedMs: advanceCountdown() };
  }

  /** Stops all timers and stores the samples. Resolves to whether every sample is stored. */
  async function suspend() {
    isSuspended = true;
    countdownTimer.stop();
    manualClock?.suspend();
    await recorder?.getState().enterBackground();
    return !recorder?.getState().isFlushFailing;
  }

  function resume() {
    if (!isSuspended) {
      return;
    }
    isSuspended = false;
    const unverifiedMs = manualClock?.resume();
    recorder?.getState().enterForeground();
    store.setState({ manualElapsedMs: advanceCountdown() });
    if (unverifiedMs > 0) {
      onUnverifiedTime();
    }
  }

  /** Starts following the sensor store. The returned function ends that and leaves an open run interrupted. */
  function activate() {
    const copyDevice = ({ device }) => device !== store.getState().device && store.setState({ device });
    const unsubscribe = sensorStore.subscribe(copyDevice);
    copyDevice(sensorStore.getState());
    resume();
    if (manualClock) {
      onUnverifiedTime();
    }
    return () => {
      unsubscribe();
      suspend();
    };
  }

  return { loadStep, activate, suspend, resume, isSuspended: () => isSuspended };
}
