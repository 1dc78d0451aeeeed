import fs from "node:fs";
import { RESOURCES } from "../locales/i18n";
import { getArticle, listArticles } from "./catalog";
import { extractTextBlocks, splitSections } from "./markdown";

const ARTICLE_IDS = listArticles("en").map((article) => article.id);

function listTexts(resource) {
  return typeof resource === "string" ? [resource] : Object.values(resource).flatMap(listTexts);
}

function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

test("bundles thirteen articles with distinct ids", () => {
  expect(new Set(ARTICLE_IDS).size).toBe(13);
});

test("names an unknown articleId in its error", () => {
  expect(() => getArticle("missing", "en")).toThrow("Unknown articleId: missing");
});

test("has every article that the source code links to", () => {
  const sourcePaths = fs.readdirSync("src", { recursive: true }).filter((path) => /(?<!\.test)\.js$/.test(path));
  const sourceCode = sourcePaths.map((path) => fs.readFileSync(`src/${path}`, "utf8")).join("\n");

  expect(ARTICLE_IDS).toEqual(expect.arrayContaining(listCaptures(sourceCode, /articleId(?:: |=)"(.+?)"/g)));
});

test("has every related article", () => {
  expect(ARTICLE_IDS).toEqual(expect.arrayContaining(listArticles("en").flatMap((article) => article.relatedIds)));
});

test.each(ARTICLE_IDS)("%s has the same paragraphs in both languages", (articleId) => {
  const countBlocks = (language) =>
    splitSections(getArticle(articleId, language).markdown).map(({ markdown }) => extractTextBlocks(markdown).length);

  expect(countBlocks("de")).toStrictEqual(countBlocks("en"));
});

test.each(["en", "de"])("every bold text in %s is a label of the app", (language) => {
  const labels = new Set(listTexts(RESOURCES[language]));
  const boldTexts = listArticles(language).flatMap(({ markdown }) => listCaptures(markdown, /\*\*(.+?)\*\*/g));

  expect(boldTexts.filter((text) => !labels.has(text))).toStrictEqual([]);
});
