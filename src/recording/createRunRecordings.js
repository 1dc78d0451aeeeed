import { createRecording, listRecordingsWithSamples } from "../database/recordings";
import { getStep } from "../procedures/resolveProcedure";
import { exceedsSampleLimit, getPlannedSampleCount, MAX_SAMPLE_COUNT } from "../procedures/stepFlow";
import { getSensorSource } from "./sensorSource";

/** Creates an empty recording for each channel of a timed step, and returns all recordings of the attempt. */
export async function createRunRecordings(connection, { attemptId, procedure, stepId, device, deviceChannels }) {
  if (exceedsSampleLimit(procedure)) {
    throw new Error(`Planned sample count ${getPlannedSampleCount(procedure)} exceeds ${MAX_SAMPLE_COUNT}`);
  }
  const { channels, durationSec, sampleIntervalMs } = getStep(procedure, stepId);
  for (const channel of channels) {
    await createRecording(connection, {
      attemptId,
      stepId,
      channelId: channel.id,
      unit: channel.unit,
      plannedDurationMs: durationSec * 1000,
      intervalMs: sampleIntervalMs,
      ...getSensorSource(device, deviceChannels[channel.id]),
    });
  }
  return listRecordingsWithSamples(connection, attemptId);
}
