/** Returns the current time in the format of every `*_at` column: ISO 8601 in UTC, which sorts as text. */
export function getTimestamp() {
  return new Date().toISOString();
}
