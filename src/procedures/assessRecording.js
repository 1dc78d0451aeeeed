import { createLimit, isWithinLimit } from "../domain/limits";
import { getPlausibleRange } from "../domain/measurands";
import { calculateStatistics } from "../domain/statistics";
import { getManualReadings } from "./manualReadings";
import { getStep } from "./resolveProcedure";
import { DROP_WINDOW_MS } from "./sourceTracker";
import { getChannel } from "./templates";

const MAX_GAP_FRACTION = 0.1;

function findImplausibleValue(samples, { measurand, unit, decimalCount }) {
  const { min, max } = calculateStatistics(samples);
  const limit = createLimit({ ...getPlausibleRange(measurand, unit), unit, decimalCount });
  const value = [min, max].find((extreme) => !isWithinLimit(extreme, limit));
  return value === undefined ? null : { value, limit };
}

function lacksManualReadings(procedure, { source, stepId, channelId, samples }) {
  if (source !== "manual") {
    return false;
  }
  return samples.length < getManualReadings(procedure, stepId).filter(({ channel }) => channel.id === channelId).length;
}

function assessRun(procedure, recording, durationMs) {
  const { samples, gaps = [] } = recording;
  const elapsedMs = samples[samples.length - 1].offsetMs;
  const gapDurationMs = gaps.reduce((totalMs, gap) => totalMs + gap.endMs - gap.startMs, 0);
  const hasEnd = elapsedMs >= durationMs && !lacksManualReadings(procedure, recording);
  return {
    hasStart: samples[0].offsetMs <= DROP_WINDOW_MS,
    hasEnd,
    // The stored flag is not set yet on a run that was interrupted, so the samples are checked as well.
    isPartial: Boolean(recording.isPartial) || !hasEnd || gapDurationMs > durationMs * MAX_GAP_FRACTION,
    timing: { durationMs, elapsedMs, gapCount: gaps.length, gapDurationMs },
  };
}

/** Adds to a recording with at least one sample the facts that decide whether it can support a pass. */
export function assessRecording(procedure, recording) {
  const step = getStep(procedure, recording.stepId);
  const channel = getChannel(procedure.template, recording.channelId);
  const coverage =
    step.kind === "timed_log" ? assessRun(procedure, recording, step.durationSec * 1000) : { isPartial: false };
  return { ...recording, ...coverage, channel, implausibleValue: findImplausibleValue(recording.samples, channel) };
}
