import { endOfDay } from "date-fns/endOfDay";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfYear } from "date-fns/endOfYear";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";
import { subYears } from "date-fns/subYears";

/** Returns the first and last instant, as ISO timestamps, of the local days from `firstDay` to `lastDay`. */
export function createDateRange(firstDay, lastDay) {
  return { startsAt: startOfDay(firstDay).toISOString(), endsAt: endOfDay(lastDay).toISOString() };
}

/** Has no end, so a filter that stays set overnight does not hide the next day's jobs. */
function createRecentRange(today, dayCount) {
  return { startsAt: startOfDay(subDays(today, dayCount - 1)).toISOString(), endsAt: null };
}

const createMonthRange = (day) => createDateRange(startOfMonth(day), endOfMonth(day));
const createYearRange = (day) => createDateRange(startOfYear(day), endOfYear(day));

/** For each preset id, a function from today's date to its range. */
export const DATE_RANGE_PRESETS = {
  last30Days: (today) => createRecentRange(today, 30),
  last90Days: (today) => createRecentRange(today, 90),
  thisMonth: createMonthRange,
  lastMonth: (today) => createMonthRange(subMonths(today, 1)),
  thisYear: createYearRange,
  lastYear: (today) => createYearRange(subYears(today, 1)),
};
