import { countOutcomes, OUTCOMES } from "../../domain/outcomes";
import { formatLocationPath } from "../../domain/text";
import { describeEvaluation } from "../../procedures/describeEvaluation";
import { renderOutcome, renderTable } from "./elements";
import { markup } from "./markup";

const ALWAYS_COUNTED_OUTCOMES = ["pass", "fail"];
const COLUMN_WIDTHS_PERCENT = { number: 10, location: 27, point: 16, finding: 34, status: 13 };

function renderCounts(points, { t }) {
  const outcomeCounts = countOutcomes(points);
  const outcomes = OUTCOMES.filter(
    (outcome) => outcomeCounts[outcome] > 0 || ALWAYS_COUNTED_OUTCOMES.includes(outcome),
  );
  const renderCount = (count, label, className) =>
    markup`<div><p class="count ${className}">${count}</p><p class="muted">${label}</p></div>`;
  return markup`<div class="counts">
    ${renderCount(points.length, t("report:summary.points"))}
    ${outcomes.map((outcome) => renderCount(outcomeCounts[outcome], t(`common:outcome.${outcome}`), outcome))}
  </div>`;
}

/** Returns the point's path up to its unit, or the whole path if it has none. */
function getUnitPath({ locationPath }) {
  const unitIndex = locationPath.findIndex((node) => node.kind === "unit");
  return unitIndex === -1 ? locationPath : locationPath.slice(0, unitIndex + 1);
}

function continuesSkippedGroup(previousPoint, point) {
  const isInSameUnit = getUnitPath(previousPoint).at(-1)?.id === getUnitPath(point).at(-1)?.id;
  return isInSameUnit && previousPoint.number + 1 === point.number && previousPoint.skipReason === point.skipReason;
}

/** Groups consecutive points of one unit that were skipped for the same reason. */
function groupSkippedPoints(points) {
  const groups = [];
  for (const point of points) {
    if (groups.length > 0 && continuesSkippedGroup(groups.at(-1).at(-1), point)) {
      groups.at(-1).push(point);
    } else {
      groups.push([point]);
    }
  }
  return groups;
}

function getPointCells({ number, locationPath, name, resultAttempt, skipReason, outcome }, localizer) {
  const finding = resultAttempt ? describeEvaluation(resultAttempt.evaluation, localizer).summary : skipReason;
  return [number, formatLocationPath(locationPath), name, finding, renderOutcome(outcome, localizer)];
}

function getGroupCells(points, localizer) {
  const [firstPoint] = points;
  if (points.length === 1) {
    return getPointCells(firstPoint, localizer);
  }
  const number = `${firstPoint.number}–${points.at(-1).number}`;
  const name = localizer.t("common:pointCount", { count: points.length });
  return getPointCells({ ...firstPoint, number, name, locationPath: getUnitPath(firstPoint) }, localizer);
}

function renderAttentionTable(points, localizer) {
  const filterPoints = (outcome) => points.filter((point) => point.outcome === outcome);
  const rows = [
    ...[...filterPoints("fail"), ...filterPoints("incomplete")].map((point) => getPointCells(point, localizer)),
    ...groupSkippedPoints(filterPoints("skipped")).map((group) => getGroupCells(group, localizer)),
  ];
  return rows.length > 0 && renderTable("summary", COLUMN_WIDTHS_PERCENT, rows, localizer);
}

export function renderSummary(points, localizer) {
  return markup`${renderCounts(points, localizer)}${renderAttentionTable(points, localizer)}`;
}
