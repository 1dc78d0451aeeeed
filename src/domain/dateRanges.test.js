import { format } from "date-fns/format";
import { DATE_RANGE_PRESETS } from "./dateRanges";

const TODAY = new Date(2027, 2, 31, 9, 41);

function formatLocalTime(instant) {
  return instant && format(instant, "yyyy-MM-dd HH:mm:ss.SSS");
}

test.each([
  ["last30Days", "2027-03-02 00:00:00.000", null],
  ["last90Days", "2027-01-01 00:00:00.000", null],
  ["thisMonth", "2027-03-01 00:00:00.000", "2027-03-31 23:59:59.999"],
  ["lastMonth", "2027-02-01 00:00:00.000", "2027-02-28 23:59:59.999"],
  ["thisYear", "2027-01-01 00:00:00.000", "2027-12-31 23:59:59.999"],
  ["lastYear", "2026-01-01 00:00:00.000", "2026-12-31 23:59:59.999"],
])("%s runs from %s to %s on 31 March 2027", (presetId, expectedStart, expectedEnd) => {
  const { startsAt, endsAt } = DATE_RANGE_PRESETS[presetId](TODAY);

  expect([startsAt, endsAt].map(formatLocalTime)).toStrictEqual([expectedStart, expectedEnd]);
});
