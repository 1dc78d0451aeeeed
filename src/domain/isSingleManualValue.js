/** Tells whether a recording is complete with one manual value, so that it has no series to chart. */
export function isSingleManualValue({ source, isPartial, statistics }) {
  return source === "manual" && !isPartial && statistics?.sampleCount === 1;
}
