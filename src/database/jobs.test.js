import { createFinishedQuickJob } from "../../dev/sampleData/sampleArchive";
import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createSamplePlannedJob, createSampleQuickJob } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { startAttempt } from "./attempts";
import { getHomeSummary, listJobs } from "./jobLists";
import { setCurrentJobPoint } from "./jobPoints";
import { attachCustomer, deleteJob, getJob } from "./jobs";
import { deleteItem } from "./structureDeletion";

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

async function countRows(tableName) {
  const { rowCount } = await fixtures.read((connection) =>
    connection.getFirst(`SELECT count(*) AS row_count FROM ${tableName}`),
  );
  return rowCount;
}

describe("deleteJob", () => {
  test.each(["jobs", "job_points", "attempts", "samples", "signatures"])("empties %s", async (tableName) => {
    const { jobId } = await fixtures.createFinishedQuickJob();

    await fixtures.write(deleteJob, jobId);

    expect(await countRows(tableName)).toBe(0);
  });

  test("deletes the job's files", async () => {
    const { jobId, pdfPath } = await fixtures.createFinishedQuickJob();

    await fixtures.write(deleteJob, jobId);

    expect(await fixtures.services.fileStorage.getSize(pdfPath)).toBeNull();
  });

  test("erases an archived point that only this job referred to", async () => {
    const { jobId, buildingId, jobPoints } = await fixtures.createFinishedJob();
    await fixtures.write(deleteItem, { id: jobPoints[0].pointId, buildingId });
    expect(await countRows("measuring_points")).toBe(8);

    await fixtures.write(deleteJob, jobId);

    expect(await countRows("measuring_points")).toBe(7);
  });
});

describe("attachCustomer", () => {
  let customerId;

  beforeEach(async () => {
    customerId = await fixtures.write(createSampleCustomer, { name: "MÜLLER" });
  });

  test("files a finished quick job under the customer", async () => {
    const { jobId } = await fixtures.createFinishedQuickJob();

    await fixtures.write(attachCustomer, jobId, customerId);

    expect(await fixtures.read(getJob, jobId)).toMatchObject({
      customerId,
      searchText: expect.stringContaining("muller"),
    });
  });

  test("leaves the signed report unchanged", async () => {
    const { jobId, pdfPath } = await fixtures.createFinishedQuickJob();

    await fixtures.write(attachCustomer, jobId, customerId);

    expect(await fixtures.read(getJob, jobId)).toMatchObject({
      status: "finished",
      pdfPath,
      signedHeader: { customer: null },
    });
  });

  test("refuses a finished job whose report names another customer", async () => {
    const jobId = await createFinishedQuickJob(fixtures, { customerId: await fixtures.write(createSampleCustomer) });

    await expect(fixtures.write(attachCustomer, jobId, customerId)).rejects.toThrow("read-only");
  });

  test("refuses a planned job", async () => {
    const { jobId } = await fixtures.write(createSamplePlannedJob);

    await expect(fixtures.write(attachCustomer, jobId, customerId)).rejects.toThrow("planned job");
  });
});

describe("listJobs", () => {
  test("pages through jobs with the same timestamp without repeating one", async () => {
    for (const location of ["A", "B", "C"]) {
      await fixtures.write(createSampleQuickJob, { location });
    }
    await fixtures.write((connection) => connection.run("UPDATE jobs SET updated_at = '2027-01-12T09:41:00.000Z'"));

    const firstPage = await fixtures.read(listJobs, { statusFilter: "all", limit: 2 });
    const secondPage = await fixtures.read(listJobs, { statusFilter: "all", limit: 2, afterRow: firstPage[1] });

    expect([...firstPage, ...secondPage].map((job) => job.location).sort()).toEqual(["A", "B", "C"]);
  });

  test.each([
    ["open", "draft"],
    ["finished", "finished"],
  ])("filters by %s", async (statusFilter, expectedStatus) => {
    await fixtures.write(createSampleQuickJob);
    await fixtures.createFinishedQuickJob();

    expect(await fixtures.read(listJobs, { statusFilter, limit: 10 })).toMatchObject([{ status: expectedStatus }]);
  });
});

describe("getHomeSummary", () => {
  test("resumes at the point that was open, although earlier ones are pending", async () => {
    const { jobId, jobPoints } = await fixtures.write(createSamplePlannedJob);
    await fixtures.write(setCurrentJobPoint, jobId, jobPoints[2].id);
    await fixtures.write(startAttempt, jobPoints[2].id);

    expect((await fixtures.read(getHomeSummary)).resumePoint.id).toBe(jobPoints[2].id);
  });

  test("does not offer to continue a draft", async () => {
    await fixtures.write(createSampleQuickJob);

    expect((await fixtures.read(getHomeSummary)).activeJob).toBeNull();
  });
});
