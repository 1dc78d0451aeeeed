import { createFakeSensor } from "./FakeSensor";
import { FAKE_MULTIMETER } from "./fakeSensorDevices";

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns the values of `measurand` during a run that starts a minute after the connection. */
async function recordRun({ waveform = "sine", measurand = "temperature", intervalMs = 1000, durationMs }) {
  const fakeSensor = createFakeSensor();
  const values = [];
  fakeSensor.setWaveform(waveform);
  await fakeSensor.connect(FAKE_MULTIMETER, { intervalMs: 1000 });
  jest.advanceTimersByTime(60_000);
  fakeSensor.subscribe("readings", (readings) =>
    values.push(readings.find(({ channelId }) => channelId === measurand).value),
  );
  await fakeSensor.requestInterval(intervalMs);
  jest.advanceTimersByTime(durationMs);
  await fakeSensor.disconnect();
  return values;
}

test("sends readings at the requested interval", async () => {
  expect(await recordRun({ intervalMs: 250, durationMs: 2000 })).toHaveLength(9);
});

test.each([
  ["sine", "temperature", 5000, 57.5, 59],
  ["warmingTap", "temperature", 30_000, 21.1, 58.5],
  ["tightPipe", "pressure", 600_000, 16_000, 16_000],
  ["leakingPipe", "pressure", 600_000, 16_000, 15_494.3],
])("%s takes %s in %d ms from %d to %d", async (waveform, measurand, durationMs, expectedFirst, expectedLast) => {
  const values = await recordRun({ waveform, measurand, durationMs });

  expect([values[0], values.at(-1)]).toEqual([expect.closeTo(expectedFirst, 1), expect.closeTo(expectedLast, 1)]);
});
