import { createProcedure, createSamples, evaluateTemplate } from "../../test/support/procedureAttempts";
import { createLocalizer } from "../locales/localizer";
import { describeEvaluation, describeLimits, describeReference } from "./describeEvaluation";
import { evaluateAttempt } from "./evaluateAttempt";
import { TEMPLATES, getTemplate } from "./templates";

const english = createLocalizer({ locale: "en-GB" });
const german = createLocalizer({ locale: "de-DE" });

function describeAttempt(templateId, options, localizer = english) {
  return describeEvaluation(evaluateTemplate(templateId, options), localizer);
}

function describeTightness(recordingOverrides) {
  return describeAttempt("gas-tightness", { values: { pressure: 155 }, recordingOverrides });
}

describe("the summary", () => {
  test.each([
    ["hot-tap", { values: { run: 51.2 } }, "51.2 °C after 30 s. At least 55.0 °C is required."],
    ["cold-sentinel", { values: { run: 20 } }, "20.0 °C after 120 s. It must be below 20.0 °C."],
    ["gas-tightness", { values: { pressure: [160, 145] } }, "15.0 hPa drop in 10 min. No drop is allowed."],
    ["gas-tightness", { values: { pressure: 0 } }, "0.0 hPa at the start. At least 150.0 hPa is required."],
    ["air-flow", { values: { run: 41 } }, "41.0 m³/h on average. The required range is 34.0 to 46.0 m³/h."],
    [
      "heater-circulation",
      { values: { outlet: 63, return: 56 } },
      "Cooling in the loop: 7.0 K. At most 5.0 K is allowed.",
    ],
    ["general-temperature", { values: { value: 62 }, targetMax: 60 }, "62.0 °C measured. At most 60.0 °C is allowed."],
    ["general-temperature", { values: { value: -0.04 } }, "0.0 °C measured."],
  ])("explains %s with %j", (templateId, options, expectedSummary) => {
    expect(describeAttempt(templateId, options).summary).toBe(expectedSummary);
  });

  test("is translated with German decimals", () => {
    expect(describeAttempt("hot-tap", { values: { run: 51.2 } }, german).summary).toBe(
      "51,2 °C nach 30 s. Gefordert sind mindestens 55,0 °C.",
    );
  });

  test("states a target with all its decimals", () => {
    const { summary } = describeAttempt("general-temperature", { values: { value: 60 }, targetMin: 60.04 });

    expect(summary).toBe("60.0 °C measured. At least 60.04 °C is required.");
  });

  test("states a derived limit with all its decimals", () => {
    const { summary } = describeAttempt("heating-pressure", {
      values: { pressure: 2.01 },
      parameters: { workingPressure: 1.55 },
    });

    expect(summary).toBe("2.01 bar at the start. At least 2.015 bar is required.");
  });

  test("names a failed inspection", () => {
    const { summary } = describeAttempt("gas-load", { values: { pressure: 1.1 }, stepAnswers: { leakFree: false } });

    expect(summary).toBe("Are all joints free of leaks? No. This fails the test.");
  });

  test("states the actual duration of a stopped test", () => {
    const { summary } = describeTightness({ test: { samples: createSamples(0, 200, () => 155) } });

    expect(summary).toBe("0.0 hPa drop in 3 min 20 s. No drop is allowed. The test ended before the full 10 min.");
  });

  test("states the gaps of a drop", () => {
    const samples = [...createSamples(0, 480, () => 155), { offsetMs: 720_000, value: 155 }];

    const { summary } = describeTightness({ test: { samples, gaps: [{ startMs: 480_000, endMs: 720_000 }] } });

    expect(summary).toBe("0.0 hPa drop in 12 min. No drop is allowed. Logging was interrupted once, for 4 min.");
  });

  test("names a stabilisation that was cut short", () => {
    const { summary } = describeTightness({ stabilisation: { samples: createSamples(0, 5, () => 155) } });

    expect(summary).toBe("The stabilisation time of 10 min was not completed.");
  });

  test("says why a formula has no value", () => {
    const { summary } = describeAttempt("carbon-monoxide", { values: { carbonMonoxide: 0, oxygen: 20.9 } });

    expect(summary).toBe("Undiluted CO could not be evaluated. The probe was not in the flue gas: O₂ was above 18 %.");
  });

  test("marks a target on a partial run", () => {
    const recordingOverrides = { run: { samples: createSamples(0, 5, () => -12) } };

    const { summary } = describeAttempt("draught", { targetMax: -10, recordingOverrides });

    expect(summary).toBe("-12.0 Pa on average. At most -10.0 Pa is allowed. The value comes from a partial run.");
  });
});

