import { findDecidingFinding, findHeadlineFinding } from "../domain/evaluation";
import { describeFinding, describeValueName } from "./describeFinding";
import { describeCriterionPhrase, describeLimit, prefixLabel } from "./describeLimit";
import { resolveProcedure } from "./resolveProcedure";

function removeDuplicates(texts) {
  return Array.from(new Set(texts));
}

/**
 * Returns the texts of a stored evaluation. `summary` is the deciding finding and `details` are the others;
 * `valueText`, `valueLabel` and `limitText` describe the headline and are null where there is none.
 */
export function describeEvaluation({ findings }, localizer) {
  const decidingFinding = findDecidingFinding(findings);
  const headline = findHeadlineFinding(findings);
  return {
    summary: describeFinding(decidingFinding, localizer),
    details: findings
      .filter((finding) => finding !== decidingFinding)
      .map((finding) => ({ status: finding.status, text: describeFinding(finding, localizer) })),
    advice: removeDuplicates(findings.flatMap(({ advice = [] }) => advice).map(localizer.localizeText)),
    valueText: headline ? localizer.formatMeasurement(headline.value, headline) : null,
    valueLabel: headline ? describeValueName(headline, localizer) : null,
    limitText: headline?.limit ? describeLimit(headline, localizer) : null,
  };
}

function describeCriterionLimit(criterion, localizer) {
  if (criterion.hasUnknownLimit) {
    return localizer.localizeText(criterion.limitText);
  }
  const text = prefixLabel(criterion.label, describeCriterionPhrase(criterion, localizer), localizer);
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns one line for each limit, such as "At least 55.0 °C after 30 s". Parameters may be missing. */
export function describeLimits({ template, parameters, targetMin, targetMax }, localizer) {
  const { criteria } = resolveProcedure({ template, parameters, targetMin, targetMax });
  const limitedCriteria = criteria.filter((criterion) => criterion.limit || criterion.hasUnknownLimit);
  return removeDuplicates(limitedCriteria.map((criterion) => describeCriterionLimit(criterion, localizer)));
}

export function describeReference(template, localizer) {
  return template.standardRef ? localizer.t("results:basedOn", { standardRef: template.standardRef }) : null;
}
