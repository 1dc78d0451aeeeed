import { createSampleBuilding } from "../../dev/sampleData/sampleBuildings";
import { listStructureRows } from "../../src/database/structure";
import { bindDatabase } from "./bindDatabase";
import { createTestDatabase } from "./createTestDatabase";

/** Creates a database with a sample building. `read` and `write` are those of `bindDatabase`. */
export async function createBuildingFixture(buildingOptions) {
  const database = await createTestDatabase();
  const { read, write } = bindDatabase(database);
  const buildingId = await write(createSampleBuilding, buildingOptions);
  const listRows = () => read(listStructureRows, buildingId);

  return {
    buildingId,
    read,
    write,
    listRows,
    findRow: async (name) => (await listRows()).find((row) => row.name === name),
    listNames: async (kind) => (await listRows()).filter((row) => row.kind === kind).map((row) => row.name),
    listStoredRecords: (tableName) => read((connection) => connection.getAll(`SELECT * FROM ${tableName}`)),
  };
}
