import { createProcedure, createSamples, evaluateTemplate } from "../../test/support/procedureAttempts";
import { evaluateAttempt } from "./evaluateAttempt";
import { TEMPLATES } from "./templates";

const INCOMPLETE = { result: "none", isIncomplete: true };
const RECORDED = { result: "none", isIncomplete: false };

describe("the point's target", () => {
  test.each([
    [62, null, 60, "fail"],
    [60, null, 60, "pass"],
    [60.04, null, 60, "pass"],
    [60.05, null, 60, "fail"],
    [-0.1, 0, null, "fail"],
    [0.1, null, 0, "fail"],
    [0, 0, 0, "pass"],
    [60.04, 60.04, null, "fail"],
  ])("evaluates %d against %p to %p as %s", (value, targetMin, targetMax, expectedResult) => {
    const evaluation = evaluateTemplate("general-temperature", { values: { value }, targetMin, targetMax });

    expect(evaluation.result).toBe(expectedResult);
  });

  test("is tested against the mean of a timed log", () => {
    const parameters = { method: "timed", durationSec: 59 };

    const evaluation = evaluateTemplate("general-temperature", {
      parameters,
      values: { value: [50, 66] },
      targetMax: 60,
    });

    expect(evaluation).toMatchObject({ result: "pass", headline: { value: 58, unit: "°C", decimalCount: 1 } });
  });

  test("passes sixty samples of 60.1 with a minimum of 60.1", () => {
    const parameters = { method: "timed", durationSec: 59 };

    const evaluation = evaluateTemplate("general-temperature", {
      parameters,
      values: { value: 60.1 },
      targetMin: 60.1,
    });

    expect(evaluation.result).toBe("pass");
  });

  test("is ignored by a template with its own limits", () => {
    expect(evaluateTemplate("hot-tap", { values: { run: 58 }, targetMax: 40 }).result).toBe("pass");
  });

  test("applies to the main step of a template with several value steps", () => {
    const evaluation = evaluateTemplate("flow-return-temperature", { values: { flow: 55, return: 45 }, targetMin: 50 });

    expect(evaluation).toMatchObject({ result: "pass", headline: { value: 55 } });
  });
});

describe.each(["sensor", "manual"])("without a limit, with %s values", (source) => {
  test.each([
    ["general-pressure", { value: 2.345 }, 2.35],
    ["draught", { draught: -12.25 }, -12.3],
    ["flow-return-temperature", { flow: 55, return: 44.5 }, 10.5],
  ])("only records %s", (templateId, values, expectedValue) => {
    const evaluation = evaluateTemplate(templateId, { source, values });

    expect(evaluation).toMatchObject({ ...RECORDED, headline: { value: expectedValue } });
  });
});

describe("a procedure's own statistic", () => {
  test("fails a pipe falling from 160 to 145 hPa despite its mean", () => {
    const samples = createSamples(0, 600, (offsetSec) => 160 - offsetSec / 40);

    const evaluation = evaluateTemplate("gas-tightness", {
      values: { pressure: 160 },
      recordingOverrides: { test: { samples } },
    });

    expect(evaluation).toMatchObject({ result: "fail", headline: { value: 14.9 } });
  });

  test("passes a tap warming from 20 to 58 °C despite its mean", () => {
    const samples = createSamples(0, 30, (offsetSec) => 20 + (38 * offsetSec) / 30);

    const evaluation = evaluateTemplate("hot-tap", { recordingOverrides: { run: { samples } } });

    expect(evaluation).toMatchObject({ result: "pass", headline: { value: 58 } });
  });

  test("ignores a reading after the offset", () => {
    const samples = [
      { offsetMs: 29_500, value: 54 },
      { offsetMs: 30_500, value: 56 },
    ];

    expect(evaluateTemplate("hot-tap", { recordingOverrides: { run: { samples } } }).result).toBe("fail");
  });

  test("fails a pipe that was never pressurised", () => {
    expect(evaluateTemplate("gas-tightness", { values: { pressure: 0 } }).result).toBe("fail");
  });

  test("does not evaluate a drop during stabilisation", () => {
    expect(evaluateTemplate("gas-tightness", { values: { stabilisation: [170, 155], test: 155 } }).result).toBe("pass");
  });
});

