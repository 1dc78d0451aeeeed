import { createProcedure } from "../../test/support/procedureAttempts";
import { exceedsSampleLimit, getMakeSafeStepIndex, getStabilisationStepIndex, getTotalDurationSec } from "./stepFlow";

describe("getMakeSafeStepIndex", () => {
  test("passes over the load stage after a failed tightness stage", () => {
    const procedure = createProcedure("water-air-pressure");

    expect(procedure.steps[getMakeSafeStepIndex(procedure, 4)].id).toBe("release");
  });

  test("returns the step count without a make-safe step", () => {
    expect(getMakeSafeStepIndex(createProcedure("hot-tap"), 1)).toBe(2);
  });
});

test.each([
  ["gas-tightness", 4, 3],
  ["gas-load", 3, null],
])("in %s, the stabilisation before step %d has index %p", (templateId, stepIndex, expectedIndex) => {
  expect(getStabilisationStepIndex(createProcedure(templateId), stepIndex)).toBe(expectedIndex);
});

test.each([
  ["general-flow", { method: "timed", durationSec: 35_999 }, false],
  ["general-flow", { method: "timed", durationSec: 36_000 }, true],
  ["general-flow", { method: "timed", durationSec: 9000, intervalSec: 0.25 }, true],
  ["water-air-pressure", { pipeVolume: 2000 }, false],
  ["heating-pressure", { testMinutes: 1440 }, false],
  ["underfloor-leak", { testMinutes: 1440 }, false],
])("exceedsSampleLimit of %s with %j is %p", (templateId, parameters, expectedResult) => {
  expect(exceedsSampleLimit(createProcedure(templateId, { parameters }))).toBe(expectedResult);
});

test.each([
  ["under200", 3000],
  [null, null],
])("the total duration of a tightness test with pipeVolume %p is %p", (pipeVolume, expectedDurationSec) => {
  expect(getTotalDurationSec(createProcedure("gas-tightness", { parameters: { pipeVolume } }))).toBe(
    expectedDurationSec,
  );
});
