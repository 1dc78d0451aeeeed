import { beginJobPointEdit } from "./jobLifeCycle";

/** Returns the text of a job point's note, or null. */
export async function getNote(connection, jobPointId) {
  const note = await connection.getFirst("SELECT text FROM notes WHERE job_point_id = ?", [jobPointId]);
  return note?.text ?? null;
}

/** Stores `text`, or deletes the note if it is null or empty. */
export async function saveNote(connection, jobPointId, text) {
  // An edit clears the job's signatures, so saving the same text must not count as one.
  if ((text || null) === (await getNote(connection, jobPointId))) {
    return;
  }
  await beginJobPointEdit(connection, jobPointId);
  if (text) {
    await connection.run("INSERT OR REPLACE INTO notes (job_point_id, text) VALUES (?, ?)", [jobPointId, text]);
  } else {
    await connection.run("DELETE FROM notes WHERE job_point_id = ?", [jobPointId]);
  }
}
