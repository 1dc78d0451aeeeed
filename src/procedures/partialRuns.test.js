import * as fc from "fast-check";
import { createSamples, evaluateTemplate } from "../../test/support/procedureAttempts";

const INCOMPLETE = { result: "none", isIncomplete: true };

function evaluateTightness(recordingOverrides, source = "sensor") {
  return evaluateTemplate("gas-tightness", { source, values: { pressure: 155 }, recordingOverrides });
}

function evaluateRun(templateId, run) {
  return evaluateTemplate(templateId, { recordingOverrides: { run } });
}

function createStoppedRun(endSec, getValue) {
  return { isPartial: true, samples: createSamples(0, endSec, getValue) };
}

function createInterruptedHold(endValue) {
  return {
    isPartial: true,
    gaps: [{ startMs: 60_000, endMs: 700_000 }],
    samples: [...createSamples(0, 60, () => 155), { offsetMs: 700_000, value: endValue }],
  };
}

describe("a drop", () => {
  test("is incomplete whenever a tight pipe's test is stopped early", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 599 }), (endSec) => {
        expect(evaluateTightness({ test: createStoppedRun(endSec, () => 155) })).toMatchObject(INCOMPLETE);
      }),
    );
  });

  test("fails in a stopped test once it exceeds the limit", () => {
    expect(evaluateTightness({ test: createStoppedRun(60, (offsetSec) => 155 - offsetSec / 40) }).result).toBe("fail");
  });

  test("passes across a gap that ends after the full duration", () => {
    expect(evaluateTightness({ test: createInterruptedHold(155) })).toMatchObject({ result: "pass", isPartial: true });
  });

  test("fails on the single reading after a gap", () => {
    expect(evaluateTightness({ test: createInterruptedHold(154.9) }).result).toBe("fail");
  });

  test("is incomplete without a reading at the start", () => {
    expect(evaluateTightness({ test: { samples: createSamples(20, 600, () => 155) } })).toMatchObject(INCOMPLETE);
  });

  test("is incomplete with only the first manual reading", () => {
    expect(evaluateTightness({ test: createStoppedRun(0, () => 155) }, "manual")).toMatchObject(INCOMPLETE);
  });
});

describe("a stabilisation", () => {
  test("makes the result incomplete when it is cut short", () => {
    expect(evaluateTightness({ stabilisation: createStoppedRun(599, () => 155) })).toMatchObject(INCOMPLETE);
  });

  test("makes the result incomplete when its manual reading is missing", () => {
    expect(evaluateTightness({ stabilisation: { isPartial: true, samples: [] } }, "manual")).toMatchObject(INCOMPLETE);
  });

  test("may have gaps", () => {
    expect(evaluateTightness({ stabilisation: createInterruptedHold(155) }).result).toBe("pass");
  });
});

describe("a value at an offset", () => {
  test("accepts a reading 3 s before the offset", () => {
    const run = createStoppedRun(27, () => 58);

    expect(evaluateRun("hot-tap", run).result).toBe("pass");
  });

  test("is incomplete when the last reading is 4 s before the offset", () => {
    const run = createStoppedRun(26, () => 58);

    expect(evaluateRun("hot-tap", run)).toMatchObject(INCOMPLETE);
  });

  test("is incomplete when a gap covers the offset", () => {
    const samples = [...createSamples(0, 20, () => 40), { offsetMs: 45_000, value: 58 }];

    expect(evaluateRun("hot-tap", { samples, gaps: [{ startMs: 20_000, endMs: 45_000 }] })).toMatchObject(INCOMPLETE);
  });
});

describe("a statistic of the whole run", () => {
  test("cannot pass on a stopped run", () => {
    const run = createStoppedRun(29, () => 45);

    expect(evaluateRun("room-humidity", run)).toMatchObject(INCOMPLETE);
  });

  test("cannot pass on a short run that is not flagged as partial", () => {
    expect(evaluateRun("room-humidity", { samples: createSamples(0, 10, () => 45) })).toMatchObject(INCOMPLETE);
  });

  test("can fail on a stopped run", () => {
    const run = createStoppedRun(10, () => 80);

    expect(evaluateRun("room-humidity", run).result).toBe("fail");
  });

  test.each([
    [3, "pass"],
    [4, "none"],
  ])("with a gap of %d s in 30 s gives %s", (gapSec, expectedResult) => {
    const samples = [...createSamples(0, 10, () => 45), ...createSamples(10 + gapSec, 30, () => 45)];
    const gaps = [{ startMs: 10_000, endMs: 10_000 + gapSec * 1000 }];

    expect(evaluateRun("room-humidity", { samples, gaps }).result).toBe(expectedResult);
  });

  test("cannot pass a formula on a stopped run", () => {
    const recordingOverrides = { gap: createStoppedRun(10, () => 20.9) };

    expect(evaluateTemplate("annular-gap", { values: { oxygen: 20.9 }, recordingOverrides })).toMatchObject(INCOMPLETE);
  });

  test("cannot pass when the manual highest reading is missing", () => {
    const recordingOverrides = { fullLoad: { samples: [{ offsetMs: 30_000, value: 20 }] } };

    const evaluation = evaluateTemplate("gas-flow-pressure", {
      source: "manual",
      values: { pressure: 20 },
      recordingOverrides,
    });

    expect(evaluation).toMatchObject(INCOMPLETE);
  });
});

test("the point's own target is still evaluated on a partial run", () => {
  const evaluation = evaluateTemplate("general-temperature", {
    parameters: { method: "timed" },
    targetMax: 60,
    recordingOverrides: { measurement: createStoppedRun(10, () => 58) },
  });

  expect(evaluation).toMatchObject({ result: "pass", isPartial: true });
});

test("a run that was stopped before its first sample marks the attempt as partial", () => {
  const recordingOverrides = { open1: { samples: [], isPartial: true } };

  const evaluation = evaluateTemplate("four-pascal", { values: { roomPressure: -1 }, recordingOverrides });

  expect(evaluation.isPartial).toBe(true);
});

test.each([
  ["no sample", []],
  ["10 of 30 s", createSamples(0, 10, () => -1)],
])("a prescribed run without a criterion prevents a pass if it has %s", (_, samples) => {
  const recordingOverrides = { open1: { samples, isPartial: true } };

  const evaluation = evaluateTemplate("four-pascal", { values: { roomPressure: -1 }, recordingOverrides });

  expect(evaluation).toMatchObject({ result: "none", isIncomplete: true });
});
