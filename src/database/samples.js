import { decimateSamples } from "../domain/decimation";
import { calculateInitialValue } from "../procedures/sourceTracker";

/** Returns the `{ offsetMs, value }` of a recording in ascending order. */
export function listSamples(connection, recordingId) {
  return connection.getAll("SELECT offset_ms, value FROM samples WHERE recording_id = ? ORDER BY offset_ms", [
    recordingId,
  ]);
}

export function insertSamples(connection, recordingId, samples) {
  return connection.insertRows(
    "samples",
    samples.map(({ offsetMs, value }) => ({ recordingId, offsetMs, value })),
  );
}

/** Returns the `points` that a chart draws, with the `initialValue` of all samples. */
export async function getChartSeries(connection, recordingId) {
  const samples = await listSamples(connection, recordingId);
  return { points: decimateSamples(samples), initialValue: calculateInitialValue(samples) };
}
