import { importFile } from "../../test/support/backupTools";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { capturePrintedText } from "../../test/support/reportText";
import { listFinishedJobs } from "../database/archive";
import { SCHEMA_VERSION } from "../database/migrations";
import { regenerateReport } from "../reports/finishJob";

// Each file was written by the app at that format version and is never written again.
const SAMPLE_FILES = [
  {
    version: 1,
    expectedJob: { title: "Lindenallee 14", customerName: "Wohnbau Nord", outcomeCounts: { pass: 1, fail: 1 } },
    expectedPdfByteCount: 1528,
    expectedFinding: "58.6 °C after 30 s. At least 55.0 °C is required.",
  },
];

test("the current format version has a sample file", () => {
  expect(SAMPLE_FILES.at(-1).version).toBe(SCHEMA_VERSION);
});

describe.each(SAMPLE_FILES)("a backup of format version $version", (sampleFile) => {
  let fixtures;
  let job;

  beforeEach(async () => {
    fixtures = await createJobFixtures();
    await importFile(fixtures, `test/fixtures/backup-v${sampleFile.version}.gaugebook`);
    [job] = await fixtures.read(listFinishedJobs, { limit: 1 });
  });

  test("restores its finished job", () => {
    expect(job).toMatchObject(sampleFile.expectedJob);
  });

  test("restores the signed PDF", async () => {
    expect(await fixtures.services.fileStorage.getSize(job.pdfPath)).toBe(sampleFile.expectedPdfByteCount);
  });

  test("restores the data from which the report is regenerated", async () => {
    const text = await capturePrintedText(fixtures, () => regenerateReport(fixtures, job.id));

    expect(text).toContain(sampleFile.expectedFinding);
  });
});
