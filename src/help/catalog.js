import { archiveExport } from "./articles/archiveExport";
import { backup } from "./articles/backup";
import { firstMeasurement } from "./articles/firstMeasurement";
import { knownProblems } from "./articles/knownProblems";
import { lostConnection } from "./articles/lostConnection";
import { pairing } from "./articles/pairing";
import { permissions } from "./articles/permissions";
import { planning } from "./articles/planning";
import { privacy } from "./articles/privacy";
import { results } from "./articles/results";
import { signing } from "./articles/signing";
import { storage } from "./articles/storage";
import { supportedInstruments } from "./articles/supportedInstruments";

const TOPICS = [
  { id: "measuring", articles: [firstMeasurement, planning, results] },
  { id: "instruments", articles: [pairing, supportedInstruments, permissions] },
  { id: "reports", articles: [signing, archiveExport] },
  { id: "problems", articles: [lostConnection, storage, knownProblems] },
  { id: "data", articles: [backup, privacy] },
];

function localizeArticle(article, language) {
  const { id, icon, relatedIds, hasCollapsedSections = false } = article;
  return { id, icon, relatedIds, hasCollapsedSections, ...article[language] };
}

/** Returns `[{ id, articles }]`; each article has the `title`, `summary` and `markdown` of `language`. */
export function listTopics(language) {
  return TOPICS.map(({ id, articles }) => ({
    id,
    articles: articles.map((article) => ({ ...localizeArticle(article, language), topicId: id })),
  }));
}

export function listArticles(language) {
  return listTopics(language).flatMap((topic) => topic.articles);
}

export function getArticle(articleId, language) {
  const article = listArticles(language).find(({ id }) => id === articleId);
  if (!article) {
    throw new Error(`Unknown articleId: ${articleId}`);
  }
  return article;
}
