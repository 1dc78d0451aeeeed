import { createSampleBuilding } from "../../dev/sampleData/sampleBuildings";
import { listStructureRows } from "../../src/database/structure";
import { createTestDatabase } from "./createTestDatabase";

/** Creates a database with a sample building. `run(operation, ...parameters)` calls a database function in a write. */
export async function createBuildingFixture(buildingOptions) {
  const database = await createTestDatabase();
  const run = (operation, ...parameters) => database.write((connection) => operation(connection, ...parameters));
  const buildingId = await run(createSampleBuilding, buildingOptions);
  const listRows = () => run(listStructureRows, buildingId);

  return {
    buildingId,
    run,
    listRows,
    findRow: async (name) => (await listRows()).find((row) => row.name === name),
    listNames: async (kind) => (await listRows()).filter((row) => row.kind === kind).map((row) => row.name),
    listStoredRecords: (tableName) => database.read((connection) => connection.getAll(`SELECT * FROM ${tableName}`)),
  };
}
