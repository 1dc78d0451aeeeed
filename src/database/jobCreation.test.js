import { createSampleBuilding, createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createSamplePlannedJob, createSampleQuickJob } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { formatLocationPath } from "../domain/text";
import { startAttempt } from "./attempts";
import { createFollowUpJob, createPlannedJob } from "./jobCreation";
import { getJobPoint, listJobPoints, listJobTemplates } from "./jobPoints";
import { attachCustomer, getJob } from "./jobs";
import { listRecentProcedures } from "./quickJobHistory";
import { deleteItem } from "./structureDeletion";

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

async function listPointLabels(jobId) {
  const jobPoints = await fixtures.read(listJobPoints, jobId);
  return jobPoints.map((jobPoint) => formatLocationPath([...jobPoint.locationPath.slice(1), jobPoint]));
}

describe("createPlannedJob", () => {
  test("creates a draft for the building's customer", async () => {
    const { jobId } = await fixtures.write(createSamplePlannedJob);

    expect(await fixtures.read(getJob, jobId)).toMatchObject({
      status: "draft",
      title: "Lindenallee 14",
      customerName: "Wohnbau Nord",
    });
  });

  test("includes every point in tree order by default", async () => {
    const { jobId } = await fixtures.write(createSamplePlannedJob);

    expect(await listPointLabels(jobId)).toEqual([
      "Flat 1 › Kitchen › Cold tap",
      "Flat 1 › Kitchen › Hot tap",
      "Flat 1 › Bathroom › Cold tap",
      "Flat 1 › Bathroom › Hot tap",
    ]);
  });

  test("puts a selection in tree order", async () => {
    const { buildingId, jobPoints } = await fixtures.write(createSamplePlannedJob);

    const jobId = await fixtures.write(createPlannedJob, {
      buildingId,
      pointIds: [jobPoints[3].pointId, jobPoints[0].pointId],
    });

    expect(await listPointLabels(jobId)).toEqual(["Flat 1 › Kitchen › Cold tap", "Flat 1 › Bathroom › Hot tap"]);
  });

  test("refuses an empty selection", async () => {
    const buildingId = await fixtures.write(createSampleBuilding);

    await expect(fixtures.write(createPlannedJob, { buildingId, pointIds: [] })).rejects.toThrow("without points");
  });

  test("remembers the technician for the next job", async () => {
    const buildingId = await fixtures.write(createSampleBuilding);
    await fixtures.write(createPlannedJob, { buildingId, technicianName: "K. Berg" });

    const { jobId } = await fixtures.write(createSampleQuickJob);

    expect((await fixtures.read(getJob, jobId)).technicianName).toBe("K. Berg");
  });

  test("stores each template of the job once", async () => {
    const { jobId } = await fixtures.write(createSamplePlannedJob);

    const templates = await fixtures.read(listJobTemplates, jobId);

    expect(templates.map((template) => template.id)).toEqual(["cold-tap", "hot-tap"]);
  });
});

describe("createQuickJob", () => {
  test("keeps a target of zero", async () => {
    const { jobPointId } = await fixtures.write(createSampleQuickJob, { targetMin: 0 });

    expect(await fixtures.read(getJobPoint, jobPointId)).toMatchObject({ targetMin: 0, targetMax: null, unit: "°C" });
  });

  test("lists the last used procedure first", async () => {
    for (const templateId of ["draught", "hot-tap", "draught"]) {
      await fixtures.write(createSampleQuickJob, { templateId });
    }

    const procedures = await fixtures.read(listRecentProcedures);

    expect(procedures.map((procedure) => procedure.templateId)).toEqual(["draught", "hot-tap"]);
  });

  test("remembers parameters that were entered in the runner", async () => {
    const { jobPointId } = await fixtures.write(createSampleQuickJob, { templateId: "flue-gas-loss" });
    await fixtures.write(startAttempt, jobPointId, { fuel: "mainsGas", ratedOutput: "upTo25" });

    const [procedure] = await fixtures.read(listRecentProcedures);

    expect(procedure.parameters).toMatchObject({ fuel: "mainsGas", ratedOutput: "upTo25" });
  });
});

describe("createFollowUpJob", () => {
  test("takes only the points that did not pass", async () => {
    const { jobId } = await fixtures.createFinishedJob({ failingUnits: ["Flat 1"], lockedUnits: ["Flat 2"] });

    const followUpId = await fixtures.write(createFollowUpJob, jobId);

    expect(await listPointLabels(followUpId)).toEqual([
      "Flat 1 › Kitchen › Hot tap",
      "Flat 1 › Bathroom › Hot tap",
      "Flat 2 › Kitchen › Cold tap",
      "Flat 2 › Kitchen › Hot tap",
      "Flat 2 › Bathroom › Cold tap",
      "Flat 2 › Bathroom › Hot tap",
    ]);
  });

  test("omits a point that was deleted from the building", async () => {
    const { jobId, buildingId, jobPoints } = await fixtures.createFinishedJob({ failingUnits: ["Flat 1"] });
    await fixtures.write(deleteItem, { id: jobPoints[1].pointId, buildingId });

    const followUpId = await fixtures.write(createFollowUpJob, jobId);

    expect(await listPointLabels(followUpId)).toEqual(["Flat 1 › Bathroom › Hot tap"]);
  });

  test("repeats a failed quick job at the same site", async () => {
    const { jobId } = await fixtures.createFinishedQuickJob({ targetMax: 60, location: "Cellar" });
    await fixtures.write(attachCustomer, jobId, await fixtures.write(createSampleCustomer));

    const followUpId = await fixtures.write(createFollowUpJob, jobId);

    expect(await fixtures.read(getJob, followUpId)).toMatchObject({
      location: "Cellar",
      customerName: "Wohnbau Nord",
      outcomeCounts: { pending: 1, fail: 0 },
    });
  });

  test("keeps the target of a quick job", async () => {
    const { jobId } = await fixtures.createFinishedQuickJob({ targetMax: 60 });

    const [jobPoint] = await fixtures.read(listJobPoints, await fixtures.write(createFollowUpJob, jobId));

    expect(jobPoint.targetMax).toBe(60);
  });
});
