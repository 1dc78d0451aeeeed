import { buildSearchText, getSearchTerms, matchesSearchTerms, normalizeSearchText } from "../domain/text";
import { memoizeByKey } from "../utils/memoizeByKey";
import { listArticles } from "./catalog";
import { extractTextBlocks } from "./markdown";

const LEADING_WORD_COUNT = 5;
const EXCERPT_WORD_COUNT = 18;

const getSearchIndex = memoizeByKey((language) =>
  listArticles(language).map((article) => {
    const textBlocks = [article.summary, ...extractTextBlocks(article.markdown)];
    return { article, textBlocks, searchText: buildSearchText([article.title, ...textBlocks]) };
  }),
);

export function countMatchingTerms(text, searchTerms) {
  const searchText = normalizeSearchText(text);
  return searchTerms.filter((term) => searchText.includes(term)).length;
}

function findBestBlock(textBlocks, searchTerms) {
  const matchCounts = textBlocks.map((text) => countMatchingTerms(text, searchTerms));
  return textBlocks[matchCounts.indexOf(Math.max(...matchCounts))];
}

function createExcerpt(text, searchTerms) {
  const words = text.split(" ").map((word) => ({ text: word, isMatch: countMatchingTerms(word, searchTerms) > 0 }));
  const preferredStartIndex = words.findIndex((word) => word.isMatch) - LEADING_WORD_COUNT;
  const startIndex = Math.max(0, Math.min(preferredStartIndex, words.length - EXCERPT_WORD_COUNT));
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const ellipsis = { text: "…", isMatch: false };

  return [startIndex > 0 && ellipsis, ...words.slice(startIndex, endIndex), endIndex < words.length && ellipsis].filter(
    Boolean,
  );
}

/**
 * Returns `[{ article, excerpt }]` for the articles that contain every word of `query`, title matches first.
 * `excerpt` is the words around the best match, each `{ text, isMatch }`.
 */
export function searchArticles(query, language) {
  const searchTerms = getSearchTerms(query);
  const countTitleMatches = ({ article }) => countMatchingTerms(article.title, searchTerms);

  return getSearchIndex(language)
    .filter(({ searchText }) => matchesSearchTerms(searchText, searchTerms))
    .sort((first, second) => countTitleMatches(second) - countTitleMatches(first))
    .map(({ article, textBlocks }) => ({
      article,
      excerpt: createExcerpt(findBestBlock(textBlocks, searchTerms), searchTerms),
    }));
}
