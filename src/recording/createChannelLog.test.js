import * as fc from "fast-check";
import { createChannelLog } from "./createChannelLog";

function createLog(overrides) {
  const recording = { plannedDurationMs: 10_000, intervalMs: 1000, samples: [], gaps: [], ...overrides };
  return createChannelLog(recording, { onSample: () => {} });
}

/** Delivers readings at `offsetsMs`, with the timer tick of each interval up to `endMs`. Returns the logged offsets. */
function logReadings(offsetsMs, { endMs = offsetsMs.at(-1), ...overrides } = {}) {
  const log = createLog(overrides);
  const { intervalMs } = log.getRecording();
  for (let startMs = 0; startMs <= endMs; startMs += intervalMs) {
    log.logInterval(startMs);
    offsetsMs
      .filter((offsetMs) => offsetMs >= startMs && offsetMs < startMs + intervalMs)
      .forEach((offsetMs) => log.addReading({ offsetMs, value: 20 }));
  }
  return log.getRecording().samples.map((sample) => sample.offsetMs);
}

test("logs the newest reading of each interval from a faster sensor", () => {
  expect(logReadings([100, 400, 700, 1100, 1400, 1700, 2100])).toEqual([100, 700, 1700]);
});

test("never repeats a reading of a slower sensor", () => {
  expect(logReadings([0, 2600, 5200], { endMs: 9000 })).toEqual([0, 2600, 5200]);
});

test("loses no reading of a sensor that jitters around the interval boundary", () => {
  expect(logReadings([2, 998, 2003, 2997, 4001])).toEqual([2, 998, 2003, 2997, 4001]);
});

test("ends with the first reading at or after the planned duration", () => {
  expect(logReadings([9100, 10_200, 10_400, 11_300])).toEqual([9100, 10_200]);
});

test("does not log a reading from before a gap", () => {
  const log = createLog();
  log.addReading({ offsetMs: 0, value: 20 });
  log.addReading({ offsetMs: 500, value: 21 });

  log.openGap();
  log.logInterval(1000);

  expect(log.getRecording().samples).toEqual([{ offsetMs: 0, value: 20 }]);
});

test("keeps the identity of the series while nothing is logged", () => {
  const log = createLog();
  log.addReading({ offsetMs: 0, value: 20 });
  const series = log.getSeries();

  log.addReading({ offsetMs: 500, value: 21 });

  expect(log.getSeries()).toBe(series);
});

describe("for any arrival times", () => {
  const arrivalOffsets = fc
    .array(fc.nat(12_000), { minLength: 1, maxLength: 200, size: "max" })
    .map((offsetsMs) => offsetsMs.sort((first, second) => first - second));
  const intervals = fc.integer({ min: 250, max: 4000 });

  test("logs at most the planned sample count", () => {
    fc.assert(
      fc.property(arrivalOffsets, intervals, (offsetsMs, intervalMs) => {
        expect(logReadings(offsetsMs, { intervalMs }).length).toBeLessThanOrEqual(Math.ceil(10_000 / intervalMs) + 1);
      }),
    );
  });

  test("logs a subsequence of the distinct readings", () => {
    fc.assert(
      fc.property(arrivalOffsets, intervals, (offsetsMs, intervalMs) => {
        const loggedOffsetsMs = logReadings(offsetsMs, { intervalMs });

        expect(loggedOffsetsMs).toEqual(
          [...new Set(offsetsMs)].filter((offsetMs) => loggedOffsetsMs.includes(offsetMs)),
        );
      }),
    );
  });
});
