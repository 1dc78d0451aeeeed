import { decimateSamples } from "../domain/decimation";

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

/** Returns the samples that a chart draws. */
export async function listChartPoints(connection, recordingId) {
  return decimateSamples(await listSamples(connection, recordingId));
}
