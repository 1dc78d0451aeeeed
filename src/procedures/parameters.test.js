import { createLocalizer } from "../locales/localizer";
import { describeParameters, getMissingParameters } from "./parameters";
import { getTemplate } from "./templates";

describe("getMissingParameters", () => {
  test.each([
    ["hot-tap", {}, []],
    ["general-flow", {}, []],
    ["flow-return-temperature", {}, []],
    ["flue-gas-loss", {}, ["fuel", "ratedOutput"]],
    ["heating-pressure", {}, ["workingPressure", "testMinutes", "allowedDrop"]],
    ["balancing-flow", {}, ["designFlow", "tolerance"]],
    ["underfloor-leak", { testMinutes: 60, allowedDrop: 0 }, []],
    ["gas-tightness", { pipeSection: " ", pipeVolume: "unknown" }, ["pipeSection", "pipeVolume"]],
    ["tap-flow", { outlet: "custom" }, ["minFlow"]],
    ["general-flow", { method: "timed", intervalSec: 0.2 }, ["intervalSec"]],
    ["gas-flow-pressure", { pipeSection: "Boiler", minPressure: 30 }, ["maxPressure"]],
  ])("for %s with %j returns %j", (templateId, parameters, expectedIds) => {
    expect(getMissingParameters(getTemplate(templateId), parameters).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("describeParameters", () => {
  const german = createLocalizer({ locale: "de-DE" });

  test("includes the defaults", () => {
    expect(describeParameters(getTemplate("gas-load"), { pipeSection: "Keller" }, german)).toEqual([
      { label: "Leitungsabschnitt", value: "Keller" },
      { label: "Prüfmedium", value: "Luft" },
    ]);
  });

  test("formats a number with its unit", () => {
    expect(describeParameters(getTemplate("expansion-vessel"), { height: 7.5 }, german)).toEqual([
      { label: "Statische Höhe", value: "7,5 m" },
    ]);
  });

  test("omits parameters that do not apply", () => {
    expect(describeParameters(getTemplate("general-flow"), { durationSec: 90 }, german)).toEqual([
      { label: "Messart", value: "Einzelwert" },
    ]);
  });
});
