import { createOptionalDecimalSchema } from "../../utils/formSchemas";

/** Outputs a number from `min` to `max`, or null for blank text. */
export function createBoundedDecimalSchema({ min, max, unit }, localizer) {
  const message = localizer.t("common:validation.outOfRange", {
    min: localizer.formatNumber(min),
    max: localizer.formatMeasurement(max, { unit }),
  });
  return createOptionalDecimalSchema(localizer).refine(
    (value) => value === null || (value >= min && value <= max),
    message,
  );
}

/**
 * Applies, inside a transform, a `schema` that was built from the input. Its issues are added to `context`, and the
 * result is then undefined.
 */
export function parseNested(schema, input, context) {
  const { data, error } = schema.safeParse(input);
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: "custom", path, message }));
  return data;
}
