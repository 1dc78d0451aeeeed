import { resolveAttemptProcedure } from "../../database/attempts";
import { getOutcome } from "../../domain/outcomes";
import { joinParts } from "../../domain/text";
import { describeEvaluation, describeLimits } from "../../procedures/describeEvaluation";
import { describeParameters } from "../../procedures/parameters";
import { sortRecordings } from "../../procedures/sortRecordings";
import { getChannel } from "../../procedures/templates";
import { renderLabelledLine, renderOutcome } from "./elements";
import { markup, renderImage } from "./markup";
import { describeRecording } from "./recordingTexts";

const MAX_SIDE_CHART_COUNT = 2;

function renderResult({ outcome, resultAttempt }, localizer) {
  const { t } = localizer;
  const { valueText, valueLabel, summary, details, advice } = describeEvaluation(resultAttempt.evaluation, localizer);
  return markup`<p class="headline">
      ${valueText && markup`<span class="value">${valueText}</span>`}
      ${renderOutcome(outcome, localizer)}
      ${resultAttempt.evaluation.isPartial && markup`<span class="outcome incomplete">${t("report:point.partial")}</span>`}
      <span class="muted">${valueLabel}</span>
    </p>
    <p class="sentence">${summary}</p>
    ${details.map(({ status, text }) => markup`<p class="finding-${status}">${text}</p>`)}
    ${resultAttempt.isEndedAsFailed && markup`<p>${t("report:point.endedAsFailed")}</p>`}
    ${renderLabelledLine(t("report:point.advice"), advice.join(" "))}`;
}

/** Recordings of one run share their origin, which is printed once, after the last of them. */
function renderRecordings(recordingTexts) {
  return recordingTexts.map(({ subject, values, interruptions, origin }, index) => {
    const isLastOfRun = recordingTexts[index + 1]?.origin !== origin;
    return markup`${subject ? renderLabelledLine(subject, values) : markup`<p>${values}</p>`}
      ${interruptions && markup`<p class="finding-incomplete">${interruptions}</p>`}
      ${isLastOfRun && markup`<p class="muted">${origin}</p>`}`;
  });
}

function describeConfirmedSteps(procedure, stepAnswers, { localizeText }) {
  const confirmations = procedure.steps.filter((step) => step.kind === "checkbox" && step.expectedAnswer === undefined);
  return confirmations.filter((step) => stepAnswers[step.id]).map((step) => localizeText(step.title));
}

function describeZeroOffsets(template, zeroOffsets, localizer) {
  return Object.entries(zeroOffsets).map(([channelId, { value }]) => {
    const channel = getChannel(template, channelId);
    const label = template.channels.length > 1 && localizer.localizeText(channel.label);
    return joinParts([label, localizer.formatMeasurement(value, channel)], " ");
  });
}

function renderConditions(point, procedure, localizer) {
  const { template } = point;
  const { parameters, stepAnswers, zeroOffsets } = point.resultAttempt;
  const textsByLabelId = {
    target: describeLimits({ ...point, parameters }, localizer),
    parameters: describeParameters(template, parameters, localizer).map(({ label, value }) => `${label}: ${value}`),
    confirmedSteps: describeConfirmedSteps(procedure, stepAnswers, localizer),
    zeroOffset: describeZeroOffsets(template, zeroOffsets, localizer),
    notice: [template.notice && localizer.localizeText(template.notice)],
  };
  return Object.entries(textsByLabelId).map(([labelId, texts]) =>
    renderLabelledLine(localizer.t(`report:point.${labelId}`), joinParts(texts)),
  );
}

function renderChart({ subject, chartImagePath }) {
  return markup`<figure><figcaption>${subject}</figcaption>${renderImage(chartImagePath)}</figure>`;
}

/** Renders the point's `resultAttempt` below `heading`, with its charts beside the text or, if many, below it. */
export function renderResultAttempt(point, heading, localizer) {
  const procedure = resolveAttemptProcedure(point, point.resultAttempt);
  const recordingTexts = sortRecordings(procedure, point.resultAttempt.recordings).map((recording) =>
    describeRecording(procedure, recording, localizer),
  );
  const charts = recordingTexts.filter(({ chartImagePath }) => chartImagePath).map(renderChart);
  const hasChartGrid = charts.length > MAX_SIDE_CHART_COUNT;
  return markup`<div class="attempt">
      <div class="attempt-text">
        ${heading}${renderResult(point, localizer)}
        <div class="details">${renderRecordings(recordingTexts)}</div>
        <div class="details">${renderConditions(point, procedure, localizer)}</div>
      </div>
      ${charts.length > 0 && !hasChartGrid && markup`<div class="side-charts">${charts}</div>`}
    </div>
    ${hasChartGrid && markup`<div class="chart-grid">${charts}</div>`}`;
}

/** Renders one line for an attempt that did not decide the point's outcome. */
export function renderOtherAttempt({ attemptNumber, startedAt, evaluation, recordings }, localizer) {
  const { t } = localizer;
  const sources = new Set(recordings.map(({ source }) => t(`report:recording.source.${source}`)));
  const outcome = getOutcome({ status: "done", ...evaluation });
  const origin = joinParts([localizer.formatDate(startedAt, "dateTime"), ...sources]);
  const { summary } = describeEvaluation(evaluation, localizer);
  return renderLabelledLine(
    t("report:point.attempt", { attemptNumber }),
    markup`${origin} · ${renderOutcome(outcome, localizer)} · ${summary}`,
  );
}
