import { FAKE_BAROMETER } from "../../dev/fakeSensorDevices";
import { advanceTime, listOffsetsMs, shiftWallClock, startTimedRun } from "../../test/support/createRecorderFixture";

const HOUR_MS = 3_600_000;

describe("a phone call", () => {
  test("stores the samples on entering the background", async () => {
    const fixture = await startTimedRun(1000);

    await fixture.getState().enterBackground();

    expect(listOffsetsMs(await fixture.getRecording())).toEqual([0, 1000]);
  });

  test("counts toward the countdown", async () => {
    const fixture = await startTimedRun(2000);

    await fixture.runInBackground(() => advanceTime(10_000));

    expect(fixture.getState()).toMatchObject({ status: "running", remainingSec: 18 });
  });

  test("leaves a gap without samples", async () => {
    const fixture = await startTimedRun(1000);
    await fixture.runInBackground(() => advanceTime(2000));

    await advanceTime(1000);
    await fixture.getState().stop();

    expect(await fixture.getRecording()).toMatchObject({
      gaps: [{ startMs: 1000, endMs: 4000 }],
      samples: [{ offsetMs: 0 }, { offsetMs: 1000 }, { offsetMs: 4000 }],
    });
  });

  test("does not end the run with a queued reading that arrives on return", async () => {
    const fixture = await startTimedRun(1000);
    await fixture.runInBackground(() => advanceTime(59_900));

    await advanceTime(200);

    expect(fixture.getState()).toMatchObject({ status: "running", remainingSec: 0, sampleCount: 2 });
  });
});

describe("the lock screen, while the phone sleeps", () => {
  async function recordUntilSleep() {
    const fixture = await startTimedRun(2000);
    await fixture.runInBackground(() => shiftWallClock(20_000));
    return fixture;
  }

  test("asks the user to confirm the time that only the wall clock measured", async () => {
    const fixture = await recordUntilSleep();

    expect(fixture.getState()).toMatchObject({ status: "interrupted", interruptedDurationMs: 20_000 });
  });

  test("leaves a gap of the real duration after resume", async () => {
    const fixture = await recordUntilSleep();

    fixture.getState().resume();
    await advanceTime(8000);

    expect(await fixture.getRecording()).toMatchObject({ isPartial: true, gaps: [{ startMs: 2000, endMs: 23_000 }] });
  });

  test("still asks after another period in the background", async () => {
    const fixture = await recordUntilSleep();

    await fixture.runInBackground(() => advanceTime(3000));

    expect(fixture.getState()).toMatchObject({ status: "interrupted", interruptedDurationMs: 23_000 });
  });
});

describe("a change of the phone's clock", () => {
  test.each([
    ["forward", HOUR_MS],
    ["back", -HOUR_MS],
  ])("%s in the foreground has no effect on the samples", async (direction, shiftMs) => {
    const fixture = await startTimedRun(1000);

    shiftWallClock(shiftMs);
    await advanceTime(2000);
    await fixture.getState().stop();

    expect(listOffsetsMs(await fixture.getRecording())).toEqual([0, 1000, 2000, 3000]);
  });

  test("forward in the foreground is not taken for sleep later", async () => {
    const fixture = await startTimedRun(1000);
    shiftWallClock(HOUR_MS);

    await fixture.runInBackground(() => advanceTime(1000));

    expect(fixture.getState()).toMatchObject({ status: "running", remainingSec: 28 });
  });

  test("forward in the background does not complete the run", async () => {
    const fixture = await startTimedRun(1000);

    await fixture.runInBackground(() => shiftWallClock(HOUR_MS));
    await advanceTime(5000);

    expect(fixture.getState()).toMatchObject({ status: "interrupted", sampleCount: 2 });
  });

  test("back in the background has no effect on the countdown", async () => {
    const fixture = await startTimedRun(1000);

    await fixture.runInBackground(() => shiftWallClock(-HOUR_MS));

    expect(fixture.getState()).toMatchObject({ status: "running", remainingSec: 29 });
  });

  test("back before a restart does not reorder the samples", async () => {
    const fixture = await startTimedRun(4000);
    await fixture.simulateKill(() => shiftWallClock(-HOUR_MS));

    fixture.getState().resume();
    await advanceTime(2000);

    const { points } = fixture.getState().series.temperature;
    expect(points.map((point) => point.offsetMs)).toEqual([0, 1000, 2000, 3000, 4000, 5000]);
  });
});

test("a blocked JavaScript thread leaves a gap", async () => {
  const fixture = await startTimedRun(1000);
  const getMonotonicMs = performance.now.bind(performance);
  jest.spyOn(performance, "now").mockImplementation(() => getMonotonicMs() + 8000);

  await advanceTime(1000);

  expect(fixture.getState().series.temperature.gaps).toEqual([{ startMs: 1000, endMs: 10_000 }]);
});

describe("a killed app", () => {
  test.each([9000, 9999, 10_000, 11_500])("loses at most 3 s of samples at %i ms", async (durationMs) => {
    const fixture = await startTimedRun(durationMs);

    await fixture.simulateKill();

    expect(durationMs - listOffsetsMs(await fixture.getRecording()).at(-1)).toBeLessThanOrEqual(3000);
  });

  test("logs nothing until the user decides", async () => {
    const fixture = await startTimedRun(4000);
    await fixture.simulateKill(() => advanceTime(6000));

    await advanceTime(60_000);

    expect(fixture.getState()).toMatchObject({ status: "interrupted", interruptedDurationMs: 7000, sampleCount: 4 });
  });

  test("resumes after a gap", async () => {
    const fixture = await startTimedRun(4000);
    await fixture.simulateKill(() => advanceTime(6000));

    fixture.getState().resume();
    await advanceTime(20_000);

    expect(await fixture.getRecording()).toMatchObject({
      gaps: [{ startMs: 3000, endMs: 10_000 }],
      statistics: { sampleCount: 25 },
    });
  });

  test("lets the user keep the partial data", async () => {
    const fixture = await startTimedRun(4000);
    await fixture.simulateKill();

    await fixture.getState().stop();

    expect(await fixture.getRecording()).toMatchObject({ isPartial: true, statistics: { sampleCount: 4 } });
  });

  test("keeps the gaps from before the kill", async () => {
    const fixture = await startTimedRun(1000);
    await fixture.runInBackground(() => advanceTime(2000));
    await advanceTime(3000);

    await fixture.simulateKill();

    expect(fixture.getState().series.temperature.gaps).toEqual([{ startMs: 1000, endMs: 4000 }]);
  });

  test("is not resumed by another device", async () => {
    const fixture = await startTimedRun(4000);
    await fixture.simulateKill(() => fixture.sensorStore.getState().connect(FAKE_BAROMETER.id));

    fixture.getState().resume();
    await advanceTime(5000);

    expect(fixture.getState()).toMatchObject({ status: "reconnecting", sampleCount: 4 });
  });

  test("finds a run finished that was stored just before", async () => {
    const fixture = await startTimedRun(30_000);

    await fixture.simulateKill();

    expect(fixture.getState().status).toBe("finished");
  });
});
