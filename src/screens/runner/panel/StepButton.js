import { useEffect, useState } from "react";
import { Button } from "../../../components/Button";
import { useAction } from "../../../state/useAction";
import { useRunnerStore } from "../RunnerContext";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * A main action of a step, which runs the asynchronous `onPress`. It appears where the previous one was just tapped, so
 * it starts disabled: the second half of a double tap must not answer a step that the user has not read.
 */
export function StepButton({ disabled, onPress, ...buttonProps }) {
  const [isNew, setIsNew] = useState(true);
  const { run, isRunning } = useAction(onPress);
  const isChangingInputMode = useRunnerStore((state) => state.requestedInputMode !== null);
  // A prompt or a timer can also start these writes.
  const isWritingRun = useRunnerStore((state) => ["starting", "saving"].includes(state.recorderStatus));

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsNew(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Button
      haptic="capture"
      className="flex-1"
      disabled={disabled || isNew || isChangingInputMode}
      isBusy={isRunning || isWritingRun}
      onPress={run}
      {...buttonProps}
    />
  );
}
