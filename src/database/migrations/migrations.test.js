import { openNodeDatabase } from "../../../test/support/openNodeDatabase";
import { createConnection } from "../connection";
import { getSchemaVersion, migrateDatabase } from ".";

const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept')";
const ADD_COLUMN = "ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 3";

async function createMigratedConnection(migrations) {
  const connection = createConnection(openNodeDatabase());
  await migrateDatabase(connection, migrations);
  return connection;
}

test("runs only the migrations after the stored version", async () => {
  const connection = await createMigratedConnection([CREATE_TABLE]);

  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.getAll("SELECT * FROM items")).toEqual([{ name: "kept", size: 3 }]);
});

test("rolls back a migration that fails", async () => {
  const connection = await createMigratedConnection([CREATE_TABLE]);

  await expect(migrateDatabase(connection, [CREATE_TABLE, `${ADD_COLUMN}; INVALID`])).rejects.toThrow("syntax error");

  expect(await connection.getAll("SELECT * FROM items")).toEqual([{ name: "kept" }]);
});

test("refuses a database that is newer than the app", async () => {
  const connection = await createMigratedConnection([CREATE_TABLE, ADD_COLUMN]);

  await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow("user_version 2 exceeds");

  expect(await getSchemaVersion(connection)).toBe(2);
});
