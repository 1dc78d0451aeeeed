import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { SIGNATURE_ROLES } from "../../domain/signatureStrokes";
import { useLocalizer } from "../../locales/useLocalizer";
import { createSignatureSchema, getSignatureFormValues } from "./signatureForm";

const STROKE_FIELD_NAMES = SIGNATURE_ROLES.map((role) => `${role}.strokes`);

/** The form of both signatures. Strokes confirm the job as it was, so they are cleared when its content changes. */
export function useSignatureForm(job, signatures) {
  const localizer = useLocalizer();
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(createSignatureSchema(localizer)),
    defaultValues: getSignatureFormValues(job, signatures),
  });
  const strokes = useWatch({ control, name: STROKE_FIELD_NAMES }).flat();
  const storedStrokes = signatures.flatMap((signature) => signature.strokes);
  const [noticeId, setNoticeId] = useState(null);
  const displayedVersion = useRef(job.updatedAt);

  const clearOutdatedStrokes = useEffectEvent(() => {
    STROKE_FIELD_NAMES.forEach((fieldName) => setValue(fieldName, []));
    clearErrors();
    if (strokes.length > 0) {
      setNoticeId("changed");
    }
  });

  useEffect(() => {
    if (displayedVersion.current !== job.updatedAt) {
      displayedVersion.current = job.updatedAt;
      clearOutdatedStrokes();
    }
  }, [job.updatedAt]);

  return {
    control,
    /** Why there is no signature: "changed" or "unsigned". It is null again with the first stroke. */
    noticeId: strokes.length === 0 ? noticeId : null,
    /** A canvas cannot take the focus, so its error may be outside the visible area. */
    hasCanvasError: SIGNATURE_ROLES.some((role) => formState.errors[role]?.strokes),
    hasUnsavedStrokes: strokes.some((stroke) => !storedStrokes.includes(stroke)),
    submitSignatures: (onValid) =>
      handleSubmit((drafts) => (drafts.length > 0 ? onValid(drafts) : setNoticeId("unsigned")))(),
  };
}
