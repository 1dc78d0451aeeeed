import { getPlausibleRange } from "./measurands";

test.each([
  ["temperature", "°C", { min: -50, max: 1200 }],
  ["pressure", "bar", { min: -1, max: 100 }],
  ["pressure", "hPa", { min: -1000, max: 100000 }],
  ["flow", "m³/h", { min: 0, max: 100000 }],
  ["differential_pressure", "Pa", { min: -1000000, max: 1000000 }],
  ["humidity", "%", { min: 0, max: 100 }],
  ["carbon_monoxide", "ppm", { min: 0, max: 100000 }],
  ["oxygen", "%", { min: 0, max: 25 }],
  ["carbon_dioxide", "%", { min: 0, max: 25 }],
])("returns the plausible range of %s in %s", (measurandId, unit, expected) => {
  expect(getPlausibleRange(measurandId, unit)).toEqual(expected);
});

test("names an unknown measurand in the error", () => {
  expect(() => getPlausibleRange("voltage", "Pa")).toThrow("Unknown measurandId: voltage");
});
