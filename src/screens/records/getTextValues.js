/** Returns the `fieldNames` of `record` as values for text fields, in which a missing value is an empty string. */
export function getTextValues(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName] ?? ""]));
}
