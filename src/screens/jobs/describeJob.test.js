import { createLocalizer } from "../../locales/localizer";
import { formatRecentDate, getProgressValues } from "./describeJob";

test.each([
  ["2027-01-12T00:05", "00:05"],
  ["2027-01-11T23:55", "Yesterday"],
  ["2027-01-06T08:00", "Wednesday"],
  ["2027-01-05T08:00", "5 Jan"],
  ["2027-01-14T08:00", "14 Jan"],
  ["2026-12-24T08:00", "24 Dec 2026"],
])("formats the local time %s as %s on Tuesday, 12 January 2027", (localTime, expectedText) => {
  const currentDate = new Date("2027-01-12T09:41");

  expect(formatRecentDate(localTime, createLocalizer({ locale: "en-GB" }), currentDate)).toBe(expectedText);
});

test("skipped points count toward the progress", () => {
  const outcomeCounts = { pass: 1, recorded: 0, fail: 0, incomplete: 0, skipped: 2, pending: 1 };

  expect(getProgressValues(outcomeCounts)).toEqual({ doneCount: 3, count: 4 });
});
