import Papa from "papaparse";

const COLUMN_IDS = [
  "reportNumber",
  "revision",
  "date",
  "customer",
  "building",
  "address",
  "location",
  "point",
  "result",
  "valueName",
  "value",
  "unit",
  "limit",
  "limitMet",
  "explanation",
  "partial",
  "skipReason",
  "note",
  "procedure",
  "reference",
  "source",
  "instrument",
  "technician",
  "fileName",
];

const BYTE_ORDER_MARK = "\ufeff";
const LINE_BREAK = "\r\n";

// papaparse's own pattern also matches negative numbers, which a spreadsheet would then treat as text.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@\t\r]/;

const COMMA_DIALECT = { delimiter: ",", decimalSeparator: "." };
const SEMICOLON_DIALECT = { delimiter: ";", decimalSeparator: "," };

/** The dialect follows the phone's number format, which can differ from that of the app's language. */
export function getCsvDialect(deviceLocale) {
  return deviceLocale.decimalSeparator === "," ? SEMICOLON_DIALECT : COMMA_DIALECT;
}

function serializeLines(lines, { delimiter }) {
  return Papa.unparse(lines, { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

export function formatCsvHeader(dialect, { t }) {
  const titles = COLUMN_IDS.map((columnId) => t(`archive:csv.columns.${columnId}`));
  return BYTE_ORDER_MARK + serializeLines([titles], dialect);
}

export function formatCsvRows(rows, dialect) {
  const lines = rows
    .map((row) => ({ ...row, value: row.value?.replace(/[.,]/, dialect.decimalSeparator) }))
    .map((row) => COLUMN_IDS.map((columnId) => row[columnId]));
  return serializeLines(lines, dialect);
}
