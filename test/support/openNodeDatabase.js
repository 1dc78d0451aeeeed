import Database from "better-sqlite3";

// Errors of the native addon belong to another realm under Jest, where they fail `instanceof Error`.
async function runInCurrentRealm(operation) {
  try {
    return operation();
  } catch (error) {
    throw new Error(error.message);
  }
}

/** Opens a real SQLite database behind the subset of expo-sqlite's SQLiteDatabase that the app uses. */
export function openNodeDatabase(filePath = ":memory:") {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma("foreign_keys = OFF");

  function runStatement(sql, parameters) {
    const { changes, lastInsertRowid } = database.prepare(sql).run(parameters);
    return { changes, lastInsertRowId: lastInsertRowid };
  }

  return {
    execAsync: (sql) => runInCurrentRealm(() => void database.exec(sql)),
    runAsync: (sql, parameters) => runInCurrentRealm(() => runStatement(sql, parameters)),
    getAllAsync: (sql, parameters) => runInCurrentRealm(() => database.prepare(sql).all(parameters)),
    closeAsync: () => runInCurrentRealm(() => void database.close()),
  };
}
