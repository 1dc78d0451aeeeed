import { createReportNumber } from "./reportNumber";

test.each([
  ["2027-01-12T09:41:00Z", "Europe/Berlin", "20270112-4F7A1C"],
  ["2026-12-31T23:30:00Z", "Europe/Berlin", "20270101-4F7A1C"],
  ["2026-12-31T23:30:00Z", "Europe/London", "20261231-4F7A1C"],
])("a job finished at %s in %s has the number %s", (finishedAt, timeZone, expectedNumber) => {
  expect(createReportNumber({ jobId: "4f7a1c2e-0000", finishedAt, timeZone })).toBe(expectedNumber);
});
