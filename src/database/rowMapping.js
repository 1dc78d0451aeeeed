import { memoizeByKey } from "../utils/memoizeByKey";

const JSON_COLUMNS = new Set([
  "device",
  "evaluation",
  "gaps",
  "job_ids",
  "location_path",
  "parameters",
  "signed_header",
  "statistics",
  "step_answers",
  "template",
  "zero_offsets",
]);

export const getColumnName = memoizeByKey((fieldName) => fieldName.replace(/[A-Z]/g, "_$&").toLowerCase());

const getFieldName = memoizeByKey((columnName) => columnName.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));

function getValueDecoder(columnName) {
  if (JSON_COLUMNS.has(columnName)) {
    return JSON.parse;
  }
  return columnName.startsWith("is_") ? Boolean : null;
}

/** Converts result rows: camelCase field names, parsed JSON columns, and booleans for `is_*` columns. */
export function decodeRows(rows) {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]).map((name) => ({
    name,
    fieldName: getFieldName(name),
    decodeValue: getValueDecoder(name),
  }));
  return Array.from(rows, (row) => {
    const record = {};
    for (const { name, fieldName, decodeValue } of columns) {
      record[fieldName] = decodeValue && row[name] !== null ? decodeValue(row[name]) : row[name];
    }
    return record;
  });
}

/** Converts a value for binding: objects and arrays become JSON, booleans 0 or 1, and undefined NULL. */
export function encodeValue(value) {
  if (value === undefined || value === null) {
    return null;
  }
  if (typeof value === "boolean") {
    return Number(value);
  }
  return typeof value === "object" && !ArrayBuffer.isView(value) ? JSON.stringify(value) : value;
}
