import { createTestDatabase } from "../../test/support/createTestDatabase";
import { getSettings, updateSettings } from "./settings";

async function writeThenThrow(connection) {
  await updateSettings(connection, { companyName: "Rolled back" });
  connection.removeFileAfterCommit("jobs/1/report.pdf");
  throw new Error("Injected failure");
}

test("enforces foreign keys", async () => {
  const database = await createTestDatabase();

  const write = database.write((connection) => connection.insertRow("notes", { jobPointId: "missing", text: "x" }));

  await expect(write).rejects.toThrow("FOREIGN KEY");
});

test("rolls back only the failed one of two overlapping writes", async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.write(writeThenThrow),
    database.write((connection) => updateSettings(connection, { technicianName: "Kim" })),
  ]);

  expect(await database.read(getSettings)).toMatchObject({ companyName: "", technicianName: "Kim" });
});

test("keeps the original error when ROLLBACK fails", async () => {
  const database = await createTestDatabase();

  const write = database.write(async (connection) => {
    await connection.executeScript("ROLLBACK");
    throw new Error("Disk full");
  });

  await expect(write).rejects.toThrow("Disk full");
});

test("removes a scheduled file after the commit", async () => {
  const remove = jest.fn(async () => {});
  const database = await createTestDatabase({ fileStorage: { remove } });

  await database.write((connection) => connection.removeFileAfterCommit("jobs/1/report.pdf"));

  expect(remove).toHaveBeenCalledWith("jobs/1/report.pdf");
});

test("keeps a scheduled file after a rollback", async () => {
  const remove = jest.fn(async () => {});
  const database = await createTestDatabase({ fileStorage: { remove } });

  await Promise.allSettled([database.write(writeThenThrow)]);

  expect(remove).not.toHaveBeenCalled();
});

test("inserts more rows than fit in one statement", async () => {
  const database = await createTestDatabase();
  const rows = Array.from({ length: 4000 }, (_, index) => ({ key: `key${index}`, jsonValue: "1" }));

  await database.write((connection) => connection.insertRows("settings", rows));

  const row = await database.read((connection) => connection.getFirst("SELECT count(*) AS row_count FROM settings"));
  expect(row).toEqual({ rowCount: 4000 });
});

test("decodes columns by their names", async () => {
  const database = await createTestDatabase();

  const row = await database.read((connection) =>
    connection.getFirst("SELECT ? AS step_answers, ? AS is_archived, ? AS skip_reason", [{ zero: true }, false, "[1]"]),
  );

  expect(row).toStrictEqual({ stepAnswers: { zero: true }, isArchived: false, skipReason: "[1]" });
});
