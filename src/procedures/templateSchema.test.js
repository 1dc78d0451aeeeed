import { getTemplate } from "./templates";
import { templateSchema } from "./templateSchema";

const template = getTemplate("hot-sentinel");

function getErrorMessages(overrides) {
  return templateSchema.safeParse({ ...template, ...overrides }).error.issues.map((issue) => issue.message);
}

test.each([
  [{ min: "typo" }, "Unknown value name: typo"],
  [{ stepId: "preparation" }, "Step preparation does not record channel temperature"],
  [{ offsetSec: undefined }, "valueAtOffset of step run has no offsetSec"],
  [{ limitText: undefined }, "The criterion with limit minTemperature has no limitText"],
  [{ minimum: 55 }, 'Unrecognized key: "minimum"'],
])("refuses a criterion with %o", (overrides, expectedMessage) => {
  expect(getErrorMessages({ criteria: [{ ...template.criteria[0], ...overrides }] })).toEqual([expectedMessage]);
});

test.each([
  [{ channelIds: ["temperature", "typo"] }, "Unknown channelId: typo"],
  [{ when: { premises: "typo" } }, "Parameter premises has no option typo"],
  [{ sampleIntervalMs: 249 }, "Too small: expected number to be >=250"],
  [{ title: { en: "Measure" } }, "Invalid input: expected string, received undefined"],
])("refuses a step with %j", (overrides, expectedMessage) => {
  expect(getErrorMessages({ steps: [{ ...template.steps[1], ...overrides }] })).toEqual([expectedMessage]);
});

test("refuses a mainStepId that records no value", () => {
  expect(getErrorMessages({ mainStepId: "preparation" })).toEqual(["mainStepId is not a value step: preparation"]);
});
