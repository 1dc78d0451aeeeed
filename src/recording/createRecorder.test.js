import {
  advanceTime,
  createRecorderFixture,
  listOffsetsMs,
  startTimedRun,
} from "../../test/support/createRecorderFixture";

const FLUE_GAS_POINT = { templateId: "flue-gas-loss", parameters: { fuel: "mainsGas", ratedOutput: "upTo25" } };

function createTimedPoint(durationSec, intervalSec) {
  return { templateId: "general-temperature", parameters: { method: "timed", durationSec, intervalSec } };
}

describe("an undisturbed run", () => {
  test("finishes with the reading at its duration", async () => {
    const fixture = await startTimedRun(30_000);

    expect(fixture.getState()).toMatchObject({ status: "finished", sampleCount: 31 });
  });

  test("is still running just before its duration", async () => {
    const fixture = await startTimedRun(29_999);

    expect(fixture.getState()).toMatchObject({ status: "running", remainingSec: 1 });
  });

  test("is stored as complete, with its statistics", async () => {
    const fixture = await createRecorderFixture();
    fixture.fakeSensor.setValue("temperature", 58);

    await fixture.startRun();
    await advanceTime(30_000);

    expect(await fixture.getRecording()).toMatchObject({
      isPartial: false,
      gaps: [],
      statistics: { sampleCount: 31, min: 58, max: 58, mean: 58 },
      finishedAt: "2027-01-12T09:41:30.000Z",
    });
  });

  test("logs at the interval of its step", async () => {
    const fixture = await startTimedRun(1000, createTimedPoint(1, 0.25));

    expect(listOffsetsMs(await fixture.getRecording())).toEqual([0, 250, 500, 750, 1000]);
  });

  test("stores the device that supplied it", async () => {
    const fixture = await startTimedRun(0);

    expect(await fixture.getRecording()).toMatchObject({
      source: "simulated",
      device: { name: "SimMeter", serialNumber: "SIM-0001", channel: { id: "temperature" } },
    });
  });

  test("stores readings in the unit of the step, less the zero offset", async () => {
    const fixture = await createRecorderFixture({
      templateId: "gas-tightness",
      parameters: { pipeSection: "Cellar", pipeVolume: "under100" },
      zeroOffsets: { pressure: 0.5 },
    });
    fixture.fakeSensor.setValue("pressure", 16_000);

    await fixture.startRun();
    await advanceTime(0);
    await fixture.getState().stop();

    expect(await fixture.getRecording()).toMatchObject({ unit: "hPa", samples: [{ offsetMs: 0, value: 159.5 }] });
  });

  test("stores a reading outside the plausible range", async () => {
    const fixture = await createRecorderFixture();
    fixture.fakeSensor.setValue("temperature", 1300);
    await fixture.startRun();

    await advanceTime(30_000);

    expect((await fixture.getRecording()).statistics).toMatchObject({ sampleCount: 31, mean: 1300 });
  });

  test("stores one recording for each channel", async () => {
    const fixture = await startTimedRun(30_000, FLUE_GAS_POINT);

    expect(await fixture.listRecordings()).toMatchObject([
      { channelId: "oxygen", statistics: { sampleCount: 31 } },
      { channelId: "flueTemperature", statistics: { sampleCount: 31 } },
      { channelId: "airTemperature", statistics: { sampleCount: 31 } },
    ]);
  });

  test("publishes the figure that will be evaluated", async () => {
    const fixture = await startTimedRun(0, FLUE_GAS_POINT);

    expect(fixture.getState().figure.value).toBeCloseTo(6.4, 1);
  });

  test("publishes running statistics", async () => {
    const fixture = await createRecorderFixture();
    fixture.fakeSensor.setValue("temperature", 20);
    await fixture.startRun();
    await advanceTime(0);

    fixture.fakeSensor.setValue("temperature", 22);
    await advanceTime(1000);

    expect(fixture.getState().series.temperature.statistics).toEqual({ sampleCount: 2, min: 20, max: 22, mean: 21 });
  });
});

describe("start", () => {
  test("logs once after a double tap", async () => {
    const fixture = await createRecorderFixture();

    await Promise.all([fixture.startRun(), fixture.startRun()]);
    await advanceTime(30_000);

    expect(await fixture.listRecordings()).toMatchObject([{ statistics: { sampleCount: 31 } }]);
  });

  test("refuses a run of more than 36,000 samples", async () => {
    const fixture = await createRecorderFixture(createTimedPoint(9000, 0.25));

    await expect(fixture.startRun()).rejects.toThrow("Planned sample count 36001 exceeds 36000");
  });

  test("can be repeated after a failed write", async () => {
    const fixture = await createRecorderFixture();
    fixture.simulatedDevice.setState({ isWritingFailing: true });
    await expect(fixture.startRun()).rejects.toThrow("isWritingFailing");
    fixture.simulatedDevice.setState({ isWritingFailing: false });

    await fixture.startRun();

    expect(fixture.getState().status).toBe("running");
  });

  test("logs nothing if the app enters the background during its write", async () => {
    const fixture = await createRecorderFixture();

    await Promise.all([fixture.startRun(), fixture.getState().enterBackground()]);
    await advanceTime(5000);

    expect(fixture.getState().sampleCount).toBe(0);
  });
});

describe("stop", () => {
  test("stores the samples so far as a partial run", async () => {
    const fixture = await startTimedRun(11_000);

    await fixture.getState().stop();

    expect(await fixture.getRecording()).toMatchObject({ isPartial: true, statistics: { sampleCount: 12 } });
  });

  test("finishes once after a double tap", async () => {
    const fixture = await startTimedRun(3000);

    await Promise.all([fixture.getState().stop(), fixture.getState().stop()]);

    expect(fixture.getState().status).toBe("finished");
  });

  test("gives an incomplete result before the first reading", async () => {
    const fixture = await createRecorderFixture();
    await fixture.startRun();

    await fixture.getState().stop();

    expect(await fixture.finishAttempt()).toMatchObject({ result: "none", isIncomplete: true });
  });
});

describe("a failed write", () => {
  async function recordWithFailingWrites(durationMs) {
    const fixture = await startTimedRun(0);
    fixture.simulatedDevice.setState({ isWritingFailing: true });
    await advanceTime(durationMs);
    fixture.simulatedDevice.setState({ isWritingFailing: false });
    return fixture;
  }

  test("of a flush is reported while the run goes on", async () => {
    const fixture = await recordWithFailingWrites(2000);

    expect(fixture.getState()).toMatchObject({ status: "running", isFlushFailing: true });
  });

  test("of a flush leaves its samples for the next one", async () => {
    const fixture = await recordWithFailingWrites(4500);

    await advanceTime(1500);

    expect(listOffsetsMs(await fixture.getRecording())).toEqual([0, 1000, 2000, 3000, 4000, 5000]);
  });

  test("of a flush is no longer reported once one succeeds", async () => {
    const fixture = await recordWithFailingWrites(2000);

    await advanceTime(2000);

    expect(fixture.getState().isFlushFailing).toBe(false);
  });

  test("at the end does not finish the run", async () => {
    const fixture = await recordWithFailingWrites(30_000);

    expect(fixture.getState().status).toBe("saveFailed");
  });

  test("at the end can be retried after freeing storage in another app", async () => {
    const fixture = await recordWithFailingWrites(30_000);
    await fixture.runInBackground(() => advanceTime(60_000));

    await fixture.getState().stop();

    expect(await fixture.getRecording()).toMatchObject({ isPartial: false, gaps: [], statistics: { sampleCount: 31 } });
  });
});
