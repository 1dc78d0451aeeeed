import { searchArticles } from "./searchArticles";

function findArticleIds(query, language = "en") {
  return searchArticles(query, language).map(({ article }) => article.id);
}

function getExcerptText(query) {
  const [{ excerpt }] = searchArticles(query, "en");
  return excerpt.map((word) => word.text).join(" ");
}

test.each([
  ["pairing", "en", "pairing"],
  ["  PAIRING ", "en", "pairing"],
  ["export", "en", "export"],
  ["pairing", "de", "pairing"],
  ["messgerate", "de", "supported-instruments"],
  ["backup", "de", "backup"],
])("ranks the best match for %j in %s first: %s", (query, language, expectedId) => {
  expect(findArticleIds(query, language)[0]).toBe(expectedId);
});

test("finds a word that is only in an article's text", () => {
  expect(findArticleIds("icloud")).toStrictEqual(["privacy"]);
});

test("requires every word of the query", () => {
  expect(findArticleIds("icloud ruuvitag")).toStrictEqual([]);
});

test.each(["**", "##", "[!WARNING]", ".*"])("does not match %s as syntax", (query) => {
  expect(findArticleIds(query)).toStrictEqual([]);
});

test("marks the matching word of the excerpt in its original spelling", () => {
  const [{ excerpt }] = searchArticles("wohler", "en");

  expect(excerpt.filter((word) => word.isMatch)).toStrictEqual([{ text: "Wöhler,", isMatch: true }]);
});

test("shortens a long paragraph around the match", () => {
  expect(getExcerptText("casings")).toBe(
    "… the module. Steel doors, boiler casings and concrete weaken the signal. Check the module’s battery and its automatic …",
  );
});

test("uses the summary as the excerpt when only the title matches", () => {
  expect(getExcerptText("workarounds")).toBe("Tap a problem to see what helps.");
});
