import { getQuantity } from "./quantities";

test.each([
  ["temperature", "°C", 1],
  ["flow", "m³/h", 2],
  ["pressure", "bar", 2],
  ["differential_pressure", "Pa", 1],
  ["humidity", "%", 1],
  ["flue_gas", "ppm", 0],
])("%s defaults to %s with %i decimals", (quantityId, unit, decimalCount) => {
  expect(getQuantity(quantityId)).toMatchObject({ unit, decimalCount });
});
