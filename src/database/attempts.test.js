import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createJobFixtures } from "../../test/support/jobFixtures";
import {
  closeOpenAttempt,
  finishAttempt,
  hasRecordedFailure,
  listAttempts,
  redoJobPoint,
  startAttempt,
} from "./attempts";
import { createQuickJob } from "./jobCreation";
import { getJobPoint } from "./jobPoints";
import { appendSamples, createRecording, listRecordings } from "./recordings";

let read, write, jobPointId;

beforeEach(async () => {
  ({ read, write } = await createJobFixtures());
  ({ jobPointId } = await write(createQuickJob, {
    templateId: "general-temperature",
    name: "Flow pipe",
    targetMax: 60,
  }));
});

async function measureThenRedo(value) {
  await write(measureJobPoint, jobPointId, { values: value });
  await write(redoJobPoint, jobPointId);
}

async function startAttemptWithSample(value) {
  const { id: attemptId } = await write(startAttempt, jobPointId);
  const fields = { attemptId, stepId: "measurement", channelId: "value", unit: "°C", source: "manual" };
  await write(appendSamples, await write(createRecording, fields), { samples: [{ offsetMs: 0, value }] });
  return attemptId;
}

describe("startAttempt", () => {
  test("reuses the open attempt", async () => {
    await write(startAttempt, jobPointId);
    await write(startAttempt, jobPointId);

    expect(await read(listAttempts, jobPointId)).toHaveLength(1);
  });

  test("refuses a point that is done", async () => {
    await write(measureJobPoint, jobPointId, { values: 55 });

    await expect(write(startAttempt, jobPointId)).rejects.toThrow("with status done");
  });

  test("starts a second attempt after Redo", async () => {
    await measureThenRedo(62);

    expect(await write(startAttempt, jobPointId)).toMatchObject({ attemptNumber: 2, stepIndex: 0 });
  });
});

describe("finishAttempt", () => {
  test("completes the point with the result of its evaluation", async () => {
    await write(finishAttempt, await startAttemptWithSample(62));

    expect(await read(getJobPoint, jobPointId)).toMatchObject({ status: "done", result: "fail" });
  });

  test("marks a point without a value as incomplete", async () => {
    const attempt = await write(startAttempt, jobPointId);

    await write(finishAttempt, attempt.id);

    expect(await read(getJobPoint, jobPointId)).toMatchObject({ result: "none", isIncomplete: true });
  });

  test("refuses to evaluate an attempt again", async () => {
    const attemptId = await startAttemptWithSample(62);
    await write(finishAttempt, attemptId);

    await expect(write(finishAttempt, attemptId)).rejects.toThrow("No open attempt");
  });
});

test("closeOpenAttempt keeps the samples of an open recording as partial data", async () => {
  const attemptId = await startAttemptWithSample(55);

  await write(closeOpenAttempt, jobPointId);

  expect(await read(listRecordings, attemptId)).toMatchObject([{ isPartial: true, statistics: { mean: 55 } }]);
});

describe("hasRecordedFailure", () => {
  test.each([
    [[], false],
    [[62], true],
    [[62, 55], false],
    [[55, 62], true],
  ])("after attempts with the values %j is %p", async (values, isExpectedFailed) => {
    for (const value of values) {
      await measureThenRedo(value);
    }

    expect(await read(hasRecordedFailure, jobPointId)).toBe(isExpectedFailed);
  });

  test("finds a failure in the open attempt", async () => {
    await startAttemptWithSample(62);

    expect(await read(hasRecordedFailure, jobPointId)).toBe(true);
  });

  test("is not superseded by an attempt that was abandoned", async () => {
    await measureThenRedo(62);
    await write(startAttempt, jobPointId);
    await write(closeOpenAttempt, jobPointId);

    expect(await read(hasRecordedFailure, jobPointId)).toBe(true);
  });
});
