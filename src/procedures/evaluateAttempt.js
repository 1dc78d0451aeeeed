import { findHeadlineFinding, summarizeFindings } from "../domain/evaluation";
import { assessRecording } from "./assessRecording";
import { evaluateCriterion } from "./evaluateCriterion";

function evaluateInspection(step, answer) {
  const finding = { kind: "inspection", label: step.title };
  if (typeof answer !== "boolean") {
    return { ...finding, status: "incomplete", answer: null };
  }
  if (answer === step.expectedAnswer) {
    return { ...finding, status: "pass", answer };
  }
  return { ...finding, status: "fail", answer, advice: step.advice ? [step.advice] : [] };
}

function evaluateInspections(procedure, stepAnswers) {
  return procedure.steps
    .filter((step) => step.expectedAnswer !== undefined)
    .map((step) => evaluateInspection(step, stepAnswers[step.id]));
}

/** A stabilisation is waiting time, so only its end matters and gaps do not. */
function findShortStabilisations(procedure, recordings) {
  return procedure.steps
    .filter((step) => step.isStabilisation && !recordings.some(({ stepId, hasEnd }) => stepId === step.id && hasEnd))
    .map((step) => ({ kind: "stabilisation", status: "incomplete", durationSec: step.durationSec }));
}

function findImplausibleValues(recordings) {
  return recordings
    .filter((recording) => recording.implausibleValue)
    .map(({ channel, implausibleValue }) => ({
      kind: "implausibleValue",
      status: "incomplete",
      label: channel.label,
      ...implausibleValue,
    }));
}

/**
 * Evaluates a finished or unfinished attempt. `recordings` are rows of the recordings table with their `samples`.
 * @returns {import("./types").Evaluation}
 */
export function evaluateAttempt({ procedure, stepAnswers, recordings }) {
  const assessedRecordings = recordings
    .filter((recording) => recording.samples.length > 0)
    .map((recording) => assessRecording(procedure, recording));
  const findings = [
    ...(procedure.hasMissingParameters ? [{ kind: "missingParameters", status: "incomplete" }] : []),
    ...procedure.criteria.map((criterion) => evaluateCriterion(criterion, assessedRecordings)),
    ...findShortStabilisations(procedure, assessedRecordings),
    ...findImplausibleValues(assessedRecordings),
    ...evaluateInspections(procedure, stepAnswers),
  ];
  const headline = findHeadlineFinding(findings);
  return {
    ...summarizeFindings(findings),
    isPartial: assessedRecordings.some((recording) => recording.isPartial),
    headline: headline ? { value: headline.value, unit: headline.unit, decimalCount: headline.decimalCount } : null,
    findings,
  };
}
