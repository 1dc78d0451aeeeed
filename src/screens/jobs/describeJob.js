import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { getTotalCount } from "../../domain/outcomes";

const DAYS_PER_WEEK = 7;

/** Formats `instant` as briefly as is unambiguous: "08:15", "Yesterday", "Friday", "5 Jan" or "5 Jan 2026". */
export function formatRecentDate(instant, { t, formatDate }, currentDate) {
  const ageInDays = differenceInCalendarDays(currentDate, instant);
  if (ageInDays === 0) {
    return formatDate(instant, "time");
  }
  if (ageInDays === 1) {
    return t("common:yesterday");
  }
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) {
    return formatDate(instant, "weekday");
  }
  return formatDate(instant, isSameYear(instant, currentDate) ? "dayMonth" : "medium");
}

export function describePointCount(outcomeCounts, { t }) {
  return t("common:pointCount", { count: getTotalCount(outcomeCounts) });
}

/** Returns the interpolation values of a progress text. Skipped points count as done. */
export function getProgressValues(outcomeCounts) {
  const count = getTotalCount(outcomeCounts);
  return { doneCount: count - outcomeCounts.pending, count };
}
