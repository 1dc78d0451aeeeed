import { splitIntoChunks } from "../utils/collections";
import { decodeRows, encodeValue, getColumnName } from "./rowMapping";

const MAX_PARAMETER_COUNT = 3000;

/** Wraps an expo-sqlite database. Every SQL function in this directory takes the result as its first argument. */
export function createConnection(sqliteDatabase) {
  const run = (sql, parameters = []) => sqliteDatabase.runAsync(sql, parameters.map(encodeValue));

  async function getAll(sql, parameters = []) {
    return decodeRows(await sqliteDatabase.getAllAsync(sql, parameters.map(encodeValue)));
  }

  async function getFirst(sql, parameters) {
    const rows = await getAll(sql, parameters);
    return rows[0] ?? null;
  }

  /** Returns the values of a query that has one result column. */
  async function getColumn(sql, parameters) {
    const rows = await getAll(sql, parameters);
    return rows.map((row) => Object.values(row)[0]);
  }

  function runInsert(tableName, fieldNames, rows, conflictClause = "") {
    const columnList = fieldNames.map(getColumnName).join(", ");
    const rowPlaceholder = `(${fieldNames.map(() => "?").join(", ")})`;
    return run(
      `INSERT INTO ${tableName} (${columnList}) VALUES ${rows.map(() => rowPlaceholder).join(", ")} ${conflictClause}`,
      rows.flatMap((row) => fieldNames.map((fieldName) => row[fieldName])),
    );
  }

  /** Inserts `rows`, which all have the fields of the first, with multi-row statements. */
  async function insertRows(tableName, rows, conflictClause) {
    if (rows.length === 0) {
      return;
    }
    const fieldNames = Object.keys(rows[0]);
    for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / fieldNames.length))) {
      await runInsert(tableName, fieldNames, chunk, conflictClause);
    }
  }

  function updateRow(tableName, id, changes) {
    const assignments = Object.keys(changes).map((fieldName) => `${getColumnName(fieldName)} = ?`);
    return run(`UPDATE ${tableName} SET ${assignments.join(", ")} WHERE id = ?`, [...Object.values(changes), id]);
  }

  return {
    run,
    getAll,
    getFirst,
    getColumn,
    insertRow: (tableName, row) => runInsert(tableName, Object.keys(row), [row]),
    insertRows,
    updateRow,
    executeScript: (sql) => sqliteDatabase.execAsync(sql),
  };
}

/**
 * Runs `operation` between BEGIN and COMMIT. expo-sqlite's withExclusiveTransactionAsync is not used, because it opens
 * a second connection, on which PRAGMA foreign_keys is off.
 */
export async function runTransaction(connection, operation) {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back and ROLLBACK fails; the original error is the relevant one.
    await connection.executeScript("ROLLBACK").catch(() => {});
    throw error;
  }
}
