import { z } from "zod";
import { isSignatureTooSmall, SIGNATURE_ROLES } from "../../domain/signatureStrokes";
import { createOptionalTextSchema } from "../../utils/formSchemas";

function createSignerSchema(localizer) {
  const { t } = localizer;
  return z
    .object({ signerName: createOptionalTextSchema(localizer), strokes: z.array(z.string()) })
    .refine(({ strokes }) => strokes.length === 0 || !isSignatureTooSmall(strokes), {
      path: ["strokes"],
      message: t("signing:errors.tooSmall"),
    })
    .refine(({ strokes, signerName }) => strokes.length === 0 || signerName, {
      path: ["signerName"],
      message: t("signing:errors.missingName"),
    });
}

/** Outputs `{ role, signerName, strokes }` for each role that has strokes: a name alone is no signature. */
export function createSignatureSchema(localizer) {
  const signerSchema = createSignerSchema(localizer);
  return z
    .object({ technician: signerSchema, customer: signerSchema })
    .transform((signers) => SIGNATURE_ROLES.map((role) => ({ role, ...signers[role] })))
    .transform((drafts) => drafts.filter(({ strokes }) => strokes.length > 0));
}

export function getSignatureFormValues(job, signatures) {
  return {
    technician: { signerName: job.technicianName ?? "", strokes: [] },
    customer: { signerName: "", strokes: [] },
    ...Object.fromEntries(signatures.map(({ role, signerName, strokes }) => [role, { signerName, strokes }])),
  };
}
