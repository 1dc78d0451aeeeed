import { createSampleSignature } from "../../dev/sampleData/finishSampleJob";
import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createSampleQuickJob } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { storeSignatures } from "../reports/signatureFiles";
import { listJobs } from "./jobLists";
import { addPointToJob } from "./jobPointAddition";
import { attachCustomer } from "./jobs";
import { saveNote } from "./notes";
import { deleteEmptyQuickJob, setJobLocation } from "./quickJobs";
import { listSignatures } from "./signatures";

const ADDED_POINT = { name: "Sink", templateId: "hot-tap", locationPath: [] };

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

describe("deleteEmptyQuickJob", () => {
  test.each([
    ["a location", (connection, { jobId }) => setJobLocation(connection, jobId, "Kirchweg 21")],
    ["a note", (connection, { jobPointId }) => saveNote(connection, jobPointId, "Valve seized")],
    ["an added point", (connection, { jobId }) => addPointToJob(connection, jobId, ADDED_POINT)],
    [
      "a customer",
      async (connection, { jobId }) => attachCustomer(connection, jobId, await createSampleCustomer(connection)),
    ],
  ])("keeps a job with %s", async (_, addContent) => {
    const ids = await fixtures.write(createSampleQuickJob);
    await fixtures.write(addContent, ids);

    await fixtures.write(deleteEmptyQuickJob, ids.jobId);

    expect(await fixtures.read(listJobs, { statusFilter: "all", limit: 10 })).toHaveLength(1);
  });
});

describe("setJobLocation", () => {
  test.each([
    ["Kirchweg 21", 1],
    ["Kirchweg 23", 0],
  ])("from Kirchweg 21 to %s leaves %i signatures", async (location, expectedCount) => {
    const { jobId } = await fixtures.write(createSampleQuickJob, { values: 62, location: "Kirchweg 21" });
    await storeSignatures(fixtures, jobId, [createSampleSignature()]);

    await fixtures.write(setJobLocation, jobId, location);

    expect(await fixtures.read(listSignatures, jobId)).toHaveLength(expectedCount);
  });

  test("refuses a finished job", async () => {
    const { jobId } = await fixtures.createFinishedQuickJob();

    await expect(fixtures.write(setJobLocation, jobId, "Kirchweg 23")).rejects.toThrow("read-only");
  });
});
