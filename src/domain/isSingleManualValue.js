/** Whether a recording is complete with one manual value. Even in a timed run, it has no course to draw as a chart. */
export function isSingleManualValue({ source, isPartial, statistics }) {
  return source === "manual" && !isPartial && statistics?.sampleCount === 1;
}
