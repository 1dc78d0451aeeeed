import { compareToLimit } from "../domain/limits";
import { describeLimit, describeRequirement, formatBounds, getLimitShape } from "./describeLimit";
import { MAX_SAMPLE_COUNT, getPlannedSampleCount } from "./stepFlow";

export function describeLimitBand(limit, localizer) {
  return describeLimit({ limit }, localizer);
}

/** States where a live reading is, such as "Within 18.0 to 25.0 hPa" or "Below 55.0 °C". */
export function describeLimitStatus(value, limit, localizer) {
  const key = `results:limitStatus.${compareToLimit(value, limit)}`;
  return localizer.t(key, { context: getLimitShape(limit), ...formatBounds(limit, localizer) });
}

/** Describes a figure of `createFigureTracker`, such as "Drop so far: 0.3 hPa". */
export function describeFigure(figure, localizer) {
  return localizer.t(`results:figure.${figure.statistic}`, {
    value: localizer.formatMeasurement(figure.value, figure),
    label: figure.label && localizer.localizeText(figure.label),
  });
}

export function describeManualReading({ channel, role, offsetMs }, localizer) {
  return localizer.t(`results:manualReading.${role}`, {
    label: localizer.localizeText(channel.label),
    offset: localizer.formatDuration(offsetMs / 1000),
  });
}

/** Describes a result of `findStartPressureViolation`. */
export function describeStartPressure({ value, limit }, localizer) {
  return localizer.t("results:startPressure", {
    value: localizer.formatMeasurement(value, limit),
    requirement: describeRequirement({ limit }, localizer),
  });
}

export function describeSampleLimit(procedure, localizer) {
  return localizer.t("results:sampleLimit", {
    sampleCount: getPlannedSampleCount(procedure),
    maxSampleCount: MAX_SAMPLE_COUNT,
  });
}
