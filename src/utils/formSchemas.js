import { z } from "zod";
import { getDecimalError, parseDecimal } from "../domain/decimals";

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

function createTrimmedTextSchema({ t }, maxLength) {
  return z.string().trim().max(maxLength, t("common:validation.tooLong", { maxLength }));
}

export function createRequiredTextSchema(localizer, maxLength = MAX_NAME_LENGTH) {
  return createTrimmedTextSchema(localizer, maxLength).min(1, localizer.t("common:validation.required"));
}

/** Outputs null for blank text. */
export function createOptionalTextSchema(localizer, maxLength = MAX_NAME_LENGTH) {
  return createTrimmedTextSchema(localizer, maxLength).transform((text) => text || null);
}

export function createOptionalEmailSchema(localizer) {
  return createOptionalTextSchema(localizer).refine(
    (email) => email === null || z.regexes.unicodeEmail.test(email),
    localizer.t("common:validation.email"),
  );
}

/** Outputs a number, or null for blank text. */
export function createOptionalDecimalSchema({ t, locale }) {
  return z.string().transform((text, context) => {
    const error = getDecimalError(text, locale);
    if (error && error !== "blank") {
      context.addIssue(t(`common:validation.${error}`, { text: text.trim() }));
    }
    return parseDecimal(text, locale);
  });
}
