import { createFilledEnvironment, exportFile, getInstallationState, importFile } from "../../test/support/backupTools";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { withWriteFaults } from "../../test/support/withWriteFaults";
import { reopenJob } from "../database/jobs";
import { openAppDatabase } from "../database/openAppDatabase";
import { getSettings, updateSettings } from "../database/settings";
import { CancellationError } from "../utils/cancellation";

let sender;
let receiver;
let filePath;

beforeAll(async () => {
  sender = await createFilledEnvironment();
  filePath = await exportFile(sender);
});

beforeEach(async () => {
  receiver = await createTestEnvironment();
});

test("changes nothing when the preview is declined", async () => {
  const stateBefore = await getInstallationState(receiver);

  await importFile(receiver, filePath, { confirmChanges: async () => false });

  expect(await getInstallationState(receiver)).toEqual(stateBefore);
});

test("changes nothing when a file is imported twice", async () => {
  await importFile(receiver, filePath);
  const stateBefore = await getInstallationState(receiver);

  await importFile(receiver, filePath);

  expect(await getInstallationState(receiver)).toEqual(stateBefore);
});

test("leaves a job that is already here as it is", async () => {
  await importFile(receiver, filePath);
  await receiver.database.write((connection) => reopenJob(connection, sender.finishedJobId));
  const stateBefore = await getInstallationState(receiver);

  await importFile(receiver, filePath);

  expect(await getInstallationState(receiver)).toEqual(stateBefore);
});

test("keeps the local settings", async () => {
  await receiver.database.write((connection) => updateSettings(connection, { companyName: "Local GmbH" }));

  await importFile(receiver, filePath);

  expect(await receiver.database.read(getSettings)).toMatchObject({ companyName: "Local GmbH" });
});

test("changes nothing after Cancel", async () => {
  const stateBefore = await getInstallationState(receiver);
  const abortController = new AbortController();
  const onProgress = (fraction) => fraction > 0.8 && abortController.abort();

  await expect(importFile(receiver, filePath, { signal: abortController.signal, onProgress })).rejects.toThrow(
    CancellationError,
  );

  expect(await getInstallationState(receiver)).toEqual(stateBefore);
});

test("replaces the partial logo that a killed import left", async () => {
  await receiver.services.fileStorage.writeFile("letterhead/logo.png", new Uint8Array(10));

  await importFile(receiver, filePath);

  expect(await receiver.services.fileStorage.getSize("letterhead/logo.png")).toBe(600_000);
});

test("removes its copy of the file", async () => {
  await importFile(receiver, filePath);

  expect(receiver.services.fileStorage.listFiles("temporary")).toEqual([]);
});

test.each([
  ["an empty", createTestEnvironment],
  ["a filled", createFilledEnvironment],
])("leaves %s app as it was after a failure at any write", async (_, createEnvironment) => {
  const environment = await createEnvironment();
  const stateBefore = await getInstallationState(environment);
  const { services, failWriteAt } = withWriteFaults(environment.services);
  const database = await openAppDatabase(services);
  const isImportFailingAt = (writeIndex) => {
    failWriteAt(writeIndex);
    return importFile({ services, database }, filePath).then(
      () => false,
      (error) => error.message.startsWith("Injected"),
    );
  };

  let writeIndex = 0;
  while (await isImportFailingAt(writeIndex)) {
    expect(await getInstallationState(environment)).toEqual(stateBefore);
    writeIndex++;
  }

  await database.close();
  const { tables } = await getInstallationState(environment);
  expect(writeIndex).toBeGreaterThan(30);
  expect(tables.jobs).toHaveLength(stateBefore.tables.jobs.length + 3);
});
