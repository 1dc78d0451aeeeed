import { useAction } from "./useAction";

/**
 * Returns the props `{ isBusy, onPress }` of a control that runs `action`. The state belongs to the control, so only
 * that re-renders, even if `action` is shared with other controls. `options` are those of `useAction`.
 */
export function useBusyProps(action, options) {
  const { run, isRunning } = useAction(action, options);
  return { isBusy: isRunning, onPress: run };
}
