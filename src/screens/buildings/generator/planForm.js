import { z } from "zod";
import { createOptionalTextSchema } from "../../../utils/formSchemas";

export const MAX_LEVEL_COUNT = 999;

/** Returns the number in a count field, or null if it is not a whole number. A blank field omits the level, like 0. */
export function parseCount(text) {
  return /^\d*$/.test(text.trim()) ? Number(text) : null;
}

/** Parses the generator's form values to a StructurePlan. */
export function createPlanSchema(localizer) {
  const countSchema = z
    .string()
    .transform(parseCount)
    .refine(
      (count) => count !== null && count <= MAX_LEVEL_COUNT,
      localizer.t("buildings:generator.invalidCount", { maxCount: MAX_LEVEL_COUNT }),
    );

  return z.object({
    floorCount: countSchema,
    firstFloorNumber: z.number(),
    unitCount: countSchema,
    unitName: createOptionalTextSchema(localizer),
    unitNumbering: z.enum(["consecutive", "byFloor"]),
    roomNames: z.array(z.string()),
    points: z.array(z.looseObject({})),
  });
}

/** `kinds` are the levels that the parent can contain. */
export function getPlanFormValues(kinds, { t }) {
  return {
    floorCount: kinds.includes("floor") ? "1" : "0",
    firstFloorNumber: 0,
    unitCount: kinds.includes("unit") ? "1" : "0",
    unitName: t("buildings:generator.defaultUnitName"),
    unitNumbering: "consecutive",
    roomNames: [],
    points: [],
  };
}
