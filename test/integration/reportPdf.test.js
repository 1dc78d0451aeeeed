import sharp from "sharp";
import { createSampleSignature, finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createMeasuredBuildingJob, createMeasuredQuickJob } from "../../dev/sampleData/sampleReportJobs";
import { listUncapturedRecordings, saveChartImagePath } from "../../src/database/chartImages";
import { saveCustomer } from "../../src/database/customers";
import { saveNote } from "../../src/database/notes";
import { updateSettings } from "../../src/database/settings";
import { deleteItem } from "../../src/database/structureDeletion";
import { regenerateReport } from "../../src/reports/finishJob";
import { createLargeJob } from "../support/createLargeJob";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { capturePrintedHtml, readReportPages } from "../support/reportText";

const CHART_IMAGE = { width: 1080, height: 540, channels: 3, background: "white" };

const createEnvironment = () => createTestEnvironment({ isPrintingWithChromium: true });

async function addChartImages({ services, database }, jobId) {
  await services.fileStorage.writeFile("chart.png", await sharp({ create: CHART_IMAGE }).png().toBuffer());
  await database.write(async (connection) => {
    for (const recording of await listUncapturedRecordings(connection, jobId)) {
      await saveChartImagePath(connection, recording, "chart.png");
    }
  });
}

async function printReport(environment, jobId, options) {
  await addChartImages(environment, jobId);
  await finishSampleJob(environment, jobId, options);
  return readReportPages(environment, jobId);
}

describe("the report of one simulated gas tightness test", () => {
  let pages;

  beforeAll(async () => {
    const environment = await createEnvironment();
    const parameters = { pipeSection: "Meter to boiler", pipeVolume: "under100" };
    const { jobId } = await environment.database.write((connection) =>
      createMeasuredQuickJob(connection, { templateId: "gas-tightness", parameters, values: 160, source: "simulated" }),
    );
    pages = await printReport(environment, jobId);
  });

  test("is one A4 page", () => {
    expect(pages).toMatchObject([{ widthPt: expect.closeTo(595, -1), heightPt: expect.closeTo(842, -1) }]);
  });

  test("says Simulated values", () => {
    expect(pages[0].text).toContain("Simulated values");
  });

  test("has a chart of each run", () => {
    expect(pages[0].imageCount).toBe(2);
  });
});

test("a page holds at least four failed tap temperatures of different rooms", async () => {
  const environment = await createEnvironment();
  const { jobId } = await environment.database.write((connection) =>
    createMeasuredBuildingJob(connection, {
      source: "sensor",
      unitCount: 4,
      points: [{ name: "Hot tap", templateId: "hot-tap" }],
      failedIndexes: [0, 1, 2, 3, 4, 5, 6, 7],
    }),
  );

  const pages = await printReport(environment, jobId);

  expect(pages[1].imageCount).toBeGreaterThanOrEqual(4);
});

describe("users' text", () => {
  const names = ["<img src=x>", "=1+1", 'Łukasz "Ş"; 2. OG', "Bad 🛁", "</style><!--", "$t(common:appName) {{count}}"];
  let text;

  beforeAll(async () => {
    const environment = await createEnvironment();
    const { jobId } = await environment.database.write(async (connection) => {
      await updateSettings(connection, { companyName: names[4] });
      const customerId = await createSampleCustomer(connection, { name: names[0] });
      const job = await createMeasuredBuildingJob(connection, { customerId, name: names[1], roomNames: [names[3]] });
      await saveNote(connection, job.jobPoints[0].id, names[5]);
      return job;
    });
    const pages = await printReport(environment, jobId, {
      signatures: [createSampleSignature({ signerName: names[2] })],
    });
    text = pages.map((page) => page.text).join(" ");
  });

  test.each(names)("%s appears as typed", (name) => {
    expect(text).toContain(name);
  });
});

test("later edits of the customer and the building do not change a regenerated report", async () => {
  const environment = await createEnvironment();
  const customerId = await environment.database.write((connection) => createSampleCustomer(connection));
  const { jobId, buildingId, jobPoints } = await environment.database.write((connection) =>
    createMeasuredBuildingJob(connection, { customerId }),
  );
  const signedPages = await printReport(environment, jobId);

  await environment.database.write(async (connection) => {
    await saveCustomer(connection, { id: customerId, name: "Renamed" });
    await deleteItem(connection, { ...jobPoints[0].locationPath.at(-1), buildingId });
  });
  await regenerateReport(environment, jobId);

  expect(signedPages[0].text).toMatch(/Wohnbau Nord.*Kitchen/);
  expect(await readReportPages(environment, jobId)).toEqual(signedPages);
});

describe("a report of 200 points with 400 distinct photos", () => {
  let partByteCounts;
  let pages;

  beforeAll(async () => {
    const environment = await createEnvironment();
    const jobId = await createLargeJob(environment, 200);
    const htmlParts = await capturePrintedHtml(environment, () => finishSampleJob(environment, jobId));
    partByteCounts = htmlParts.map((html) => Buffer.byteLength(html));
    pages = await readReportPages(environment, jobId);
  }, 600_000);

  test("is printed in several parts of at most 5 MB", () => {
    expect(partByteCounts.length).toBeGreaterThan(5);
    expect(Math.max(...partByteCounts)).toBeLessThanOrEqual(5_000_000);
  });

  test("holds every photo", () => {
    expect(pages.reduce((imageCount, page) => imageCount + page.imageCount, 0)).toBe(400);
  });

  test("numbers every page", () => {
    const footers = pages.map((page) => page.text.match(/Page \d+ of \d+$/)[0]);

    expect(footers).toEqual(pages.map((page, index) => `Page ${index + 1} of ${pages.length}`));
  });

  test("has no page with only its footer", () => {
    expect(pages.filter((page) => !/Photo|Technician/.test(page.text))).toEqual([]);
  });
});
