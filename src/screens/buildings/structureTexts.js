import { formatLocationPath, joinParts } from "../../domain/text";
import { describeLimits } from "../../procedures/describeEvaluation";
import { getTemplate } from "../../procedures/templates";

/** Returns a text such as "6 floors" for each kind of `counts` that is not 0. */
export function describeCounts(counts, { t }) {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(kind === "point" ? "common:pointCount" : `buildings:count.${kind}`, { count }));
}

export function describeNode(row, { t }) {
  return joinParts([t(`common:nodeKind.${row.kind}`), t("common:pointCount", { count: row.pointCount })]);
}

/** Returns the point's limits, or the title of its procedure if it has none. */
export function describePoint({ templateId, parameters, targetMin, targetMax }, localizer) {
  const template = getTemplate(templateId);
  const limitTexts = describeLimits({ template, parameters, targetMin, targetMax }, localizer);
  return joinParts(limitTexts) || localizer.localizeText(template.title);
}

/** Returns the path of the node `parentId` among `rows`, or the building's name if it is null. */
export function describeLocation({ building, rows, parentId }) {
  const parent = rows.find((row) => row.id === parentId);
  return parent ? formatLocationPath([...parent.locationPath, parent]) : building.name;
}
