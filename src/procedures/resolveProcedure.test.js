import { createProcedure } from "../../test/support/procedureAttempts";
import { getStep } from "./resolveProcedure";

test("a general template is a single reading by default", () => {
  expect(createProcedure("general-temperature").steps).toMatchObject([{ id: "measurement", kind: "live_value" }]);
});

test("a timed log samples every 1000 ms by default", () => {
  const { steps } = createProcedure("general-temperature", { parameters: { method: "timed" } });

  expect(steps).toMatchObject([{ kind: "timed_log", durationSec: 30, sampleIntervalMs: 1000 }]);
});

test("a timed log uses the chosen interval", () => {
  const { steps } = createProcedure("general-temperature", { parameters: { method: "timed", intervalSec: 0.25 } });

  expect(steps[0].sampleIntervalMs).toBe(250);
});

test.each([
  ["gas-tightness", "under100", [10, 10]],
  ["gas-tightness", "under200", [30, 20]],
  ["gas-tightness", "from200", [60, 30]],
  ["water-air-pressure", 99.9, [10, 120]],
  ["water-air-pressure", 100, [30, 140]],
  ["water-air-pressure", 199, [30, 140]],
  ["water-air-pressure", 200, [60, 160]],
  ["water-air-pressure", 300, [60, 180]],
])("%s with pipeVolume %p has stages of %j minutes", (templateId, pipeVolume, expectedMinutes) => {
  const procedure = createProcedure(templateId, { parameters: { pipeVolume } });

  expect(["stabilisation", "test"].map((stepId) => getStep(procedure, stepId).durationSec / 60)).toEqual(
    expectedMinutes,
  );
});

test.each([
  ["over10", true],
  ["upTo10", false],
])("with temperatureDifference %s, autoStart of the test is %p", (temperatureDifference, expectedAutoStart) => {
  const procedure = createProcedure("water-pressure", { parameters: { temperatureDifference } });

  expect(getStep(procedure, "test").autoStart).toBe(expectedAutoStart);
});
