import { UserFacingError } from "../../domain/UserFacingError";
import { runTransaction } from "../connection";
import { INITIAL_SCHEMA } from "./001-initialSchema";

/** The script at index n migrates schema version n to n + 1. Released scripts are never edited. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(connection) {
  const { userVersion } = await connection.getFirst("PRAGMA user_version");
  return userVersion;
}

export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const storedVersion = await getSchemaVersion(connection);
  if (storedVersion > migrations.length) {
    throw new UserFacingError(`user_version ${storedVersion} exceeds the supported version ${migrations.length}`, {
      messageKey: "common:startup.newerDatabase",
    });
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await runTransaction(connection, async () => {
      await connection.executeScript(migrations[version]);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
