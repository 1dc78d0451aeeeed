import { deleteStepRecordings } from "../../database/recordings";
import { getMakeSafeStepIndex, getStabilisationStepIndex } from "../../procedures/stepFlow";
import { canEndAsFailed, canGoBack, canRepeatZeroing } from "./runnerSelectors";
import { findZeroStepIndex } from "./sensorInput";

/** The actions that answer a step without a value, or move to another step. */
export function createStepActions({ getState, setState, saveProgress }) {
  return {
    saveParameters: (parameters) => saveProgress({ parameters }),

    /** Completes an instruction or a checkbox. Only an inspection accepts `false`. */
    async answerStep(answer) {
      const { attempt, step, stepIndex } = getState();
      if (step.channels.length > 0 || (!answer && step.expectedAnswer === undefined)) {
        throw new Error(`stepId ${step.id} of kind ${step.kind} does not accept the answer ${answer}`);
      }
      const stepAnswers = { ...attempt?.stepAnswers, [step.id]: answer };
      // Confirming a zeroing step without a sensor withdraws an offset that was taken before going back.
      const zeroOffsets = { ...attempt?.zeroOffsets };
      delete zeroOffsets[step.zeroChannel?.id];
      await saveProgress({ stepAnswers, zeroOffsets, stepIndex: stepIndex + 1 });
    },

    async goBack() {
      const state = getState();
      if (!canGoBack(state)) {
        return;
      }
      if (state.stepIndex === 0) {
        setState({ isEditingParameters: true });
      } else {
        await saveProgress({ stepIndex: state.stepIndex - 1 });
      }
    },

    async endAsFailed() {
      const state = getState();
      if (canEndAsFailed(state)) {
        await saveProgress({
          isEndedAsFailed: true,
          stepIndex: getMakeSafeStepIndex(state.procedure, state.stepIndex),
        });
      }
    },

    async repeatZeroing(channel) {
      const state = getState();
      if (canRepeatZeroing(state, channel)) {
        await saveProgress({ stepIndex: findZeroStepIndex(state.procedure, channel) });
      }
    },

    /** Answers the start-pressure prompt by discarding the stabilisation and returning to its step. */
    async repeatStabilisation() {
      const { procedure, stepIndex, prompt } = getState();
      const stabilisationIndex = getStabilisationStepIndex(procedure, stepIndex);
      if (prompt?.kind === "startPressure" && stabilisationIndex !== null) {
        await saveProgress({ stepIndex: stabilisationIndex }, (connection, attemptId) =>
          deleteStepRecordings(connection, attemptId, procedure.steps[stabilisationIndex].id),
        );
      }
    },

    async acceptPrompt() {
      const { prompt } = getState();
      setState({ prompt: null });
      await prompt?.proceed();
    },
  };
}
