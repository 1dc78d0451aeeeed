import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { FormDialog } from "../../../components/dialogs/FormDialog";
import { useLocalizer } from "../../../locales/useLocalizer";
import { PointFields } from "../PointFields";
import { createPointSchema, getPointFormValues, getPointValues } from "../pointForm";

/** Closes with the values of a point, without storing it. */
export function PointDialog({ point = {}, onClose }) {
  const localizer = useLocalizer();
  const form = useForm({
    defaultValues: getPointFormValues(point, localizer),
    resolver: zodResolver(createPointSchema(localizer)),
  });
  const { isDirty } = form.formState;

  return (
    <FormDialog
      title={localizer.t("buildings:point.title")}
      submitLabel={localizer.t("common:actions.done")}
      isDirty={isDirty}
      onSubmit={form.handleSubmit((values) => onClose(getPointValues(values)))}
      onClose={onClose}
    >
      <PointFields form={form} />
    </FormDialog>
  );
}
