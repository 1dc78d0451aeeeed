import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const resolveConflicts = extendTailwindMerge({ extend: { theme: { borderRadius: ["control", "card", "panel"] } } });

/** Joins conditional class names; of two conflicting classes the later one applies. */
export function mergeClasses(...classValues) {
  return resolveConflicts(clsx(classValues));
}
