import { createSamples } from "../../test/support/procedureAttempts";
import { calculateInitialValue } from "./sourceTracker";

test("the initial value of a series is the mean of its first 5 s", () => {
  expect(calculateInitialValue(createSamples(0, 60, (offsetSec) => 160 - offsetSec))).toBe(158);
});
