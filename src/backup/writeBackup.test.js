import fs from "node:fs";
import { createSampleBuilding, createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import {
  createFilledEnvironment,
  exportFile,
  getInstallationState,
  transferData,
} from "../../test/support/backupTools";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { CancellationError } from "../utils/cancellation";
import { writeBackup } from "./writeBackup";

let sender;
let receiver;

beforeEach(async () => {
  sender = await createFilledEnvironment();
  receiver = await createTestEnvironment();
});

test("the filled test installation has rows in every table", async () => {
  const { tables } = await getInstallationState(sender);

  expect(Object.keys(tables).filter((tableName) => tables[tableName].length === 0)).toEqual([]);
});

test("a restored backup equals the whole installation", async () => {
  await transferData(sender, receiver);

  expect(await getInstallationState(receiver)).toEqual(await getInstallationState(sender));
});

test("a missing file does not prevent a backup of the other files", async () => {
  await sender.services.fileStorage.remove("letterhead");

  await transferData(sender, receiver);

  expect(await getInstallationState(receiver)).toEqual(await getInstallationState(sender));
});

test("a sent building holds only planning tables", async () => {
  await transferData(sender, receiver, { buildingId: sender.buildingId });

  const { tables } = await getInstallationState(receiver);
  expect(Object.keys(tables).filter((tableName) => tables[tableName].length > 0)).toEqual([
    "customers",
    "contact_persons",
    "buildings",
    "structure_nodes",
    "measuring_points",
  ]);
});

test("a sent job comes without the building's other jobs", async () => {
  await transferData(sender, receiver, { jobId: sender.finishedJobId });

  const { tables } = await getInstallationState(receiver);
  expect(tables.jobs.map((job) => job.id)).toEqual([sender.finishedJobId]);
});

test.each(["buildingId", "jobId"])("a file for one %s has no byte of another customer", async (scopeKey) => {
  await sender.database.write(async (connection) => {
    const customerId = await createSampleCustomer(connection, {
      name: "Confidential",
      contacts: [{ name: "Confidential" }],
    });
    await createSampleBuilding(connection, { customerId, name: "Confidential", roomNames: ["Confidential"] });
  });
  const ids = { buildingId: sender.buildingId, jobId: sender.finishedJobId };

  const filePath = await exportFile(sender, { [scopeKey]: ids[scopeKey] });

  expect(fs.readFileSync(filePath).includes("Confidential")).toBe(false);
});

test("names the file after the user's text", async () => {
  const path = await writeBackup(sender, { name: "Müller/Söhne: Haus 3?" });

  expect(path).toBe("temporary/backup/Müller Söhne Haus 3.gaugebook");
});

test("leaves no file after Cancel", async () => {
  const abortController = new AbortController();

  const backup = writeBackup(sender, {
    name: "Test",
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });

  await expect(backup).rejects.toThrow(CancellationError);
  expect(sender.services.fileStorage.listFiles("temporary")).toEqual([]);
});

test("refuses a backup that exceeds the free space", async () => {
  sender.simulatedDevice.setState({ freeByteCount: 500_000 });

  await expect(exportFile(sender)).rejects.toMatchObject({ messageKey: "backup:errors.noSpace" });
});
