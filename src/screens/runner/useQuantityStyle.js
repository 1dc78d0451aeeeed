import { QUANTITY_STYLES } from "../../theme/tokens";
import { useRunnerStore } from "./RunnerContext";

/** Returns the `{ icon, color }` of the point's quantity. */
export function useQuantityStyle() {
  return useRunnerStore((state) => QUANTITY_STYLES[state.jobPoint.quantity]);
}
