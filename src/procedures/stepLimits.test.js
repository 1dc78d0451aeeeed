import { createProcedure } from "../../test/support/procedureAttempts";
import { findStartPressureViolation, getLimitBand, getMaxSensorIntervalMs } from "./stepLimits";

describe("getLimitBand", () => {
  test.each([
    ["hot-tap", "run", "temperature", { min: 55, max: null }],
    ["gas-tightness", "test", "pressure", { min: 150, max: null }],
    ["gas-tightness", "stabilisation", "pressure", { min: 150, max: null }],
    ["air-flow", "run", "flow", { min: 34, max: 46 }],
  ])("of %s step %s channel %s is %j", (templateId, stepId, channelId, expectedBand) => {
    expect(getLimitBand(createProcedure(templateId), stepId, channelId)).toMatchObject(expectedBand);
  });

  test("is the point's target for a general template", () => {
    const procedure = createProcedure("general-temperature", { targetMax: 0 });

    expect(getLimitBand(procedure, "measurement", "value")).toMatchObject({ min: null, max: 0 });
  });

  test("is null for an input of a formula", () => {
    expect(getLimitBand(createProcedure("flue-gas-loss"), "measurement", "oxygen")).toBeNull();
  });
});

describe("findStartPressureViolation", () => {
  const procedure = createProcedure("underfloor-leak");

  test.each([3.995, 6])("accepts %d bar", (value) => {
    expect(findStartPressureViolation(procedure, "test", value)).toBeNull();
  });

  test.each([0, 3.99, 6.01])("reports %d bar", (value) => {
    expect(findStartPressureViolation(procedure, "test", value)).toMatchObject({ value, limit: { min: 4, max: 6 } });
  });

  test("accepts any value in a step that is not a pressure hold", () => {
    expect(findStartPressureViolation(createProcedure("hot-tap"), "run", 20)).toBeNull();
  });
});

test.each([
  ["hot-tap", "run", 3000],
  ["gas-load", "test", 5000],
  ["room-humidity", "run", null],
])("the longest sensor interval of %s step %s is %p", (templateId, stepId, expectedIntervalMs) => {
  expect(getMaxSensorIntervalMs(createProcedure(templateId), stepId)).toBe(expectedIntervalMs);
});
