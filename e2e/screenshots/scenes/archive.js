async function showFilters(app, captureState) {
  await app.pressButton(app.t("archive:filters.dateRange"));
  await app.waitForText(app.t("archive:dateRange.message"));
  await captureState("archive-date-presets");

  await app.pressButton(app.t("archive:dateRange.custom"));
  await app.waitForText(app.t("archive:dateRange.firstDayHint"));
  await app.pressButton("1");
  await app.pressButton("20");
  await captureState("archive-calendar");

  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressControl("radio", app.t("archive:dateRange.presets.last90Days"));
  await app.pressButton(app.t("archive:filters.customer"));
  await app.pressButton("Wohnbau Nord");
  await app.waitForText("Flue gas loss", { state: "hidden" });
  await captureState("archive-filtered");

  await app.enterText(app.t("archive:search"), "Bergstraße");
  await app.waitForText(app.t("archive:noMatch.title"));
  await captureState("archive-no-match");

  await app.pressButton(app.t("archive:noMatch.action"));
  await app.waitForText("Flue gas loss");
}

async function showExport(app, captureState) {
  await app.pressControl("checkbox", "Hafenweg 2");
  await app.waitForText(app.t("archive:selection.export"));
  await captureState("archive-selection");

  await app.setConditions({ freeByteCount: 4_000_000 });
  await app.pressButton(app.t("archive:selection.export"));
  await app.page.getByRole("alert").waitFor();
  await captureState("archive-low-storage");
  await app.pressButton(app.t("common:actions.dismiss"));
  await app.setConditions({ freeByteCount: 4_000_000_000 });

  // Holding back the print request of the missing PDF keeps the export running.
  const printRequest = new Promise((resolve) => app.page.route("**/preview/print", resolve));
  await app.pressButton(app.t("archive:selection.selectAll"));
  await app.waitForText(app.t("archive:selection.deselectAll"));
  await app.pressButton(app.t("archive:selection.export"));
  await app.waitForText("6/7");
  await captureState("archive-exporting");

  await (await printRequest).continue();
  await app.waitForText(app.t("archive:export.ready"));
  await captureState("archive-exported");
  await app.pressButton(app.t("common:actions.done"));
}

export async function showArchive(app, captureState) {
  await app.loadSampleData("archive", { hasMissingPdf: true });
  await app.openTab("Archive");
  await app.waitForText(app.t("archive:selection.selectAll"));
  await captureState("archive-list");

  await showFilters(app, captureState);
  await showExport(app, captureState);
}

export async function showEmptyArchive(app, captureState) {
  await app.setConditions({ isReadingFailing: true });
  await app.openTab("Archive");
  await app.waitForText(app.t("common:errors.loadTitle"));
  await captureState("archive-error");

  await app.setConditions({ isReadingFailing: false });
  await app.pressButton(app.t("common:actions.retry"));
  await app.waitForText(app.t("archive:empty.title"));
  await captureState("archive-empty");
}
