import { createStore } from "zustand/vanilla";
import { getAttemptProgress, isLocationChange } from "../../database/attemptProgress";
import { finishAttempt, startAttempt } from "../../database/attempts";
import { setCurrentJobPoint } from "../../database/jobPoints";
import { getJob } from "../../database/jobs";
import { getSettings } from "../../database/settings";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { createStepRun } from "./createStepRun";
import { createInputActions } from "./inputActions";
import { createManualActions } from "./manualActions";
import { createSensorActions } from "./sensorActions";
import { createStepActions } from "./stepActions";

/**
 * The state is an AttemptProgress plus:
 *
 * @typedef {object} RunnerState
 * @property {boolean} isFinished The point is complete. The other fields then keep the last step.
 * @property {boolean} isLocationChange
 * @property {object} initialJob The job as it was when the point was opened.
 * @property {boolean} isEditingParameters
 * @property {boolean} hasParameterDraft The parameter form has unsaved input.
 * @property {object | null} device That of the sensor store.
 * @property {Object<string, string>} deviceChannelIds The user's choices among matching channels.
 * @property {"sensor" | "manual" | null} chosenInputMode
 * @property {"sensor" | "manual" | null} requestedInputMode A choice that is displayed but not applied yet.
 * @property {object | null} prompt `{ kind, proceed, …details }`: a warning that interrupted an action.
 * @property {boolean} isLowStorageAccepted
 * @property {object | null} recorder The recorder store of a timed step.
 * @property {string} recorderStatus
 * @property {number | null} manualElapsedMs Whole seconds of a manual timed run; null without one.
 * @property {string} manualText
 * @property {string | null} typeAheadText Input for the next value while the submitted one is written; otherwise null.
 * @property {string | null} manualError See getManualValueError.
 * @property {number | null} selectedReadingIndex
 */

const CLEARED_INPUT_STATE = {
  isEditingParameters: false,
  hasParameterDraft: false,
  prompt: null,
  manualText: "",
  manualError: null,
  selectedReadingIndex: null,
};

/** Reads the `initialState` of createRunnerStore. */
export async function getInitialRunnerState(connection, jobPointId) {
  const progress = await getAttemptProgress(connection, jobPointId);
  const { deviceChannelIds } = await getSettings(connection);
  return {
    ...progress,
    deviceChannelIds,
    initialJob: await getJob(connection, progress.jobPoint.jobId),
    isFinished: progress.jobPoint.status !== "pending",
    isLocationChange: await isLocationChange(connection, progress.jobPoint),
  };
}

/**
 * Creates the store that leads through one job point. An action that rejects has changed nothing and can be repeated.
 * `onError` receives the failure of a transition that no user action started.
 */
export function createRunnerStore({ services, database, sensorStore, initialState, onError }) {
  const { id: jobPointId, jobId } = initialState.jobPoint;
  const store = createStore(() => ({
    ...initialState,
    ...CLEARED_INPUT_STATE,
    chosenInputMode: null,
    requestedInputMode: null,
    typeAheadText: null,
    isLowStorageAccepted: false,
  }));
  const { getState, setState } = store;
  const enqueue = createTaskQueue();
  const stepRun = createStepRun({
    database,
    sensorStore,
    store,
    onRecorded: () => getState().actions.completeSensorRun().catch(onError),
    onUnverifiedTime: () => getState().actions.confirmElapsedTime(),
  });

  /** Applies `changes` to the attempt and runs `operation(connection, attemptId)`, in one transaction. */
  async function saveProgress(changes, operation) {
    const previousState = getState();
    const progress = await database.write(async (connection) => {
      const { id: attemptId } = await startAttempt(connection, jobPointId);
      await setCurrentJobPoint(connection, jobId, jobPointId);
      await connection.updateRow("attempts", attemptId, changes);
      await operation?.(connection, attemptId);
      if (changes.stepIndex === previousState.procedure.steps.length) {
        await finishAttempt(connection, attemptId);
        return { isFinished: true, prompt: null };
      }
      return { ...(await getAttemptProgress(connection, jobPointId)), ...CLEARED_INPUT_STATE };
    });
    setState(progress.isFinished ? progress : { ...progress, ...stepRun.loadStep(progress) });
  }

  /** Drops a call if the progress changes before its turn, so a double tap cannot also answer the next step. */
  function serializeAction(action) {
    return (...parameters) => {
      const { attempt } = getState();
      return enqueue(() => getState().attempt === attempt && !getState().isFinished && action(...parameters));
    };
  }

  const runner = { services, database, sensorStore, getState, setState, saveProgress, stepRun };
  const flowActions = { ...createStepActions(runner), ...createSensorActions(runner), ...createManualActions(runner) };
  const serializedEntries = Object.entries(flowActions).map(([name, action]) => [name, serializeAction(action)]);
  const { activate, suspend, resume } = stepRun;
  setState({
    ...stepRun.loadStep(initialState),
    device: sensorStore.getState().device,
    actions: { ...Object.fromEntries(serializedEntries), ...createInputActions(runner), activate, suspend, resume },
  });
  return store;
}
