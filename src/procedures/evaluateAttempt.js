import { findHeadlineFinding, summarizeFindings } from "../domain/evaluation";
import { assessRecording } from "./assessRecording";
import { evaluateCriterion } from "./evaluateCriterion";
import { getStepSources } from "./stepLimits";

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

/** A run that no criterion reads is still a prescribed step, so stopping it early must not be a way to omit it. */
function findShortRuns(procedure, recordings) {
  const isStoppedEarly = (step) =>
    recordings.some(
      ({ stepId, samples }) => stepId === step.id && (samples.at(-1)?.offsetMs ?? 0) < step.durationSec * 1000,
    );
  return procedure.steps
    .filter((step) => step.kind === "timed_log" && !step.isStabilisation)
    .filter((step) => getStepSources(procedure, step.id).length === 0 && isStoppedEarly(step))
    .map((step) => ({ kind: "shortRun", status: "incomplete", label: step.title }));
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
 * `isAbandoned` marks an attempt that ends before its last step, which can fail but not pass.
 * @returns {import("./types").Evaluation}
 */
export function evaluateAttempt({ procedure, stepAnswers, recordings, isAbandoned = false }) {
  const assessedRecordings = recordings
    .filter((recording) => recording.samples.length > 0)
    .map((recording) => assessRecording(procedure, recording));
  const findings = [
    ...(procedure.hasMissingParameters ? [{ kind: "missingParameters", status: "incomplete" }] : []),
    ...procedure.criteria.map((criterion) => evaluateCriterion(criterion, assessedRecordings)),
    ...findShortStabilisations(procedure, assessedRecordings),
    ...findShortRuns(procedure, recordings),
    ...findImplausibleValues(assessedRecordings),
    ...evaluateInspections(procedure, stepAnswers),
    ...(isAbandoned ? [{ kind: "abandoned", status: "incomplete" }] : []),
  ];
  const headline = findHeadlineFinding(findings);
  return {
    ...summarizeFindings(findings),
    isPartial: [...recordings, ...assessedRecordings].some((recording) => recording.isPartial),
    headline: headline ? { value: headline.value, unit: headline.unit, decimalCount: headline.decimalCount } : null,
    findings,
  };
}
