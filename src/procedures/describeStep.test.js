import { createProcedure } from "../../test/support/procedureAttempts";
import { createLimit } from "../domain/limits";
import { createLocalizer } from "../locales/localizer";
import { describeFigure, describeLimitStatus, describeManualReading, describeStartPressure } from "./describeStep";
import { getManualReadings } from "./manualReadings";
import { findStartPressureViolation } from "./stepLimits";

const localizer = createLocalizer({ locale: "en-GB" });

test.each([
  [20.4, { min: 18, max: 25 }, "Within 18.0 to 25.0 hPa"],
  [17.9, { min: 18, max: 25 }, "Below 18.0 hPa"],
  [25.1, { min: 18, max: 25 }, "Above 25.0 hPa"],
  [17.95, { min: 18 }, "At least 18.0 hPa"],
  [25, { max: 25, isMaxExclusive: true }, "Not below 25.0 hPa"],
])("the status of %d against %j is %p", (value, bounds, expectedStatus) => {
  const limit = createLimit({ ...bounds, unit: "hPa", decimalCount: 1 });

  expect(describeLimitStatus(value, limit, localizer)).toBe(expectedStatus);
});

test("a figure names its statistic", () => {
  const figure = { statistic: "drop", value: 0.3, unit: "hPa", decimalCount: 1, label: null };

  expect(describeFigure(figure, localizer)).toBe("Drop so far: 0.3 hPa");
});

test("a manual reading names its time", () => {
  const readings = getManualReadings(createProcedure("gas-load"), "test");

  expect(readings.map((reading) => describeManualReading(reading, localizer))).toEqual([
    "Pressure at the start",
    "Pressure after 10 min",
  ]);
});

test("a wrong start pressure names the required one", () => {
  const violation = findStartPressureViolation(createProcedure("gas-tightness"), "test", 12);

  expect(describeStartPressure(violation, localizer)).toBe(
    "The pressure is 12.0 hPa. At least 150.0 hPa is required. A test that starts now cannot pass.",
  );
});