describe("an inspection", () => {
  test.each([
    ["gas-load", { pressure: 1.1 }, { leakFree: false }],
    ["gas-load", { pressure: 1.1 }, { undisturbed: false }],
    ["gas-serviceability", { leakRate: 0 }, { gasSmell: true }],
    ["gas-serviceability", { leakRate: 0 }, { defectFree: false }],
    ["four-pascal", { roomPressure: -1 }, { spillage: true }],
  ])("fails %s with good values %j on %j", (templateId, values, stepAnswers) => {
    expect(evaluateTemplate(templateId, { values, stepAnswers }).result).toBe("fail");
  });

  test("prevents a pass while it is unanswered", () => {
    const evaluation = evaluateTemplate("gas-serviceability", {
      values: { leakRate: 0 },
      stepAnswers: { gasSmell: null },
    });

    expect(evaluation).toMatchObject(INCOMPLETE);
  });

  test("fails an attempt before anything is measured", () => {
    const procedure = createProcedure("gas-serviceability");

    const evaluation = evaluateAttempt({ procedure, stepAnswers: { gasSmell: true }, recordings: [] });

    expect(evaluation).toMatchObject({ result: "fail", isIncomplete: false, headline: null });
  });
});

describe("an incomplete result", () => {
  test.each(TEMPLATES)("follows from an empty attempt of $id", ({ id }) => {
    expect(evaluateAttempt({ procedure: createProcedure(id), stepAnswers: {}, recordings: [] })).toMatchObject(
      INCOMPLETE,
    );
  });

  test.each([
    ["flue-gas-loss", { flueTemperature: 25, airTemperature: 20, oxygen: 18.1 }],
    ["flue-gas-loss", { flueTemperature: 140, airTemperature: 20, oxygen: 21 }],
    ["flue-gas-loss", { flueTemperature: 140, airTemperature: 20, oxygen: 22 }],
    ["flue-gas-loss", { flueTemperature: 20, airTemperature: 20, oxygen: 6 }],
    ["carbon-monoxide", { carbonMonoxide: 0, oxygen: 20.9 }],
    ["annular-gap", { baseline: 17, gap: 17 }],
    ["filter-pressure-drop", { run: -200 }],
    ["filter-pressure-drop", { run: 0 }],
  ])("follows from %s with %j, which is outside the formula's domain", (templateId, values) => {
    expect(evaluateTemplate(templateId, { values })).toMatchObject({ ...INCOMPLETE, headline: null });
  });

  test("does not follow from exactly 18 % O₂", () => {
    expect(evaluateTemplate("carbon-monoxide", { values: { carbonMonoxide: 10, oxygen: 18 } }).result).toBe("pass");
  });

  test("follows from one implausible sample in an otherwise passing run", () => {
    const samples = createSamples(0, 30, (offsetSec) => (offsetSec === 3 ? -60 : 58));

    expect(evaluateTemplate("hot-tap", { recordingOverrides: { run: { samples } } })).toMatchObject(INCOMPLETE);
  });

  test.each([[null], [-1], ["0.1"]])("follows from an allowedDrop of %p", (allowedDrop) => {
    const evaluation = evaluateTemplate("water-pressure", { parameters: { allowedDrop }, values: { pressure: 12 } });

    expect(evaluation).toMatchObject(INCOMPLETE);
  });
});

test("an evaluation survives storage as JSON", () => {
  const evaluation = evaluateTemplate("gas-tightness", { values: { pressure: [160, 145] } });

  expect(JSON.parse(JSON.stringify(evaluation))).toEqual(evaluation);
});
