import { use, useEffect } from "react";
import { playHaptic } from "../../utils/haptics";
import { RunnerStoreContext } from "./RunnerContext";

/** Plays a haptic whenever `isConditionMet(runnerState)` becomes true, even if too briefly to be rendered. */
export function useConditionHaptic(isConditionMet, hapticKind) {
  const store = use(RunnerStoreContext);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (isConditionMet(state) && !isConditionMet(previousState)) {
          playHaptic(hapticKind);
        }
      }),
    [store, isConditionMet, hapticKind],
  );
}
