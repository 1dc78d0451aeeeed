import { countOutcomes, getOutcome, getOverallOutcome } from "./outcomes";

const PASSED_POINT = { status: "done", result: "pass", isIncomplete: false };
const SKIPPED_POINT = { status: "skipped", result: "none", isIncomplete: false };

test.each([
  ["pending", "none", false, "pending"],
  ["done", "pass", false, "pass"],
  ["done", "fail", true, "fail"],
  ["done", "none", true, "incomplete"],
  ["done", "none", false, "recorded"],
  ["skipped", "none", false, "skipped"],
  ["skipped", "pass", false, "skipped"],
  ["skipped", "fail", false, "fail"],
])("maps status %s, result %s, isIncomplete %s to %s", (status, result, isIncomplete, expected) => {
  expect(getOutcome({ status, result, isIncomplete })).toBe(expected);
});

test("does not count a skipped point as passed", () => {
  expect(countOutcomes([PASSED_POINT, SKIPPED_POINT])).toMatchObject({ pass: 1, skipped: 1 });
});

test("does not summarise a group with a skipped point as pass", () => {
  expect(getOverallOutcome(countOutcomes([PASSED_POINT, SKIPPED_POINT]))).toBe("skipped");
});
