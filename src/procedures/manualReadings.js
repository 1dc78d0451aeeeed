import { getStep } from "./resolveProcedure";
import { getStepSources } from "./stepLimits";

const ROLES_BY_STATISTIC = {
  initialValue: ["start"],
  drop: ["start", "end"],
  valueAtOffset: ["atOffset"],
  mean: ["mean"],
  min: ["min"],
  max: ["max"],
};

function getReadingOffsetMs(role, offsetSec, durationMs) {
  if (role === "start") {
    return 0;
  }
  return role === "atOffset" ? offsetSec * 1000 : durationMs;
}

function getChannelReadings(channel, sources, durationMs) {
  const offsetsByRole = new Map();
  for (const { statistic, offsetSec } of sources) {
    for (const role of ROLES_BY_STATISTIC[statistic]) {
      offsetsByRole.set(role, getReadingOffsetMs(role, offsetSec, durationMs));
    }
  }
  // A reading at the end is the evidence that a run without criteria, such as a stabilisation, was not cut short.
  if (offsetsByRole.size === 0) {
    offsetsByRole.set("end", durationMs);
  }
  // offsetMs is a sample's key, so the highest reading cannot share it with the lowest.
  if (offsetsByRole.has("min") && offsetsByRole.has("max")) {
    offsetsByRole.set("max", durationMs + 1);
  }
  return Array.from(offsetsByRole, ([role, offsetMs]) => ({ channel, role, offsetMs }));
}

/**
 * Returns the readings `{ channel, role, offsetMs }` that a timed step needs from the user instead of a sensor, in
 * ascending order. Each is requested when the countdown reaches `offsetMs`, and stored as a sample at that offset.
 */
export function getManualReadings(procedure, stepId) {
  const step = getStep(procedure, stepId);
  const sources = getStepSources(procedure, stepId);
  return step.channels
    .flatMap((channel) => {
      const channelSources = sources.filter((source) => source.channelId === channel.id);
      return getChannelReadings(channel, channelSources, step.durationSec * 1000);
    })
    .sort((first, second) => first.offsetMs - second.offsetMs);
}
