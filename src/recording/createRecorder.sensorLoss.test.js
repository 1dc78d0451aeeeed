import { FAKE_BAROMETER } from "../../dev/fakeSensorDevices";
import {
  advanceTime,
  createRecorderFixture,
  listOffsetsMs,
  startTimedRun,
} from "../../test/support/createRecorderFixture";

function restoreSensor({ fakeSensor }) {
  fakeSensor.restoreDevice();
  fakeSensor.setBluetoothState("on");
}

describe.each([
  ["a disconnect", (fakeSensor) => fakeSensor.simulateDisconnect(), 0],
  ["a silent sensor", (fakeSensor) => fakeSensor.simulateSilence(), 5000],
  ["Bluetooth switched off", (fakeSensor) => fakeSensor.setBluetoothState("off"), 0],
])("%s", (title, interruptSensor, detectionDelayMs) => {
  async function recordUntilLoss() {
    const fixture = await startTimedRun(2000);
    interruptSensor(fixture.fakeSensor);
    await advanceTime(detectionDelayMs);
    return fixture;
  }

  test.each([
    [0, "reconnecting"],
    [29_999, "reconnecting"],
    [30_000, "lost"],
    [120_000, "lost"],
  ])("has, %i ms after its detection, the status %s", async (delayMs, expectedStatus) => {
    const fixture = await recordUntilLoss();

    await advanceTime(delayMs);

    expect(fixture.getState().status).toBe(expectedStatus);
  });

  test("does not pause the countdown", async () => {
    const fixture = await recordUntilLoss();

    await advanceTime(10_000 - detectionDelayMs);

    expect(fixture.getState().remainingSec).toBe(18);
  });

  test("leaves a gap without samples when the sensor returns", async () => {
    const fixture = await recordUntilLoss();
    await advanceTime(7500 - detectionDelayMs);

    restoreSensor(fixture);
    await advanceTime(25_000);

    const { samples, gaps } = await fixture.getRecording();
    expect(gaps).toEqual([{ startMs: 2000, endMs: 10_001 }]);
    expect(samples.slice(2, 4)).toMatchObject([{ offsetMs: 2000 }, { offsetMs: 10_001 }]);
  });

  test("lets the user keep the partial data", async () => {
    const fixture = await recordUntilLoss();
    await advanceTime(30_000);

    await fixture.getState().stop();

    expect(await fixture.getRecording()).toMatchObject({
      isPartial: true,
      gaps: [{ startMs: 2000, endMs: 30_000 }],
      statistics: { sampleCount: 3 },
    });
  });

  test("lets the user resume, which ends an overdue run with the first fresh reading", async () => {
    const fixture = await recordUntilLoss();
    await advanceTime(30_000);
    restoreSensor(fixture);

    fixture.getState().resume();
    await advanceTime(3000);

    expect(fixture.getState()).toMatchObject({ status: "finished", sampleCount: 4 });
  });

  test("is retried for another 30 s after resume", async () => {
    const fixture = await recordUntilLoss();
    await advanceTime(30_000);

    fixture.getState().resume();
    await advanceTime(29_999);

    expect(fixture.getState().status).toBe("reconnecting");
  });
});

test.each([
  [1500, false],
  [2500, true],
])("a disconnect of %i ms in a run of 30 s sets isPartial to %s", async (outageMs, isPartial) => {
  const fixture = await startTimedRun(2000);
  fixture.fakeSensor.simulateDisconnect();
  await advanceTime(outageMs);

  restoreSensor(fixture);
  await advanceTime(30_000);

  expect(await fixture.getRecording()).toMatchObject({ isPartial, finishedAt: expect.any(String) });
});

test("a hot tap does not pass on a reading that arrives long after its 30 s", async () => {
  const fixture = await startTimedRun(20_000);
  fixture.fakeSensor.simulateDisconnect();
  await advanceTime(20_000);

  restoreSensor(fixture);
  await advanceTime(2000);

  expect(await fixture.finishAttempt()).toMatchObject({ result: "none", isIncomplete: true });
});

test("another device with the same channel id does not continue the run", async () => {
  const fixture = await startTimedRun(2000);

  await fixture.sensorStore.getState().connect(FAKE_BAROMETER.id);
  await advanceTime(40_000);

  expect(fixture.getState()).toMatchObject({ status: "lost", sampleCount: 3 });
});

describe("one silent channel of a device that goes on sending", () => {
  async function recordWithoutOxygen(durationMs) {
    const parameters = { fuel: "mainsGas", ratedOutput: "upTo25" };
    const fixture = await createRecorderFixture({ templateId: "flue-gas-loss", parameters });
    const { subscribeToReadings } = fixture.sensorStore.getState();
    fixture.sensorStore.setState({
      subscribeToReadings: (listener) =>
        subscribeToReadings((reading) => reading.channelId !== "oxygen" && listener(reading)),
    });
    await fixture.startRun();
    await advanceTime(durationMs);
    return fixture;
  }

  test.each([
    [4999, "running"],
    [5000, "reconnecting"],
    [35_000, "lost"],
  ])("has, after %i ms, the status %s", async (durationMs, expectedStatus) => {
    const fixture = await recordWithoutOxygen(durationMs);

    expect(fixture.getState().status).toBe(expectedStatus);
  });

  test("does not stop the other channels", async () => {
    const fixture = await recordWithoutOxygen(35_000);

    await fixture.getState().stop();

    const recordings = await fixture.listRecordings();
    expect(recordings.map((recording) => listOffsetsMs(recording).length)).toEqual([0, 31, 31]);
  });
});
