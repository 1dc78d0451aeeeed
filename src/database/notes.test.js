import { createTestDatabase } from "../../test/support/createTestDatabase";
import { createQuickJob } from "./jobCreation";
import { getJobRow } from "./jobLifeCycle";
import { getNote, saveNote } from "./notes";

let database, jobId, jobPointId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ jobId, jobPointId } = await database.write((connection) =>
    createQuickJob(connection, { templateId: "cold-tap", name: "Cold tap" }),
  ));
});

afterEach(() => database.close());

const writeNote = (text) => database.write((connection) => saveNote(connection, jobPointId, text));
const readNote = () => database.read((connection) => getNote(connection, jobPointId));

test.each([
  ["other text", `O'Brien's "tap"; <b>50 %</b>\nline 2`],
  ["2,000 characters", "ü".repeat(2000)],
  ["null", null],
])("replaces a note with %s", async (title, text) => {
  await writeNote("First note");

  await writeNote(text);

  expect(await readNote()).toBe(text);
});

test("keeps the note when 2,001 characters are refused", async () => {
  await writeNote("First note");

  await expect(writeNote("a".repeat(2001))).rejects.toThrow();

  expect(await readNote()).toBe("First note");
});

test("does not count an unchanged note as an edit of the job", async () => {
  await writeNote(null);

  expect(await database.read((connection) => getJobRow(connection, jobId))).toMatchObject({ status: "draft" });
});
