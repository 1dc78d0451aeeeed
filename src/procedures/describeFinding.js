import { joinParts } from "../domain/text";
import { describeLimit, describeRequirement, prefixLabel } from "./describeLimit";

/** Rounds down, so that a run which ended just short of its duration is not stated as complete. */
function formatElapsedTime(elapsedMs, localizer) {
  return localizer.formatDuration(Math.floor(elapsedMs / 1000));
}

function formatTimes({ offsetSec, timing }, localizer) {
  return {
    offset: offsetSec && localizer.formatDuration(offsetSec),
    elapsed: timing && formatElapsedTime(timing.elapsedMs, localizer),
    duration: timing && formatElapsedTime(timing.durationMs, localizer),
  };
}

/** Returns the name of a criterion finding's value, such as "Pressure drop" or "Lowest reading (Return)". */
export function describeValueName(finding, localizer) {
  if (finding.statistic === "formula") {
    return localizer.localizeText(finding.label);
  }
  const name = localizer.t(`results:valueName.${finding.statistic}`, formatTimes(finding, localizer));
  return finding.label ? `${name} (${localizer.localizeText(finding.label)})` : name;
}

function describeValue(finding, localizer) {
  if (finding.value === null) {
    const key = finding.defect === "notMeasured" ? "results:notMeasured" : "results:notEvaluated";
    return localizer.t(key, { name: describeValueName(finding, localizer) });
  }
  const value = localizer.formatMeasurement(finding.value, finding);
  const text = localizer.t(`results:value.${finding.statistic}`, { value, ...formatTimes(finding, localizer) });
  return prefixLabel(finding.label, text, localizer);
}

function describeDefect(finding, localizer) {
  if (finding.defectText) {
    return localizer.localizeText(finding.defectText);
  }
  if (finding.defect && finding.defect !== "notMeasured") {
    return localizer.t(`results:defect.${finding.defect}`, formatTimes(finding, localizer));
  }
  return finding.isPartial ? localizer.t("results:partialTarget") : null;
}

function describeGaps({ timing }, localizer) {
  if (!timing?.gapCount) {
    return null;
  }
  const duration = localizer.formatDuration(timing.gapDurationMs / 1000);
  return localizer.t("results:gaps", { count: timing.gapCount, duration });
}

function describeCriterion(finding, localizer) {
  const hasRequirement = finding.limit !== null && finding.value !== null;
  const sentences = [
    describeValue(finding, localizer),
    hasRequirement && describeRequirement(finding, localizer),
    describeDefect(finding, localizer),
    describeGaps(finding, localizer),
  ];
  return joinParts(sentences, " ");
}

function describeInspection({ label, answer, status }, localizer) {
  return localizer.t(`results:inspection.${status}`, {
    question: localizer.localizeText(label),
    answer: localizer.t(answer ? "results:yes" : "results:no"),
  });
}

function describeStabilisation({ durationSec }, localizer) {
  return localizer.t("results:shortStabilisation", { duration: localizer.formatDuration(durationSec) });
}

function describeImplausibleValue({ label, value, limit }, localizer) {
  const text = localizer.t("results:implausibleValue", {
    value: localizer.formatMeasurement(value, limit),
    range: describeLimit({ limit }, localizer),
  });
  return prefixLabel(label, text, localizer);
}

const DESCRIBERS = {
  criterion: describeCriterion,
  inspection: describeInspection,
  stabilisation: describeStabilisation,
  implausibleValue: describeImplausibleValue,
  shortRun: ({ label }, localizer) => prefixLabel(label, localizer.t("results:shortRun"), localizer),
  abandoned: (finding, localizer) => localizer.t("results:abandoned"),
  missingParameters: (finding, localizer) => localizer.t("results:missingParameters"),
};

export function describeFinding(finding, localizer) {
  return DESCRIBERS[finding.kind](finding, localizer);
}
