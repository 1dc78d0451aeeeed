import { createFinishedQuickJob, createFinishedQuickJobs } from "../../../dev/sampleData/sampleArchive";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { exportZipEntries, listExportRuns, runExport } from "../../../test/support/runExport";
import { getJobRow } from "../../database/jobLifeCycle";
import { deleteJob, reopenJob } from "../../database/jobs";
import { CancellationError } from "../../utils/cancellation";

let environment;
let fileStorage;
let jobIds;

beforeEach(async () => {
  environment = await createTestEnvironment();
  ({ fileStorage } = environment.services);
  jobIds = await createFinishedQuickJobs(environment, 3);
});

async function getPdfPath(jobId) {
  const job = await environment.database.read((connection) => getJobRow(connection, jobId));
  return job.pdfPath;
}

describe("a completed export", () => {
  test("holds each job's PDF byte for byte", async () => {
    const entries = await exportZipEntries(environment, jobIds);

    const expectedPdfs = await Promise.all(
      jobIds.map(async (jobId) => fileStorage.readBase64(await getPdfPath(jobId))),
    );
    expect(entries.slice(0, -1).map(({ content }) => content.toString("base64"))).toStrictEqual(expectedPdfs);
  });

  test("reports progress after each job", async () => {
    const onProgress = jest.fn();

    await runExport(environment, jobIds, { onProgress });

    expect(onProgress.mock.calls.map(([{ done, total }]) => `${done}/${total}`)).toStrictEqual(["1/3", "2/3", "3/3"]);
  });

  test("is recorded as done", async () => {
    await runExport(environment, jobIds);

    expect(await listExportRuns(environment)).toStrictEqual([{ jobIds, total: 3, done: 3, status: "done" }]);
  });

  test("leaves only the newest ZIP", async () => {
    await runExport(environment, jobIds, { title: "First" });
    const { zipPath } = await runExport(environment, jobIds, { title: "Second" });

    expect(fileStorage.listFiles("temporary")).toStrictEqual([zipPath]);
  });

  test("has a file name that is valid on Windows", async () => {
    const { zipPath } = await runExport(environment, jobIds, { title: "../Müller/Söhne: Haus 3?" });

    expect(zipPath).toMatch(/^temporary\/export\/Müller Söhne Haus 3 \d{4}-\d\d-\d\d\.zip$/);
  });

  test("has two entries for jobs whose names and report numbers collide", async () => {
    const collidingIds = [
      await createFinishedQuickJob(environment, { name: "Müller/Söhne: Haus 3?" }),
      await createFinishedQuickJob(environment, { name: "MÜLLER/Söhne: Haus 3?" }),
    ];
    await environment.database.write((connection) =>
      connection.run("UPDATE jobs SET report_number = '20270112-4F7A1C'"),
    );

    const entries = await exportZipEntries(environment, collidingIds);

    expect(entries.map(({ name }) => name)).toStrictEqual([
      "Müller Söhne Haus 3 20270112-4F7A1C.pdf",
      "MÜLLER Söhne Haus 3 20270112-4F7A1C (2).pdf",
      "Measurements.csv",
    ]);
  });

  test("holds a regenerated PDF in place of a missing one", async () => {
    await fileStorage.remove(await getPdfPath(jobIds[1]));

    const entries = await exportZipEntries(environment, jobIds);

    expect(entries[1].content.toString("base64")).toBe(await fileStorage.readBase64(await getPdfPath(jobIds[1])));
  });
});

describe("a cancelled export", () => {
  async function cancelAfterFirstJob() {
    const abortController = new AbortController();
    const exporting = runExport(environment, jobIds, {
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    });
    await expect(exporting).rejects.toThrow(CancellationError);
  }

  test("leaves no file", async () => {
    await cancelAfterFirstJob();

    expect(fileStorage.listFiles("temporary")).toStrictEqual([]);
  });

  test("is recorded with the number of jobs that it reached", async () => {
    await cancelAfterFirstJob();

    expect(await listExportRuns(environment)).toMatchObject([{ done: 1, status: "cancelled" }]);
  });

  test("does not wait for a PDF that is being printed", async () => {
    const abortController = new AbortController();
    let failPrinting;
    await fileStorage.remove(await getPdfPath(jobIds[0]));
    environment.services.printService.printToFile = () => {
      abortController.abort();
      return new Promise((resolve, reject) => (failPrinting = reject));
    };

    await expect(runExport(environment, jobIds, { signal: abortController.signal })).rejects.toThrow(CancellationError);

    failPrinting(new Error("Test ended"));
  });
});

describe("a failed export", () => {
  async function failAtWrite(failingWriteNumber) {
    const { openWriter } = fileStorage;
    let writeCount = 0;
    fileStorage.openWriter = async (path) => {
      const writer = await openWriter(path);
      const write = (bytes) =>
        ++writeCount === failingWriteNumber ? Promise.reject(new Error("Disk full")) : writer.write(bytes);
      return { ...writer, write };
    };
    await expect(runExport(environment, jobIds)).rejects.toThrow("Disk full");
  }

  test.each([1, 2, 4, 12, 17])("leaves no file when write %i fails", async (writeNumber) => {
    await failAtWrite(writeNumber);

    expect(fileStorage.listFiles("temporary")).toStrictEqual([]);
  });

  test("is recorded as failed", async () => {
    await failAtWrite(6);

    expect(await listExportRuns(environment)).toMatchObject([{ done: 1, status: "failed" }]);
  });

  test.each([
    ["reopened", reopenJob],
    ["deleted", deleteJob],
  ])("names the cause when a job is %s before its turn", async (_, changeJob) => {
    const onProgress = jest
      .fn()
      .mockImplementationOnce(() => environment.database.write((connection) => changeJob(connection, jobIds[2])));

    await expect(runExport(environment, jobIds, { onProgress })).rejects.toMatchObject({
      messageKey: "archive:errors.jobChanged",
    });
  });
});

describe("an export is refused before it writes", () => {
  beforeEach(() => {
    fileStorage.openWriter = () => Promise.reject(new Error("Unexpected call of openWriter"));
  });

  test("when the free space is too small", async () => {
    fileStorage.getSize = async () => 100_000_000;
    environment.simulatedDevice.setState({ freeByteCount: 300_000_000 });

    await expect(runExport(environment, jobIds)).rejects.toMatchObject({
      messageKey: "archive:errors.lowStorage",
      values: { requiredMegabytes: 311, freeMegabytes: 300 },
    });
  });

  test("when the PDFs exceed 4 GiB", async () => {
    fileStorage.getSize = async () => 1_431_655_766;

    await expect(runExport(environment, jobIds)).rejects.toMatchObject({ messageKey: "archive:errors.tooLarge" });
  });

  test("when the ZIP would have 65,535 entries", async () => {
    const manyJobIds = Array.from({ length: 65_534 }, (_, index) => `job-${index}`);

    await expect(runExport(environment, manyJobIds)).rejects.toMatchObject({ messageKey: "archive:errors.tooLarge" });
  });

  test("when a job is no longer finished", async () => {
    await environment.database.write((connection) => reopenJob(connection, jobIds[1]));

    await expect(runExport(environment, jobIds)).rejects.toMatchObject({ messageKey: "archive:errors.jobChanged" });
  });
});
