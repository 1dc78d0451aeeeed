import { isSensorRunOpen } from "../../../../src/state/runner/runnerSelectors";
import { defineCommand, listJobPoints, pickItem } from "../model";
import { openRunner } from "../openRunner";
import { performRunnerAction } from "../performRunnerAction";
import { DEVICE_COMMANDS } from "./deviceCommands";

const MAX_ACTION_COUNT = 60;
// valueAtOffset accepts a reading from the last 3 s, so a later stop can still pass.
const MIN_OMITTED_SEC = 5;

const VARIANTS = [
  { prefersSensor: true, isFailing: false },
  { prefersSensor: true, isFailing: true },
  { prefersSensor: true, isFailing: false },
  { prefersSensor: false, isFailing: true },
  { prefersSensor: false, isFailing: false },
];

/** Follows the runner, on its open point or else on `point`, until that is complete or `shouldPause` returns true. */
export async function followRunner(phone, point, variantIndex, shouldPause = () => false) {
  const { prefersSensor, isFailing } = pickItem(VARIANTS, variantIndex);
  if (!phone.getRunnerState()) {
    await openRunner(phone, point, isFailing);
  }
  const canContinue = () => phone.getRunnerState() && !phone.faults.isKilled();
  for (let actionCount = 0; canContinue() && !shouldPause(actionCount); actionCount++) {
    expect(actionCount).toBeLessThan(MAX_ACTION_COUNT);
    await performRunnerAction(phone, prefersSensor);
  }
}

async function stopRun({ runner: { store, attempt, procedureCase }, countEvent }) {
  const state = store.getState();
  const { actions, recorder } = state;
  const isStoppedEarly = !isSensorRunOpen(state) || recorder.getState().remainingSec >= MIN_OMITTED_SEC;
  actions.dismissPrompt();
  await (isSensorRunOpen(state) ? actions.requestSensorStop() : actions.requestManualStop());
  await actions.acceptPrompt();
  // A run whose final write failed is interrupted after a restart, and can then be resumed.
  if (recorder?.getState().status !== "saveFailed") {
    attempt.isStoppedEarly ||= isStoppedEarly && !procedureCase.canPassWhenPartial;
    countEvent("stoppedRun");
  }
}

function defineRunnerCommand(weight, run) {
  return defineCommand({ weight, run, keepsRunnerOpen: true, listTargets: (model) => listJobPoints(model, "pending") });
}

async function enterRun(model, phone, { target, targetIndex, variantIndex }) {
  await followRunner(phone, target, variantIndex, phone.hasOpenRun);
  await jest.advanceTimersByTimeAsync(targetIndex * 200);
}

export const RUNNER_COMMANDS = {
  advanceRunner: defineRunnerCommand(3, (model, phone, { target, variantIndex }) =>
    followRunner(phone, target, variantIndex, (actionCount) => actionCount > variantIndex % 4),
  ),

  enterRun: defineRunnerCommand(6, enterRun),

  interruptRun: defineRunnerCommand(10, async (model, phone, input) => {
    const { killApp, disconnectSensor, enterBackground } = DEVICE_COMMANDS;
    await enterRun(model, phone, input);
    await pickItem([killApp, disconnectSensor, enterBackground], input.targetIndex).run(model, phone, input);
  }),

  stopRun: defineRunnerCommand(2, async (model, phone, input) => {
    await enterRun(model, phone, input);
    if (phone.hasOpenRun()) {
      await stopRun(phone);
    }
  }),

  measurePoint: defineRunnerCommand(5, (model, phone, { target, variantIndex }) =>
    followRunner(phone, target, variantIndex),
  ),
};
