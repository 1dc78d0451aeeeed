import { createProcedure } from "../../test/support/procedureAttempts";
import { getManualReadings } from "./manualReadings";

test.each([
  ["hot-tap", "run", [{ role: "atOffset", offsetMs: 30_000 }]],
  ["gas-tightness", "stabilisation", [{ role: "end", offsetMs: 600_000 }]],
  [
    "gas-tightness",
    "test",
    [
      { role: "start", offsetMs: 0 },
      { role: "end", offsetMs: 600_000 },
    ],
  ],
  [
    "gas-flow-pressure",
    "fullLoad",
    [
      { role: "min", offsetMs: 30_000 },
      { role: "max", offsetMs: 30_001 },
    ],
  ],
  ["heater-circulation", "outlet", [{ role: "min", offsetMs: 30_000 }]],
  ["draught", "run", [{ role: "mean", offsetMs: 30_000 }]],
])("%s step %s needs %j", (templateId, stepId, expectedReadings) => {
  expect(getManualReadings(createProcedure(templateId), stepId)).toMatchObject(expectedReadings);
});

test("a step with several channels needs a reading of each", () => {
  const readings = getManualReadings(createProcedure("flue-gas-loss"), "measurement");

  expect(readings.map(({ channel }) => channel.id)).toEqual(["oxygen", "flueTemperature", "airTemperature"]);
});
