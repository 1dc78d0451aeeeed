const SEARCH_QUERIES = { en: "storage", de: "speicher" };

export async function showSupport(app, captureState) {
  await app.openTab("Support");
  await app.waitForText(app.t("support:start.title"));
  await captureState("support-topics");

  await app.pressButton(app.t("support:topics.instruments.title"));
  await captureState("support-topic-expanded");

  await app.enterText(app.t("support:search"), SEARCH_QUERIES[app.language]);
  await app.waitForText(app.t("support:start.title"), { state: "hidden" });
  await captureState("support-search");

  await app.enterText(app.t("support:search"), "Quark");
  await app.waitForText(app.t("common:noMatch.title"));
  await captureState("support-no-match");

  for (const params of [
    { articleId: "pairing" },
    { articleId: "backup" },
    { articleId: "known-problems", query: "testo" },
  ]) {
    await app.openScreen("Article", params);
    await app.waitForText(app.t("support:related"));
    await captureState(`support-article-${params.articleId}`);
    await app.pressButton(app.t("common:actions.back"));
  }
}
