import { randomBytes } from "node:crypto";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { readZip } from "../../../test/support/readZip";
import { CancellationError } from "../../utils/cancellation";
import { writeZip } from "./writeZip";

const MODIFIED_AT = "2027-07-12T21:30:00.000Z";

let fileStorage;

beforeAll(async () => {
  ({ fileStorage } = (await createTestEnvironment()).services);
});

function createEntry(name, content) {
  async function prepareFile() {
    await fileStorage.writeFile("source", content);
    return "source";
  }
  return { name, modifiedAt: MODIFIED_AT, prepareFile };
}

async function writeAndReadZip(entries) {
  await writeZip(fileStorage, "test.zip", entries);
  return readZip(await fileStorage.readBytes("test.zip"));
}

test.each([0, 1, 262_144, 262_145, 5_000_000])("stores a file of %i bytes unchanged", async (byteCount) => {
  const content = randomBytes(byteCount);

  const [entry] = await writeAndReadZip([createEntry("first.pdf", content), createEntry("second.pdf", "second")]);

  expect(entry.content.equals(content)).toBe(true);
});

test("stores a name beyond ASCII as it is", async () => {
  const [entry] = await writeAndReadZip([createEntry("Łukasz Ş 🔥.pdf", "content")]);

  expect(entry.name).toBe("Łukasz Ş 🔥.pdf");
});

test("stores the modification time as local time", async () => {
  const [entry] = await writeAndReadZip([createEntry("report.pdf", "content")]);

  expect(entry.modifiedAt).toBe("2027-07-12T21:30:00.000Z");
});

test("has an entry on disk before it prepares the next one", async () => {
  let zipByteCount;
  const secondEntry = createEntry("second.pdf", "second");
  async function prepareFile() {
    zipByteCount = await fileStorage.getSize("test.zip");
    return secondEntry.prepareFile();
  }

  await writeZip(fileStorage, "test.zip", [
    createEntry("first.pdf", randomBytes(1_000_000)),
    { ...secondEntry, prepareFile },
  ]);

  expect(zipByteCount).toBeGreaterThan(1_000_000);
});

test("reads no further chunk of a large file once a timer has cancelled", async () => {
  const abortController = new AbortController();
  const read = jest.fn(async (byteCount) => {
    setTimeout(() => abortController.abort(), 0);
    return new Uint8Array(byteCount);
  });
  const endlessStorage = { ...fileStorage, openReader: async () => ({ read, close: async () => {} }) };

  const writing = writeZip(endlessStorage, "test.zip", [createEntry("large.pdf", "")], abortController.signal);

  await expect(writing).rejects.toThrow(CancellationError);
  expect(read).toHaveBeenCalledTimes(1);
});
