import { createTestDatabase } from "../../test/support/createTestDatabase";
import { updateSettings } from "../database/settings";
import { isBackupDue } from "./isBackupDue";

function createFinishedJob(finishedAt) {
  return {
    id: finishedAt,
    mode: "quick",
    status: "finished",
    createdAt: finishedAt,
    updatedAt: finishedAt,
    finishedAt,
  };
}

test.each([
  { lastBackupAt: null, finishDates: [], expected: false },
  { lastBackupAt: null, finishDates: ["2027-01-01", "2027-01-31"], expected: false },
  { lastBackupAt: null, finishDates: ["2027-01-01", "2027-02-01"], expected: true },
  { lastBackupAt: "2027-01-01", finishDates: ["2027-01-31"], expected: false },
  { lastBackupAt: "2027-01-01", finishDates: ["2027-02-01"], expected: true },
  { lastBackupAt: "2027-03-01", finishDates: ["2026-01-01", "2027-02-01"], expected: false },
])(
  "is $expected for lastBackupAt $lastBackupAt with finishDates $finishDates",
  async ({ lastBackupAt, finishDates, expected }) => {
    const database = await createTestDatabase();
    await database.write(async (connection) => {
      await updateSettings(connection, { lastBackupAt });
      await connection.insertRows("jobs", finishDates.map(createFinishedJob));
    });

    expect(await database.read(isBackupDue)).toBe(expected);
  },
);