describe("the details", () => {
  test("list the findings other than the summary", () => {
    expect(describeAttempt("gas-load", { values: { pressure: 1.1 } }).details).toEqual([
      { status: "pass", text: "1.10 bar at the start. At least 1.00 bar is required." },
      { status: "pass", text: "Was the test left undisturbed? Yes." },
      { status: "pass", text: "Are all joints free of leaks? Yes." },
    ]);
  });

  test("name the range of an implausible value", () => {
    expect(describeAttempt("general-humidity", { values: { value: 130 } }).details).toEqual([
      {
        status: "incomplete",
        text: "Humidity: 130.0 % is outside the plausible range of 0.0 to 100.0 %. Check the sensor.",
      },
    ]);
  });
});

test("the headline texts describe the failed criterion", () => {
  expect(describeAttempt("gas-tightness", { values: { pressure: 140 } })).toMatchObject({
    valueText: "140.0 hPa",
    valueLabel: "Start pressure",
    limitText: "at least 150.0 hPa",
  });
});

describe("the advice", () => {
  test.each([
    [0.9, []],
    [1, ["Reduced serviceability: repair within 4 weeks."]],
    [4.9, ["Reduced serviceability: repair within 4 weeks."]],
    [4.95, ["Not serviceable: shut down at once."]],
    [5, ["Not serviceable: shut down at once."]],
  ])("for a leak rate of %d l/h is %j", (leakRate, expectedAdvice) => {
    expect(describeAttempt("gas-serviceability", { values: { leakRate } }).advice).toEqual(expectedAdvice);
  });

  test("recommends a service from 500 ppm of undiluted CO", () => {
    const { advice } = describeAttempt("carbon-monoxide", { values: { carbonMonoxide: 250, oxygen: 10.5 } });

    expect(advice).toEqual(["From 500 ppm, a gas appliance should be serviced."]);
  });

  test("is given once when several criteria share it", () => {
    expect(describeAttempt("four-pascal", { values: { roomPressure: -9 } }).advice).toHaveLength(1);
  });
});

describe("describeLimits", () => {
  test.each([
    ["hot-tap", {}, ["At least 55.0 °C after 30 s"]],
    ["gas-tightness", {}, ["No pressure drop", "At least 150.0 hPa at the start"]],
    ["gas-flow-pressure", {}, ["18.0 to 25.0 hPa throughout"]],
    ["flue-gas-loss", {}, ["At most 11, 10 or 9 %, by rated output"]],
    ["flue-gas-loss", { parameters: { ratedOutput: "over50" } }, ["Flue gas loss: at most 9.0 %"]],
    ["general-temperature", {}, []],
    ["general-temperature", { targetMin: 0, targetMax: 60 }, ["0.0 to 60.0 °C"]],
  ])("describes %s with %j", (templateId, options, expectedLimits) => {
    expect(describeLimits({ template: getTemplate(templateId), ...options }, english)).toEqual(expectedLimits);
  });
});

test.each([
  ["hot-tap", "Based on DIN 1988-200 (2012)"],
  ["draught", null],
])("the reference of %s is %p", (templateId, expectedReference) => {
  expect(describeReference(getTemplate(templateId), english)).toBe(expectedReference);
});

describe.each([english, german])("in $locale", (localizer) => {
  test.each(TEMPLATES)("no text of $id has an unresolved part", (template) => {
    const values = Object.fromEntries(template.channels.map(({ id }) => [id, 10]));
    const emptyEvaluation = evaluateAttempt({
      procedure: createProcedure(template.id),
      stepAnswers: {},
      recordings: [],
    });
    const descriptions = [
      describeAttempt(template.id, { values }, localizer),
      describeEvaluation(emptyEvaluation, localizer),
    ];

    const texts = [
      ...descriptions.flatMap(({ summary, details }) => [summary, ...details.map(({ text }) => text)]),
      ...describeLimits({ template }, localizer),
    ];

    expect(texts.join("\n")).not.toMatch(/undefined|NaN|{{| {2}|[a-z]\.[a-z]/);
  });
});
