import fs from "node:fs";
import { getInstallationState, importFile } from "../../test/support/backupTools";
import { createTestDatabase } from "../../test/support/createTestDatabase";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { openNodeDatabase } from "../../test/support/openNodeDatabase";
import { capturePrintedText } from "../../test/support/reportText";
import { listFinishedJobs } from "../database/archive";
import { SCHEMA_VERSION } from "../database/migrations";
import { regenerateReport } from "../reports/finishJob";

// Each file was written by the app at that format version and is never written again.
const SAMPLE_FILES = [
  {
    version: 1,
    expectedJob: { title: "Lindenallee 14", customerName: "Wohnbau Nord", outcomeCounts: { pass: 1, fail: 1 } },
    expectedRowCounts: {
      customers: 1,
      contact_persons: 1,
      buildings: 1,
      structure_nodes: 3,
      measuring_points: 2,
      procedure_templates: 2,
      jobs: 1,
      job_points: 2,
      attempts: 2,
      recordings: 2,
      samples: 62,
      photos: 1,
      notes: 1,
      signatures: 1,
      settings: 1,
    },
    expectedFileCount: 4,
    expectedPdfByteCount: 1528,
    expectedFinding: "58.6 °C after 30 s. At least 55.0 °C is required.",
  },
];

test("the current format version has a sample file", () => {
  expect(SAMPLE_FILES.at(-1).version).toBe(SCHEMA_VERSION);
});

describe.each(SAMPLE_FILES)("a backup of format version $version", (sampleFile) => {
  const samplePath = `test/fixtures/backup-v${sampleFile.version}.gaugebook`;
  let fixtures;
  let job;

  beforeAll(async () => {
    fixtures = await createJobFixtures();
    await importFile(fixtures, samplePath);
    [job] = await fixtures.read(listFinishedJobs, { limit: 1 });
  });

  test("restores its finished job", () => {
    expect(job).toMatchObject(sampleFile.expectedJob);
  });

  test.each(Object.entries(sampleFile.expectedRowCounts))("restores every row of %s", async (tableName, rowCount) => {
    const { tables } = await getInstallationState(fixtures);

    expect(tables[tableName]).toHaveLength(rowCount);
  });

  test("restores every file", () => {
    expect(fixtures.services.fileStorage.listFiles("jobs")).toHaveLength(sampleFile.expectedFileCount);
  });

  test("also opens as the stored database of an installation", async () => {
    const databasePath = fixtures.services.fileStorage.prepareTarget("installation.db");
    fs.copyFileSync(samplePath, databasePath);

    const database = await createTestDatabase({ openDatabase: async () => openNodeDatabase(databasePath) });
    const jobs = await database.read((connection) => listFinishedJobs(connection, { limit: 1 }));
    await database.close();

    expect(jobs).toMatchObject([sampleFile.expectedJob]);
  });

  test("restores the signed PDF", async () => {
    expect(await fixtures.services.fileStorage.getSize(job.pdfPath)).toBe(sampleFile.expectedPdfByteCount);
  });

  test("restores the data from which the report is regenerated", async () => {
    const text = await capturePrintedText(fixtures, () => regenerateReport(fixtures, job.id));

    expect(text).toContain(sampleFile.expectedFinding);
  });
});
