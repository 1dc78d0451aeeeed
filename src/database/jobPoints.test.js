import { createSamplePlannedJob, createSampleQuickJob, measureSampleTaps } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { addPointToJob } from "./jobPointAddition";
import { findNextPendingJobPoint, getJobPoint, listJobPoints } from "./jobPoints";
import { getNote } from "./notes";
import { listStructureRows } from "./structure";

const SHOWER = { name: "Shower", templateId: "hot-tap", locationPath: [] };

let fixtures;
let job;

beforeEach(async () => {
  fixtures = await createJobFixtures();
  job = await fixtures.write(createSamplePlannedJob, { unitCount: 2 });
});

describe("findNextPendingJobPoint", () => {
  test("passes over points that are done", async () => {
    await fixtures.write(measureSampleTaps, job.jobPoints.slice(2, 5));

    const nextPoint = await fixtures.read(findNextPendingJobPoint, job.jobId, job.jobPoints[2].id);

    expect(nextPoint.sortIndex).toBe(5);
  });

  test("returns to the first pending point after the last one", async () => {
    await fixtures.write(measureSampleTaps, [job.jobPoints[0], job.jobPoints[7]]);

    const nextPoint = await fixtures.read(findNextPendingJobPoint, job.jobId, job.jobPoints[7].id);

    expect(nextPoint.sortIndex).toBe(1);
  });

  test("returns null when no point is pending", async () => {
    await fixtures.write(measureSampleTaps, job.jobPoints);

    expect(await fixtures.read(findNextPendingJobPoint, job.jobId)).toBeNull();
  });
});

describe("addPointToJob", () => {
  test.each([
    ["the building", 0, 0],
    ["the second flat", 2, 4],
    ["the second flat's kitchen", 3, 6],
  ])("gives a point on %s its position in the tree", async (_, depth, expectedIndex) => {
    const locationPath = job.jobPoints[4].locationPath.slice(0, depth);

    const jobPointId = await fixtures.write(addPointToJob, job.jobId, { ...SHOWER, locationPath });

    expect(await fixtures.read(getJobPoint, jobPointId)).toMatchObject({ status: "pending", sortIndex: expectedIndex });
  });

  test("adds a new room with its point to the building", async () => {
    const locationPath = job.jobPoints[4].locationPath.slice(0, 2);

    await fixtures.write(addPointToJob, job.jobId, { ...SHOWER, locationPath, roomName: "Guest WC" });

    const rows = await fixtures.read(listStructureRows, job.buildingId);
    expect(rows.slice(-2)).toMatchObject([
      { name: "Guest WC", depth: 2 },
      { name: "Shower", depth: 3 },
    ]);
  });

  test("keeps the points of a quick job's room together", async () => {
    const { jobId } = await fixtures.write(createSampleQuickJob);
    const showerId = await fixtures.write(addPointToJob, jobId, { ...SHOWER, roomName: "Bathroom" });
    await fixtures.write(addPointToJob, jobId, { ...SHOWER, name: "Sink", roomName: "Kitchen" });
    const { locationPath } = await fixtures.read(getJobPoint, showerId);

    await fixtures.write(addPointToJob, jobId, { ...SHOWER, name: "Basin", locationPath });

    const jobPoints = await fixtures.read(listJobPoints, jobId);
    expect(jobPoints.map((jobPoint) => jobPoint.name)).toEqual(["Temperature", "Shower", "Basin", "Sink"]);
  });

  test("stores the notes of a quick job's new point as its note", async () => {
    const { jobId } = await fixtures.write(createSampleQuickJob);

    const jobPointId = await fixtures.write(addPointToJob, jobId, { ...SHOWER, notes: "Behind the door" });

    expect(await fixtures.read(getNote, jobPointId)).toBe("Behind the door");
  });
});
