import { readdirSync } from "node:fs";
import path from "node:path";
import { QUANTITY_IDS, getQuantity } from "../domain/quantities";
import { resolveProcedure } from "./resolveProcedure";
import { getTotalDurationSec } from "./stepFlow";
import { TEMPLATES, getGeneralTemplate, getMainChannel, getTemplate } from "./templates";
import { templateSchema } from "./templateSchema";

const PRESSURE_TEMPLATES = TEMPLATES.filter(({ quantity }) => quantity.endsWith("pressure"));
const PRESSURE_HOLDS = TEMPLATES.flatMap(({ id, steps, criteria }) =>
  criteria.filter(({ statistic }) => statistic === "drop").map(({ stepId }) => ({ id, steps, stepId })),
);

test("every template file is listed under its own id", () => {
  const fileNames = readdirSync(path.join(__dirname, "templates"));

  expect(TEMPLATES.map(({ id }) => `${id}.json`).sort()).toEqual(fileNames.sort());
});

test.each(TEMPLATES)("$id matches the schema", (template) => {
  expect(templateSchema.safeParse(template).error).toBeUndefined();
});

test("the templates use all five step kinds", () => {
  const kinds = TEMPLATES.flatMap(({ steps }) => steps.map(({ kind }) => kind));

  expect(new Set(kinds)).toEqual(new Set(["instruction", "live_value", "manual_value", "checkbox", "timed_log"]));
});

test.each(QUANTITY_IDS)("the general template of %s has the quantity's default channel", (quantityId) => {
  expect(getMainChannel(getGeneralTemplate(quantityId))).toMatchObject(getQuantity(quantityId));
});

test.each(["hot-tap", "cold-tap"])("%s needs only one confirmation before its run", (templateId) => {
  expect(getTemplate(templateId)).toMatchObject({
    parameters: [],
    steps: [{ kind: "checkbox" }, { kind: "timed_log" }],
  });
});

test.each(PRESSURE_TEMPLATES)("$id starts by zeroing its main channel", (template) => {
  expect(template.steps[0].zeroChannelId).toBe(getMainChannel(template).id);
});

test.each(PRESSURE_HOLDS)("two inspections follow $stepId of $id", ({ steps, stepId }) => {
  const stepIndex = steps.findIndex(({ id }) => id === stepId);

  expect(steps.slice(stepIndex + 1, stepIndex + 3)).toMatchObject([{ expectedAnswer: true }, { expectedAnswer: true }]);
});

test.each(PRESSURE_HOLDS)("$id ends with a make-safe step after $stepId", ({ steps }) => {
  expect(steps.at(-1).isMakeSafe).toBe(true);
});

test.each(TEMPLATES)("$id states a duration before its parameters are entered", (template) => {
  expect(getTotalDurationSec(resolveProcedure({ template })) ?? template.durationText).toBeDefined();
});

test("no template claims compliance", () => {
  expect(JSON.stringify(TEMPLATES)).not.toMatch(/complian|certificate|konform|normgerecht|Bescheinigung/i);
});
