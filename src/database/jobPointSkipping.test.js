import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createSamplePlannedJob, createSampleQuickJob } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { getOutcome } from "../domain/outcomes";
import { listAttempts, redoJobPoint, startAttempt } from "./attempts";
import { getJobOverview } from "./jobLists";
import { getJobPoint } from "./jobPoints";
import { restoreSkippedJobPoints, skipJobPoints } from "./jobPointSkipping";
import { getJob } from "./jobs";
import { saveCompletedRecording } from "./recordings";

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

const skipPoint = (jobPointId) => fixtures.write(skipJobPoints, [jobPointId], "No access");
const getPointOutcome = async (jobPointId) => getOutcome(await fixtures.read(getJobPoint, jobPointId));

async function createRedonePoint(measuredValue) {
  const { jobPointId } = await fixtures.write(createSampleQuickJob, { targetMax: 60, values: measuredValue });
  await fixtures.write(redoJobPoint, jobPointId);
  return jobPointId;
}

async function recordFirstSample(jobPointId, value) {
  const attempt = await fixtures.write(startAttempt, jobPointId);
  await fixtures.write(saveCompletedRecording, {
    attemptId: attempt.id,
    stepId: "measurement",
    channelId: "value",
    source: "manual",
    unit: "°C",
    samples: [{ offsetMs: 0, value }],
  });
}

describe("skipJobPoints", () => {
  test("stores the reason", async () => {
    const { jobPointId } = await fixtures.write(createSampleQuickJob);

    await fixtures.write(skipJobPoints, [jobPointId], 'Tenant\'s dog; "no"');

    expect((await fixtures.read(getJobPoint, jobPointId)).skipReason).toBe('Tenant\'s dog; "no"');
  });

  test("leaves the measured points of a unit as they are", async () => {
    const { jobId, jobPoints } = await fixtures.write(createSamplePlannedJob);
    await fixtures.write(measureJobPoint, jobPoints[0].id, { values: 12 });
    await fixtures.write(measureJobPoint, jobPoints[1].id, { values: 50 });

    await fixtures.write(
      skipJobPoints,
      jobPoints.map(({ id }) => id),
      "No access",
    );

    expect((await fixtures.read(getJob, jobId)).outcomeCounts).toMatchObject({ pass: 1, fail: 1, skipped: 2 });
  });

  test("does not count the pass of an attempt before Redo", async () => {
    const jobPointId = await createRedonePoint(58);

    await skipPoint(jobPointId);

    expect(await getPointOutcome(jobPointId)).toBe("skipped");
  });

  test("keeps a fail after Redo", async () => {
    const jobPointId = await createRedonePoint(62);

    await skipPoint(jobPointId);

    expect(await getPointOutcome(jobPointId)).toBe("fail");
  });

  test("keeps a fail when the attempt after Redo has no reading yet", async () => {
    const jobPointId = await createRedonePoint(62);
    await fixtures.write(startAttempt, jobPointId);

    await skipPoint(jobPointId);

    expect(await getPointOutcome(jobPointId)).toBe("fail");
  });

  test("keeps a fail when the point is skipped a second time", async () => {
    const jobPointId = await createRedonePoint(62);
    await fixtures.write(startAttempt, jobPointId);
    await skipPoint(jobPointId);
    await fixtures.write(restoreSkippedJobPoints, [jobPointId]);

    await skipPoint(jobPointId);

    expect(await getPointOutcome(jobPointId)).toBe("fail");
  });

  test("keeps a fail when the run after Redo is abandoned within the target", async () => {
    const point = { parameters: { method: "timed" }, targetMax: 60, values: 62 };
    const { jobPointId } = await fixtures.write(createSampleQuickJob, point);
    await fixtures.write(redoJobPoint, jobPointId);
    await recordFirstSample(jobPointId, 20);

    await skipPoint(jobPointId);

    expect(await getPointOutcome(jobPointId)).toBe("fail");
  });

  test("does not store the attempt that it ends as a pass", async () => {
    const { jobPointId } = await fixtures.write(createSampleQuickJob, {
      parameters: { method: "timed" },
      targetMax: 60,
    });
    await recordFirstSample(jobPointId, 20);

    await skipPoint(jobPointId);

    const [{ evaluation }] = await fixtures.read(listAttempts, jobPointId);
    expect(evaluation).toMatchObject({ result: "none", isIncomplete: true });
  });

  test("keeps the fail of an unfinished attempt", async () => {
    const { jobPointId } = await fixtures.write(createSampleQuickJob, { targetMax: 60 });
    await recordFirstSample(jobPointId, 62);

    await skipPoint(jobPointId);

    expect(await getPointOutcome(jobPointId)).toBe("fail");
  });
});

describe("restoreSkippedJobPoints", () => {
  test("makes the point pending without its reason", async () => {
    const { jobPointId } = await fixtures.write(createSampleQuickJob);
    await skipPoint(jobPointId);

    await fixtures.write(restoreSkippedJobPoints, [jobPointId]);

    expect(await fixtures.read(getJobPoint, jobPointId)).toMatchObject({ status: "pending", skipReason: null });
  });

  test("resumes the job at the restored point", async () => {
    const { jobId, jobPoints } = await fixtures.write(createSamplePlannedJob);
    await skipPoint(jobPoints[2].id);

    await fixtures.write(restoreSkippedJobPoints, [jobPoints[2].id]);

    expect((await fixtures.read(getJobOverview, jobId)).resumePoint.id).toBe(jobPoints[2].id);
  });
});
