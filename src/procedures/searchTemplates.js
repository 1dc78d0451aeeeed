import { buildSearchText, getSearchTerms, matchesSearchTerms } from "../domain/text";
import { groupItems } from "../utils/collections";
import { TEMPLATES } from "./templates";

const MAX_RECENT_COUNT = 3;

function getSearchText(template, { t, localizeText }) {
  return buildSearchText([
    localizeText(template.title),
    localizeText(template.text),
    template.standardRef,
    t(`procedures:groups.${template.trade}`),
    t(`common:quantity.${template.quantity}`),
  ]);
}

/**
 * Returns the templates that match `query` as groups `{ id, templates }`, one for each trade. For a blank query they
 * follow the group "recent".
 */
export function searchTemplates({ query, recentTemplateIds }, localizer) {
  const searchTerms = getSearchTerms(query);
  const matches = TEMPLATES.filter((template) => matchesSearchTerms(getSearchText(template, localizer), searchTerms));
  const templatesByTrade = groupItems(matches, (template) => template.trade);
  const tradeGroups = Array.from(templatesByTrade, ([id, templates]) => ({ id, templates }));
  // A restored backup can name a template that this version does not have.
  const recentTemplates = recentTemplateIds.flatMap((templateId) => TEMPLATES.filter(({ id }) => id === templateId));
  if (searchTerms.length > 0 || recentTemplates.length === 0) {
    return tradeGroups;
  }
  return [{ id: "recent", templates: recentTemplates.slice(0, MAX_RECENT_COUNT) }, ...tradeGroups];
}
