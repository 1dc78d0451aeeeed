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

afterEach(() => jest.restoreAllMocks());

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

test("stops within 100 ms of a cancellation in the middle of a large file", async () => {
  const abortController = new AbortController();
  let elapsedMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => elapsedMs);
  async function readSlowly(byteCount) {
    setTimeout(() => abortController.abort(), 0);
    elapsedMs += 10;
    return new Uint8Array(elapsedMs < 1000 ? byteCount : 0);
  }
  const slowStorage = { ...fileStorage, openReader: async () => ({ read: readSlowly, close: async () => {} }) };

  const writing = writeZip(slowStorage, "test.zip", [createEntry("large.pdf", "")], abortController.signal);

  await expect(writing).rejects.toThrow(CancellationError);
  expect(elapsedMs).toBeLessThan(100);
});
