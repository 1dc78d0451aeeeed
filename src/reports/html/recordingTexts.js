import { describeDevice } from "../../domain/describeDevice";
import { isSingleManualValue } from "../../domain/isSingleManualValue";
import { joinParts } from "../../domain/text";
import { describeManualReading } from "../../procedures/describeStep";
import { getManualReadings } from "../../procedures/manualReadings";
import { getStep } from "../../procedures/resolveProcedure";
import { getChannel } from "../../procedures/templates";

const MAX_LISTED_GAP_COUNT = 12;
const STATISTIC_NAMES = ["min", "mean", "max"];

export function listAllRecordings(points) {
  return points.flatMap((point) => point.attempts.flatMap((attempt) => attempt.recordings));
}

/** Returns what tells the recording from the others of its procedure, or "" if it is the only one. */
function describeSubject({ procedure, step, channel, recording }, { t, localizeText }) {
  const hasOtherValueSteps = procedure.steps.some((otherStep) => otherStep !== step && otherStep.channels.length > 0);
  const stepTitle = step.isStabilisation ? t("report:recording.stabilisation") : localizeText(step.title);
  const isChannelInValueText = step.kind === "timed_log" && isSingleManualValue(recording);
  const hasChannelLabel = step.channels.length > 1 && !isChannelInValueText;
  return joinParts([hasOtherValueSteps && stepTitle, hasChannelLabel && localizeText(channel.label)], ", ");
}

// The readings of a manual run are not evenly spaced samples, so their mean would be misleading.
function describeManualRun({ procedure, step, channel, recording }, localizer) {
  const readings = getManualReadings(procedure, step.id).filter((reading) => reading.channel.id === channel.id);
  const texts = recording.manualSamples.map(({ offsetMs, value }) => {
    const reading = readings.find((candidate) => candidate.offsetMs === offsetMs);
    const label = reading && describeManualReading(reading, localizer);
    return joinParts([label, localizer.formatMeasurement(value, channel)], ": ");
  });
  return joinParts(texts);
}

function describeValues(context, localizer) {
  const { step, channel, recording } = context;
  const { statistics } = recording;
  if (!statistics) {
    return localizer.t("report:recording.noValues");
  }
  if (step.kind !== "timed_log") {
    return localizer.formatMeasurement(statistics.mean, channel);
  }
  if (recording.source === "manual") {
    return describeManualRun(context, localizer);
  }
  const describeStatistic = (name) =>
    `${localizer.t(`common:statistic.${name}`)} ${localizer.formatMeasurement(statistics[name], channel)}`;
  return joinParts(STATISTIC_NAMES.map(describeStatistic));
}

function describeOrigin({ step, recording }, localizer) {
  const { source, device, statistics, startedAt } = recording;
  const hasSampleCount = step.kind === "timed_log" && source !== "manual" && statistics;
  return joinParts([
    localizer.t(`report:recording.source.${source}`),
    // The model and the calibration date are in the list of instruments.
    device && describeDevice({ ...device, model: null, calibrationDate: null }, localizer),
    hasSampleCount && localizer.t("report:recording.sampleCount", { count: statistics.sampleCount }),
    localizer.formatDate(startedAt, "dateTime"),
  ]);
}

function describeGaps(gaps, { t, formatDuration }) {
  const ranges = gaps
    .slice(0, MAX_LISTED_GAP_COUNT)
    .map(({ startMs, endMs }) =>
      t("report:recording.gapRange", { start: formatDuration(startMs / 1000), end: formatDuration(endMs / 1000) }),
    );
  const rangeList = joinParts([...ranges, gaps.length > MAX_LISTED_GAP_COUNT && "…"], ", ");
  return t("report:recording.gaps", { count: gaps.length, rangeList });
}

/** Returns `{ subject, values, origin, interruptions, chartImagePath }`; a text that does not apply is "". */
export function describeRecording(procedure, recording, localizer) {
  const { stepId, channelId, gaps, isPartial, chartImagePath } = recording;
  const step = getStep(procedure, stepId);
  const context = { procedure, recording, step, channel: getChannel(procedure.template, channelId) };
  return {
    subject: describeSubject(context, localizer),
    values: describeValues(context, localizer),
    origin: describeOrigin(context, localizer),
    interruptions: joinParts([
      isPartial && localizer.t("report:recording.partial"),
      gaps.length > 0 && describeGaps(gaps, localizer),
    ]),
    chartImagePath,
  };
}
