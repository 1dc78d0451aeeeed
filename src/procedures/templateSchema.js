import { z } from "zod";
import { MEASURAND_IDS } from "../domain/measurands";
import { QUANTITY_IDS } from "../domain/quantities";
import { UNITS } from "../domain/units";
import { FORMULA_NAMES } from "./formulas";
import { findReferenceErrors } from "./templateReferences";

export const TRADES = ["water", "gas", "heating", "chimney", "ventilation"];

const MIN_SAMPLE_INTERVAL_MS = 250;

const id = z.string().min(1);
const localizedText = z.strictObject({ en: z.string().min(1), de: z.string().min(1) });
const decimalCount = z.int().min(0).max(3);

/** A string names a number parameter, a value set by an option, or a derived value. */
const numericField = z.union([z.number(), id]);

/** Maps the ids of choice parameters to the option that each must have. */
const condition = z.record(id, id);

const channel = z.strictObject({
  id,
  measurand: z.enum(MEASURAND_IDS),
  unit: z.enum(UNITS),
  decimalCount,
  maxResolution: z.number().positive().optional(),
  label: localizedText,
});

const option = z.strictObject({ id, label: localizedText, values: z.record(id, z.number()).optional() });

const baseParameter = z.strictObject({
  id,
  label: localizedText,
  text: localizedText.optional(),
  when: condition.optional(),
  isOptional: z.boolean().optional(),
});

const parameter = z.discriminatedUnion("kind", [
  baseParameter.extend({ kind: z.literal("choice"), options: z.array(option).min(2), default: id.optional() }),
  baseParameter.extend({
    kind: z.literal("number"),
    unit: z.string(),
    min: z.number(),
    max: z.number(),
    notBelowParameterId: id.optional(),
    default: z.number().optional(),
  }),
  baseParameter.extend({ kind: z.literal("text") }),
]);

const baseStep = z.strictObject({
  id,
  title: localizedText,
  text: localizedText.optional(),
  when: condition.optional(),
  isMakeSafe: z.boolean().optional(),
});

const step = z.discriminatedUnion("kind", [
  baseStep.extend({ kind: z.literal("instruction") }),
  baseStep.extend({
    kind: z.literal("checkbox"),
    zeroChannelId: id.optional(),
    expectedAnswer: z.boolean().optional(),
    advice: localizedText.optional(),
  }),
  baseStep.extend({ kind: z.enum(["live_value", "manual_value"]), channelIds: z.array(id).length(1) }),
  baseStep.extend({
    kind: z.literal("timed_log"),
    channelIds: z.array(id).min(1),
    durationSec: z.union([z.number().positive(), id]),
    sampleIntervalMs: z.union([z.int().min(MIN_SAMPLE_INTERVAL_MS), id]).optional(),
    isStabilisation: z.boolean().optional(),
    autoStart: z.boolean().optional(),
  }),
]);

const source = z.strictObject({
  stepId: id,
  channelId: id,
  statistic: z.enum(["mean", "min", "max", "initialValue", "drop", "valueAtOffset"]),
  offsetSec: z.number().positive().optional(),
});

const adviceRange = z.strictObject({
  min: z.number().optional(),
  max: z.number().optional(),
  exclusiveMax: z.number().optional(),
  advice: localizedText,
});

const baseCriterion = z.strictObject({
  label: localizedText.optional(),
  min: numericField.optional(),
  max: numericField.optional(),
  exclusiveMax: numericField.optional(),
  limitText: localizedText.optional(),
  advice: localizedText.optional(),
  adviceRanges: z.array(adviceRange).optional(),
});

const criterion = z.union([
  baseCriterion.extend(source.shape),
  baseCriterion.extend({
    formula: z.enum(FORMULA_NAMES),
    inputs: z.record(id, z.union([numericField, source])),
    label: localizedText,
    unit: z.string(),
    decimalCount,
    invalidText: localizedText.optional(),
  }),
]);

const derivedValue = z.strictObject({ id, formula: z.enum(FORMULA_NAMES), inputs: z.record(id, numericField) });

export const templateSchema = z
  .strictObject({
    id,
    version: z.string().regex(/^[1-9]\d*$/),
    title: localizedText,
    text: localizedText,
    standardRef: z.string().min(1).nullable(),
    notice: localizedText.optional(),
    durationText: localizedText.optional(),
    trade: z.enum(["general", ...TRADES]),
    quantity: z.enum(QUANTITY_IDS),
    mainStepId: id,
    channels: z.array(channel).min(1),
    parameters: z.array(parameter),
    derivedValues: z.array(derivedValue).optional(),
    steps: z.array(step).min(1),
    criteria: z.array(criterion),
  })
  .superRefine((template, context) => {
    for (const message of findReferenceErrors(template)) {
      context.addIssue({ code: "custom", message });
    }
  });
