import { randomUUID } from "node:crypto";
import { openAppDatabase } from "../../src/database/openAppDatabase";
import { openNodeDatabase } from "./openNodeDatabase";

/** Opens an empty in-memory app database, for tests that involve no files. */
export function createTestDatabase(serviceOverrides = {}) {
  return openAppDatabase({
    openDatabase: async () => openNodeDatabase(),
    createId: randomUUID,
    fileStorage: { remove: async () => {} },
    ...serviceOverrides,
  });
}
