import { getReadingTimeoutMs } from "./readingTimeout";

test.each([
  [250, 5000],
  [1000, 5000],
  [2600, 7800],
])("an update interval of %d ms times out after %d ms", (updateIntervalMs, expected) => {
  expect(getReadingTimeoutMs(updateIntervalMs)).toBe(expected);
});
