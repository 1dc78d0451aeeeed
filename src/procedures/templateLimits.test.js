import { evaluateTemplate } from "../../test/support/procedureAttempts";
import { TEMPLATES, hasOwnLimits } from "./templates";

function createFlueGasValues(flueTemperature, airTemperature, oxygen) {
  return { flueTemperature, airTemperature, oxygen };
}

/** Rows are [position relative to the limit, values, expected result, expected headline value, parameters]. */
const CASES = {
  "hot-tap": [
    ["inside", { run: [20, 58] }, "pass", 58],
    ["on", { run: [20, 55] }, "pass", 55],
    ["outside", { run: [20, 54.9] }, "fail", 54.9],
  ],
  "cold-tap": [
    ["inside", { run: [40, 12] }, "pass", 12],
    ["on", { run: 25 }, "pass", 25],
    ["outside", { run: [12, 25.1] }, "fail", 25.1],
  ],
  "hot-sentinel": [
    ["inside", { run: [20, 53] }, "pass", 53],
    ["on", { run: [20, 50] }, "pass", 50],
    ["outside", { run: 49.9 }, "fail", 49.9],
    ["on", { run: 55 }, "pass", 55, { premises: "healthcare" }],
    ["outside", { run: 54.9 }, "fail", 54.9, { premises: "healthcare" }],
  ],
  "cold-sentinel": [
    ["inside", { run: [24, 19.9] }, "pass", 19.9],
    ["on", { run: 20 }, "fail", 20],
    ["outside", { run: 22 }, "fail", 22],
  ],
  "heater-circulation": [
    ["inside", { outlet: 61, return: 57 }, "pass", 61],
    ["on", { outlet: 60, return: 55 }, "pass", 60],
    ["outside", { outlet: 63, return: 56 }, "fail", 7],
    ["outside", { outlet: 59, return: 56 }, "fail", 59],
    ["outside", { outlet: 60, return: [58, 54.9] }, "fail", 54.9],
  ],
  "water-air-pressure": [
    ["inside", { pressure: [155, 154.6], loadPressure: 2.9 }, "pass", 0],
    ["on", { pressure: 150, loadPressure: 2.7 }, "pass", 0],
    ["on", { pressure: 150, loadPressure: 3 }, "pass", 0],
    ["on", { pressure: 150, loadPressure: 0.9 }, "pass", 0, { pipeSize: "aboveDn50" }],
    ["outside", { pressure: [155, 154], loadPressure: 2.9 }, "fail", 1],
    ["outside", { pressure: 149, loadPressure: 2.9 }, "fail", 149],
    ["outside", { pressure: 155, loadPressure: [2.9, 2.89] }, "fail", 0.01],
    ["outside", { pressure: 155, loadPressure: 2.69 }, "fail", 2.69],
    ["outside", { pressure: 155, loadPressure: 3.01 }, "fail", 3.01],
    ["outside", { pressure: 155, loadPressure: 1.01 }, "fail", 1.01, { pipeSize: "aboveDn50" }],
  ],
  "water-pressure": [
    ["inside", { pressure: [11.5, 11.45] }, "pass", 0.05, { temperatureDifference: "over10" }],
    ["on", { pressure: [11, 10.9] }, "pass", 0.1],
    ["outside", { pressure: [11.5, 11.39] }, "fail", 0.11],
    ["outside", { pressure: [11.5, 11.49] }, "fail", 0.01, { allowedDrop: 0 }],
    ["outside", { pressure: 10.99 }, "fail", 10.99],
  ],
  "tap-flow": [
    ["inside", { run: 6 }, "pass", 6],
    ["on", { run: 4.2 }, "pass", 4.2],
    ["outside", { run: 4.1 }, "fail", 4.1],
    ["on", { run: 7.8 }, "pass", 7.8, { outlet: "cistern" }],
    ["outside", { run: 7.7 }, "fail", 7.7, { outlet: "cistern" }],
    ["on", { run: 9 }, "pass", 9, { outlet: "shower" }],
    ["outside", { run: 8.9 }, "fail", 8.9, { outlet: "shower", minFlow: 3 }],
    ["on", { run: 3 }, "pass", 3, { outlet: "custom", minFlow: 3 }],
  ],
  "gas-load": [
    ["inside", { pressure: 1.1 }, "pass", 0],
    ["on", { pressure: 1 }, "pass", 0],
    ["outside", { pressure: [1.1, 1.09] }, "fail", 0.01],
    ["outside", { pressure: 0.99 }, "fail", 0.99],
  ],
  "gas-tightness": [
    ["inside", { pressure: [155, 154.96] }, "pass", 0],
    ["on", { pressure: 150 }, "pass", 0],
    ["outside", { pressure: [155, 154.95] }, "fail", 0.1],
    ["outside", { pressure: [160, 145] }, "fail", 15],
    ["outside", { pressure: 149.9 }, "fail", 149.9],
  ],
  "gas-serviceability": [
    ["inside", { leakRate: 0.9 }, "pass", 0.9],
    ["on", { leakRate: 1 }, "fail", 1],
    ["outside", { leakRate: 5 }, "fail", 5],
  ],
  "gas-flow-pressure": [
    ["inside", { resting: 27, fullLoad: 20.4 }, "pass", 20.4],
    ["on", { pressure: [25, 18] }, "pass", 18],
    ["outside", { pressure: [22, 17.9] }, "fail", 17.9],
    ["outside", { pressure: [25.1, 20] }, "fail", 25.1],
    ["inside", { pressure: 50 }, "pass", 50, { minPressure: 42.5, maxPressure: 57.5 }],
  ],
  "heating-pressure": [
    ["inside", { pressure: 2.2 }, "pass", 0],
    ["on", { pressure: [1.95, 1.85] }, "pass", 0.1],
    ["outside", { pressure: 1.94 }, "fail", 1.94],
    ["outside", { pressure: [2.2, 2.09] }, "fail", 0.11],
  ],
  "underfloor-leak": [
    ["inside", { pressure: [5, 4.9] }, "pass", 0.1],
    ["on", { pressure: [4, 3.8] }, "pass", 0.2],
    ["on", { pressure: 6 }, "pass", 0],
    ["outside", { pressure: [5, 4.79] }, "fail", 0.21],
    ["outside", { pressure: 3.99 }, "fail", 3.99],
    ["outside", { pressure: 6.01 }, "fail", 6.01],
  ],
  "expansion-vessel": [
    ["inside", { pressure: 1.5 }, "pass", 1.5],
    ["on", { pressure: 1.4 }, "pass", 1.4],
    ["outside", { pressure: 1.39 }, "fail", 1.39],
  ],
  "balancing-flow": [
    ["inside", { run: 205 }, "pass", 205],
    ["on", { run: 180 }, "pass", 180],
    ["on", { run: 220 }, "pass", 220],
    ["outside", { run: 179 }, "fail", 179],
    ["outside", { run: 221 }, "fail", 221],
  ],
  "flue-gas-loss": [
    ["inside", createFlueGasValues(140, 20, 6), "pass", 6.4],
    ["inside", createFlueGasValues(180, 20, 4), "pass", 7.5, { fuel: "heatingOil" }],
    ["inside", createFlueGasValues(150, 18, 5.5), "pass", 6.4, { fuel: "lpg" }],
    ["inside", createFlueGasValues(160, 20, 6), "pass", 7.1, { fuel: "cokeOvenGas" }],
    ["on", createFlueGasValues(167, 20, 11), "pass", 11],
    ["outside", createFlueGasValues(168, 20, 11), "fail", 11.1],
    ["outside", createFlueGasValues(154, 20, 11), "fail", 10.1, { ratedOutput: "upTo50" }],
    ["on", createFlueGasValues(154, 20, 11), "pass", 10, { ratedOutput: "upTo50", uncertainty: 0.1 }],
    ["on", createFlueGasValues(140, 20, 11), "pass", 9, { ratedOutput: "over50" }],
    ["outside", createFlueGasValues(141, 20, 11), "fail", 9.1, { ratedOutput: "over50" }],
  ],
  "carbon-monoxide": [
    ["inside", { carbonMonoxide: 80, oxygen: 5 }, "pass", 105],
    ["on", { carbonMonoxide: 500, oxygen: 10.5 }, "pass", 1000],
    ["outside", { carbonMonoxide: 600, oxygen: 10.5 }, "fail", 1200],
  ],
  "four-pascal": [
    ["inside", { roomPressure: -2, open2: -12 }, "pass", -2],
    ["on", { roomPressure: [4, -4] }, "pass", -4],
    ["outside", { roomPressure: -2, shut2: [-2, 4.1] }, "fail", 4.1],
    ["outside", { roomPressure: -2, shut3: [-2, -4.1] }, "fail", -4.1],
    ["on", { roomPressure: -8 }, "pass", -8, { appliance: "roomSealed" }],
    ["outside", { roomPressure: -9 }, "fail", -9, { appliance: "roomSealed" }],
  ],
  "annular-gap": [
    ["inside", { baseline: 20.9, gap: 20.8 }, "pass", 0.1],
    ["on", { baseline: 20.9, gap: 20.5 }, "pass", 0.4],
    ["outside", { baseline: 20.9, gap: 20.4 }, "fail", 0.5],
    ["on", { baseline: 20.9, gap: 18.9 }, "pass", 2, { terminal: "covered" }],
    ["outside", { baseline: 20.9, gap: 18.8 }, "fail", 2.1, { terminal: "covered" }],
  ],
  "air-flow": [
    ["inside", { run: 41 }, "pass", 41],
    ["on", { run: 34 }, "pass", 34],
    ["on", { run: 46 }, "pass", 46],
    ["outside", { run: 33.9 }, "fail", 33.9],
    ["outside", { run: 46.1 }, "fail", 46.1],
    ["on", { run: 44 }, "pass", 44, { scope: "system" }],
    ["outside", { run: 35.9 }, "fail", 35.9, { scope: "system" }],
  ],
  "filter-pressure-drop": [
    ["inside", { run: 80 }, "pass", 80],
    ["on", { run: 150 }, "pass", 150],
    ["outside", { run: 150.1 }, "fail", 150.1],
  ],
  "room-humidity": [
    ["inside", { run: 45 }, "pass", 45],
    ["on", { run: 30 }, "pass", 30],
    ["outside", { run: 60.1 }, "fail", 60.1],
    ["on", { run: 50 }, "pass", 50, { category: "category1" }],
    ["outside", { run: 39.9 }, "fail", 39.9, { category: "category1" }],
    ["on", { run: 70 }, "pass", 70, { category: "category3" }],
    ["outside", { run: 19.9 }, "fail", 19.9, { category: "category3" }],
  ],
};

describe.each(TEMPLATES.filter(hasOwnLimits))("$id", ({ id }) => {
  const cases = (CASES[id] ?? []).map(([position, values, result, headlineValue, parameters = {}]) => ({
    position,
    values,
    result,
    headlineValue,
    parameters,
  }));

  test("has a case for each position relative to the limit", () => {
    expect(new Set(cases.map(({ position }) => position))).toEqual(new Set(["inside", "on", "outside"]));
  });

  describe.each(["sensor", "manual"])("with %s values", (source) => {
    test.each(cases)("returns $result $position the limit for $values with $parameters", (testCase) => {
      const evaluation = evaluateTemplate(id, { source, values: testCase.values, parameters: testCase.parameters });

      expect(evaluation).toMatchObject({ result: testCase.result, headline: { value: testCase.headlineValue } });
    });
  });
});
