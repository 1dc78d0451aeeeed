import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSamplePlannedJob } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { listAttempts, redoJobPoint, startAttempt } from "./attempts";
import { markJobFinished } from "./jobLifeCycle";
import { addPointToJob } from "./jobPointAddition";
import { setCurrentJobPoint } from "./jobPoints";
import { restoreSkippedJobPoints } from "./jobPointSkipping";
import { getJob, reopenJob } from "./jobs";
import { getNote, saveNote } from "./notes";
import { listSignatures } from "./signatures";

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

const getStatus = async (jobId) => (await fixtures.read(getJob, jobId)).status;

describe("job status", () => {
  test("stays draft when a point is only viewed", async () => {
    const { jobId, jobPoints } = await fixtures.write(createSamplePlannedJob);

    await fixtures.write(setCurrentJobPoint, jobId, jobPoints[1].id);

    expect(await getStatus(jobId)).toBe("draft");
  });

  test("becomes in_progress with the first step", async () => {
    const { jobId, jobPoints } = await fixtures.write(createSamplePlannedJob);

    await fixtures.write(startAttempt, jobPoints[0].id);

    expect(await getStatus(jobId)).toBe("in_progress");
  });

  test("becomes signing when every point is done or skipped", async () => {
    const { jobId } = await fixtures.createMeasuredJob({ lockedUnits: ["Flat 2"] });

    expect(await getStatus(jobId)).toBe("signing");
  });

  test("cannot become finished with a pending point", async () => {
    const { jobId } = await fixtures.write(createSamplePlannedJob);

    await expect(fixtures.write(markJobFinished, jobId, {})).rejects.toThrow("with status draft");
  });

  test("cannot become finished without a signature", async () => {
    const { jobId } = await fixtures.createMeasuredJob();

    await expect(fixtures.write(markJobFinished, jobId, {})).rejects.toThrow("without a signature");
  });
});

describe.each([
  ["redoing a point", (connection, { jobPoints }) => redoJobPoint(connection, jobPoints[0].id)],
  ["restoring a skipped point", (connection, { jobPoints }) => restoreSkippedJobPoints(connection, [jobPoints[4].id])],
  [
    "adding a point",
    (connection, { jobId }) =>
      addPointToJob(connection, jobId, { locationPath: [], name: "Shower", templateId: "hot-tap" }),
  ],
])("%s while signing", (_, editJob) => {
  let job;

  beforeEach(async () => {
    job = await fixtures.createSignedJob({ lockedUnits: ["Flat 2"] });
    await fixtures.write(editJob, job);
  });

  test("returns the job to in_progress", async () => {
    expect(await getStatus(job.jobId)).toBe("in_progress");
  });

  test("clears the signatures", async () => {
    expect(await fixtures.read(listSignatures, job.jobId)).toEqual([]);
  });
});

describe("redo", () => {
  test("keeps the earlier attempt", async () => {
    const { jobPoints } = await fixtures.createMeasuredJob();

    await fixtures.write(redoJobPoint, jobPoints[0].id);
    await fixtures.write(startAttempt, jobPoints[0].id);

    expect(await fixtures.read(listAttempts, jobPoints[0].id)).toMatchObject([
      { evaluation: { result: "pass" } },
      { evaluation: null },
    ]);
  });

  test("keeps the note", async () => {
    const { jobPoints } = await fixtures.createMeasuredJob();
    await fixtures.write(saveNote, jobPoints[0].id, "Aerator cleaned");

    await fixtures.write(redoJobPoint, jobPoints[0].id);

    expect(await fixtures.read(getNote, jobPoints[0].id)).toBe("Aerator cleaned");
  });
});

describe("reopenJob", () => {
  test("returns the job to in_progress with its results", async () => {
    const { jobId } = await fixtures.createFinishedJob();

    await fixtures.write(reopenJob, jobId);

    expect(await fixtures.read(getJob, jobId)).toMatchObject({ status: "in_progress", outcomeCounts: { pass: 8 } });
  });

  test("deletes the PDF", async () => {
    const { jobId, pdfPath } = await fixtures.createFinishedJob();

    await fixtures.write(reopenJob, jobId);

    expect(await fixtures.services.fileStorage.getSize(pdfPath)).toBeNull();
  });

  test("deletes the signatures", async () => {
    const { jobId } = await fixtures.createFinishedJob();

    await fixtures.write(reopenJob, jobId);

    expect(await fixtures.read(listSignatures, jobId)).toEqual([]);
  });

  test("deletes the signature files", async () => {
    const { jobId } = await fixtures.createFinishedJob();
    const [{ svgPath }] = await fixtures.read(listSignatures, jobId);

    await fixtures.write(reopenJob, jobId);

    expect(await fixtures.services.fileStorage.getSize(svgPath)).toBeNull();
  });

  test("gives the next report revision 2, also after a repeated call", async () => {
    const { jobId } = await fixtures.createFinishedJob();

    await fixtures.write(reopenJob, jobId);
    await fixtures.write(reopenJob, jobId);
    await finishSampleJob(fixtures, jobId);

    expect(await fixtures.read(getJob, jobId)).toMatchObject({ status: "finished", revision: 2 });
  });
});
