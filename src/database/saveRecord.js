import { getTimestamp } from "./getTimestamp";

/** Updates the row `id`, or inserts one if there is no `id`, with its timestamps. Returns the row's id. */
export async function saveRecord(connection, tableName, { id, ...fields }) {
  const updatedAt = getTimestamp();
  if (id) {
    await connection.updateRow(tableName, id, { ...fields, updatedAt });
    return id;
  }
  const newId = connection.createId();
  await connection.insertRow(tableName, { id: newId, ...fields, createdAt: updatedAt, updatedAt });
  return newId;
}
