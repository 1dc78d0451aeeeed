import { useShallow } from "zustand/react/shallow";
import { resolveSensorInput } from "../../../state/runner/sensorInput";
import { useRunnerStore } from "../RunnerContext";

function selectBindingState({ procedure, attempt, recordings, device, deviceChannelIds }) {
  return { procedure, attempt, recordings, device, deviceChannelIds };
}

export function useSensorInput(step) {
  return resolveSensorInput(useRunnerStore(useShallow(selectBindingState)), step);
}
