import { startTransition, useOptimistic } from "react";
import { yieldToEventLoop } from "../utils/cancellation";

/**
 * Returns `[displayedValue, requestValue]` for a control that shows a new value one frame before `onChange` renders its
 * content. Use it only for what is displayed: a value that is saved must change before the next tap can read it.
 */
export function useOptimisticValue(value, onChange) {
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  function requestValue(nextValue) {
    startTransition(async () => {
      setDisplayedValue(nextValue);
      // An update of a store or of the navigation state renders synchronously, even inside a transition.
      await yieldToEventLoop();
      startTransition(() => onChange(nextValue));
    });
  }

  return [displayedValue, requestValue];
}
