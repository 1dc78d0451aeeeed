import { listAttempts } from "../../../src/database/attempts";
import { createRunnerStore, getInitialRunnerState } from "../../../src/state/runner/createRunnerStore";
import { PROCEDURE_CASES } from "./procedureCases";

const MAX_SAMPLE_LOSS_MS = 3000;

/** A sample is confirmed once its run is saved, or once it has been on screen for 3 s without a storage warning. */
function observeRecorder({ recorder, step }, attempt) {
  function confirmSamples(sampleCount) {
    const { isFlushFailing, status } = recorder.getState();
    if (!isFlushFailing && status !== "saveFailed") {
      attempt.sampleCounts[step.id] = Math.max(attempt.sampleCounts[step.id] ?? 0, sampleCount);
    }
  }

  recorder?.subscribe(({ status, sampleCount }, previousState) => {
    if (status === "finished") {
      confirmSamples(sampleCount);
    } else if (sampleCount > previousState.sampleCount) {
      setTimeout(() => confirmSamples(sampleCount), MAX_SAMPLE_LOSS_MS);
    }
  });
}

function observeStore(store, point, attempt) {
  observeRecorder(store.getState(), attempt);
  store.subscribe((state, previousState) => {
    if (state.recorder !== previousState.recorder) {
      observeRecorder(state, attempt);
    }
    if (state.isFinished && !previousState.isFinished) {
      point.status = "done";
      attempt.isCompleted = true;
    }
  });
}

/** Opens the runner on a pending point. `isFailing` selects the value of a new attempt; an open one keeps its value. */
export async function openRunner(phone, point, isFailing) {
  await phone.closeRunner();
  const initialState = await phone.read(getInitialRunnerState, point.id);
  const attemptNumber = initialState.attempt?.attemptNumber ?? (await phone.read(listAttempts, point.id)).length + 1;
  const procedureCase = PROCEDURE_CASES[initialState.jobPoint.templateId];
  const attempt = (point.attempts[attemptNumber] ??= { isFailing, stepAnswers: {}, sampleCounts: {} });
  attempt.value = attempt.isFailing ? procedureCase.failingValue : procedureCase.passingValue;

  const { services, database, stores } = phone;
  const store = createRunnerStore({ services, database, sensorStore: stores.sensorStore, initialState, onError() {} });
  observeStore(store, point, attempt);
  phone.runner = { store, point, attempt, procedureCase, deactivateStore: store.getState().actions.activate() };
  await jest.advanceTimersByTimeAsync(0);
}
