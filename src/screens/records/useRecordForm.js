import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useDatabaseMutation } from "../../state/useAction";

/**
 * @typedef {object} FormDefinition
 * @property {object} schema A zod schema.
 * @property {object} defaultValues
 * @property {string} [mode] When react-hook-form first validates; by default on submit.
 * @property {(connection: object, values: object) => Promise<*>} saveValues Stores the parsed values.
 */

/** Runs a FormDefinition. `onSaved` receives the result of `saveValues`; a failed save keeps the input. */
export function useRecordForm({ schema, saveValues, ...formOptions }, onSaved) {
  const form = useForm({ ...formOptions, resolver: zodResolver(schema) });
  const { isDirty } = form.formState;
  const saveMutation = useDatabaseMutation(saveValues, { onSuccess: onSaved });

  return {
    form,
    isDirty,
    isSaving: saveMutation.isRunning,
    submitForm: form.handleSubmit((values) => saveMutation.run(values)),
  };
}
