import { useDialogs } from "../../components/dialogs/useDialogs";
import { getNote, saveNote } from "../../database/notes";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction, useDatabaseMutation } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { MAX_NOTE_LENGTH } from "../../utils/formSchemas";

/** Returns a job point's `note` (text or null) and `editNote()`, which opens its editor. */
export function useEditNote(jobPointId) {
  const { t } = useLocalizer();
  const { database } = useAppContext();
  const { editText } = useDialogs();
  const { data: note = null } = useDatabaseQuery(getNote, [jobPointId]);
  const saveMutation = useDatabaseMutation((connection, text) => saveNote(connection, jobPointId, text));

  async function editNote() {
    // An editor that opened empty because the query had not loaded would overwrite the stored note.
    const storedNote = await database.read((connection) => getNote(connection, jobPointId));
    await editText({
      title: t("photos:note.title"),
      label: t("photos:note.label"),
      placeholder: t("photos:note.placeholder"),
      initialText: storedNote ?? "",
      isOptional: true,
      isMultiline: true,
      maxLength: MAX_NOTE_LENGTH,
      onSave: saveMutation.run,
    });
  }

  return { note, editNote: useAction(editNote, { errorKey: "common:errors.actionFailed" }).run };
}
