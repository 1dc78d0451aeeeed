import { findStartPressureViolation } from "../../procedures/stepLimits";
import { hasOwnLimits } from "../../procedures/templates";

/** Calls `startRun`, or prompts first if a pressure hold that starts at `value` cannot pass. */
export async function startAtPressure({ getState, setState }, value, startRun) {
  const { procedure, step } = getState();
  const violation = findStartPressureViolation(procedure, step.id, value);
  if (violation) {
    setState({ prompt: { kind: "startPressure", violation, proceed: startRun } });
  } else {
    await startRun();
  }
}

/** Calls `stopRun`, or prompts first if the procedure has limits, which a run that ends early cannot pass. */
export async function stopEarly({ getState, setState }, stopRun) {
  if (hasOwnLimits(getState().procedure.template)) {
    setState({ prompt: { kind: "earlyStop", proceed: stopRun } });
  } else {
    await stopRun();
  }
}

/** A test starts automatically only after a stabilisation that lasted its full duration. */
export function shouldStartAutomatically({ getState, stepRun }) {
  const { procedure, step, stepIndex, recordings, isFinished } = getState();
  if (isFinished || !step.autoStart || stepRun.isSuspended()) {
    return false;
  }
  const { id, durationSec } = procedure.steps[stepIndex - 1];
  return recordings.some(({ stepId, samples }) => stepId === id && samples.at(-1)?.offsetMs >= durationSec * 1000);
}
