import { resolveAttemptProcedure } from "../../database/attempts";
import { describeDevice } from "../../domain/describeDevice";
import { formatLocationPath, joinParts } from "../../domain/text";
import { findRecording } from "../../procedures/criterionValue";
import { describeEvaluation, describeReference } from "../../procedures/describeEvaluation";
import { describeValueName } from "../../procedures/describeFinding";
import { describeLimit } from "../../procedures/describeLimit";
import { getChannel } from "../../procedures/templates";
import { describeRecording } from "../html/recordingTexts";

const REPORT_NUMBER_PATTERN = /^(\d{4})(\d{2})(\d{2})-.*/;
const LIMIT_MET_KEYS = { pass: "results:yes", fail: "results:no" };

function joinDistinctTexts(texts) {
  return joinParts([...new Set(texts)], ", ");
}

function getJobCells({ reportNumber, revision, signedHeader, customerName }) {
  return {
    reportNumber,
    revision,
    // The report number starts with the local finish date. Spreadsheets read ISO dates in every locale.
    date: reportNumber.replace(REPORT_NUMBER_PATTERN, "$1-$2-$3"),
    customer: signedHeader.customer?.name ?? customerName,
    building: signedHeader.building?.name,
    address: signedHeader.building?.address ?? signedHeader.location,
    technician: signedHeader.technicianName,
  };
}

function getPointCells({ locationPath, name, template, outcome, skipReason, noteText }, localizer) {
  return {
    location: formatLocationPath(locationPath),
    point: name,
    procedure: localizer.localizeText(template.title),
    reference: describeReference(template, localizer),
    result: localizer.t(`common:outcome.${outcome}`),
    skipReason,
    note: noteText,
  };
}

function getAttemptCells({ evaluation, recordings }, localizer) {
  const { t } = localizer;
  return {
    explanation: describeEvaluation(evaluation, localizer).summary,
    partial: t(evaluation.isPartial ? "results:yes" : "results:no"),
    source: joinDistinctTexts(recordings.map(({ source }) => t(`report:recording.source.${source}`))),
    instrument: joinDistinctTexts(recordings.map(({ device }) => device && describeDevice(device, localizer))),
  };
}

function getFindingCells(finding, localizer) {
  const { value, decimalCount, unit, limit, status } = finding;
  return {
    valueName: describeValueName(finding, localizer),
    value: value === null ? null : localizer.formatNumber(value, decimalCount),
    unit,
    limit: limit && describeLimit(finding, localizer),
    limitMet: LIMIT_MET_KEYS[status] && localizer.t(LIMIT_MET_KEYS[status]),
  };
}

/** Returns the readings from which a value such as the flue gas loss is calculated, unless they are findings too. */
function listFormulaInputs({ criteria }) {
  const directSources = criteria.filter(({ sources }) => sources.length === 1).flatMap(({ sources }) => sources);
  const isDirectSource = ({ stepId, channelId }) =>
    directSources.some((source) => source.stepId === stepId && source.channelId === channelId);
  return criteria.flatMap(({ sources }) => sources).filter((source) => !isDirectSource(source));
}

function listFormulaInputCells(point, localizer) {
  const procedure = resolveAttemptProcedure(point, point.resultAttempt);
  return listFormulaInputs(procedure).flatMap((source) => {
    const recording = findRecording(point.resultAttempt.recordings, source);
    const value = recording?.statistics?.[source.statistic];
    if (value === undefined) {
      return [];
    }
    const { unit, decimalCount } = getChannel(point.template, source.channelId);
    const { subject } = describeRecording(procedure, recording, localizer);
    return [{ valueName: subject, value: localizer.formatNumber(value, decimalCount), unit }];
  });
}

/**
 * Returns one row, keyed by column id, for each measured value of a point of `getReportData`, or a single row for a
 * skipped point. `result` is the whole point's, so no row of a failed point reads as a pass.
 */
export function buildCsvRows(job, point, localizer) {
  const pointCells = { ...getJobCells(job), ...getPointCells(point, localizer) };
  if (!point.resultAttempt) {
    return [pointCells];
  }
  const sharedCells = { ...pointCells, ...getAttemptCells(point.resultAttempt, localizer) };
  const findingCells = point.resultAttempt.evaluation.findings
    .filter((finding) => finding.kind === "criterion")
    .map((finding) => getFindingCells(finding, localizer));
  return [...findingCells, ...listFormulaInputCells(point, localizer)].map((cells) => ({ ...sharedCells, ...cells }));
}
