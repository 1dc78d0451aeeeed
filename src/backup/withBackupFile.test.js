import fs from "node:fs";
import { createFilledEnvironment, exportFile, getInstallationState, importFile } from "../../test/support/backupTools";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { createPickedFile } from "../../test/support/createNodeBackupFiles";
import { openNodeDatabase } from "../../test/support/openNodeDatabase";
import { withBackupFile } from "./withBackupFile";

let sender;
let receiver;
let filePath;

const editWithSql = (sql) => async () => {
  const sqliteDatabase = openNodeDatabase(filePath);
  await sqliteDatabase.execAsync(sql);
  await sqliteDatabase.closeAsync();
};

const editBytes = (transformBytes) => () => fs.writeFileSync(filePath, transformBytes(fs.readFileSync(filePath)));

beforeAll(async () => {
  sender = await createFilledEnvironment();
});

beforeEach(async () => {
  receiver = await createTestEnvironment();
  filePath = await exportFile(sender);
});

test.each([
  ["a PDF", "notGaugebook", editBytes(() => "%PDF-1.4")],
  ["another app's database", "notGaugebook", editWithSql("PRAGMA application_id = 0")],
  ["an empty file", "truncated", editBytes(() => "")],
  ["half a header", "truncated", editBytes((bytes) => bytes.subarray(0, 50))],
  ["a file without its last byte", "truncated", editBytes((bytes) => bytes.subarray(0, -1))],
  ["a newer schema", "newerVersion", editWithSql("PRAGMA user_version = 999")],
  ["an unknown procedure", "newerVersion", editWithSql("UPDATE measuring_points SET template_id = 'future'")],
  ["overwritten pages", "damaged", editBytes((bytes) => bytes.fill(0xff, 4096, 40_960))],
  ["a changed table", "damaged", editWithSql("ALTER TABLE customers ADD COLUMN extra TEXT")],
  ["a view in place of a table", "damaged", editWithSql("DROP TABLE notes; CREATE VIEW notes AS SELECT 1")],
  ["a missing parent row", "damaged", editWithSql("DELETE FROM customers")],
  ["a node inside itself", "damaged", editWithSql("UPDATE structure_nodes SET parent_id = id")],
  ["a missing chunk", "damaged", editWithSql("DELETE FROM backup_file_chunks WHERE byte_offset > 0")],
  ["a relative path", "unsafePath", editWithSql("UPDATE jobs SET pdf_path = 'jobs/' || id || '/../../../x'")],
  ["an absolute path", "unsafePath", editWithSql("UPDATE photos SET file_path = '/x.jpg'")],
  ["another job's path", "unsafePath", editWithSql("UPDATE signatures SET svg_path = 'jobs/other/x.svg'")],
  ["the database as logo", "unsafePath", editWithSql(`UPDATE settings SET json_value = '"SQLite/gaugebook.db"'`)],
  [
    "a path as job id",
    "unsafePath",
    editWithSql("INSERT INTO jobs (id, mode, created_at, updated_at) VALUES ('..', 'quick', '', '')"),
  ],
])("refuses %s as %s, changing nothing", async (_, reason, editFile) => {
  const stateBefore = await getInstallationState(receiver);
  await editFile();

  await expect(importFile(receiver, filePath)).rejects.toMatchObject({ messageKey: `backup:errors.${reason}` });

  expect(await getInstallationState(receiver)).toEqual(stateBefore);
});

test("refuses a file that is too large before copying it", async () => {
  const pickedFile = { byteCount: 300e6, copyTo: jest.fn() };
  receiver.simulatedDevice.setState({ freeByteCount: 500e6 });

  await expect(withBackupFile(receiver, { pickedFile }, jest.fn())).rejects.toMatchObject({
    messageKey: "backup:errors.noSpace",
    values: { requiredMegabytes: 600, freeMegabytes: 500 },
  });

  expect(pickedFile.copyTo).not.toHaveBeenCalled();
});

test.each([
  ["trigger", `CREATE TRIGGER "a""b" AFTER UPDATE ON jobs BEGIN DELETE FROM notes; END`],
  ["view", "CREATE VIEW names AS SELECT name FROM customers"],
])("removes the file's own %s before using the file", async (type, sql) => {
  await editWithSql(sql)();
  const pickedFile = createPickedFile(receiver.services.fileStorage, filePath);

  const objects = await withBackupFile(receiver, { pickedFile }, (source) =>
    source.getAll("SELECT name FROM sqlite_schema WHERE type = ?", [type]),
  );

  expect(objects).toEqual([]);
});
