import { useState } from "react";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { getNote, saveNote } from "../../database/notes";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction, useDatabaseMutation } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { MAX_NOTE_LENGTH } from "../../utils/formSchemas";

/** Returns a job point's `note` (text or null), `editNote()`, which opens its editor, and `isOpening`. */
export function useEditNote(jobPointId) {
  const { t } = useLocalizer();
  const { database } = useAppContext();
  const { editText } = useDialogs();
  const { data: note = null } = useDatabaseQuery(getNote, [jobPointId]);
  const [isOpening, setIsOpening] = useState(false);
  const saveMutation = useDatabaseMutation((connection, text) => saveNote(connection, jobPointId, text));

  async function editNote() {
    setIsOpening(true);
    // An editor that opened empty because the query had not loaded would overwrite the stored note.
    const storedNote = await database
      .read((connection) => getNote(connection, jobPointId))
      .finally(() => setIsOpening(false));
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

  return { note, isOpening, editNote: useAction(editNote, { errorKey: "common:errors.actionFailed" }).run };
}
