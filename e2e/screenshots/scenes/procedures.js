import { centerElement } from "../../support/centerElement.js";

async function openPicker(app) {
  await app.pressButton(`${app.t("procedures:fields.procedure")}:`);
  await app.waitForText(app.t("procedures:picker.title"));
}

/** Chooses the procedure at `resultIndex` among the matches of `query`, which is the same in both languages. */
async function chooseProcedure(app, query, resultIndex = 0) {
  await openPicker(app);
  await app.enterText(app.t("procedures:picker.search"), query);
  await app.page.getByRole("dialog").getByRole("radio").nth(resultIndex).click();
  await centerElement(app.getText(app.t("procedures:fields.showDetails")));
}

export async function showPicker(app, captureState) {
  await app.openScreen("QuickMeasurement");
  await openPicker(app);
  await captureState("procedures-picker");

  await app.pressControl("radio", app.t("procedures:tradeFilter.heating"));
  await captureState("procedures-picker-trade");

  await app.enterText(app.t("procedures:picker.search"), "Volt");
  await app.waitForText(app.t("common:noMatch.title"));
  await captureState("procedures-picker-no-match");

  await app.enterText(app.t("procedures:picker.search"), "DVGW");
  await app.page.getByRole("button", { name: "Details" }).nth(2).click();
  await app.waitForText(app.t("procedures:details.reference"));
  await captureState("procedures-details");

  await centerElement(app.getText("Version"));
  await captureState("procedures-details-steps");
}

export async function showFields(app, captureState) {
  await app.openScreen("QuickMeasurement");
  await app.pressButton(`${app.t("procedures:fields.quantity")}:`);
  await app.waitForText(app.t("common:quantity.humidity"));
  await captureState("procedures-quantity");

  await app.pressControl("radio", app.t("common:quantity.flow"));
  await app.page.getByRole("radio", { checked: false }).click();
  await app.enterText(app.t("procedures:fields.targetMax"), "12abc");
  await app.pressButton(app.t("jobs:quick.start"));
  await centerElement(app.page.getByRole("alert"));
  await captureState("procedures-fields-error");

  await chooseProcedure(app, "G 600", 1);
  await captureState("procedures-fields-gas");

  await chooseProcedure(app, "BImSchV");
  await captureState("procedures-fields-flue-gas");

  await chooseProcedure(app, "ZVSHK");
  await captureState("procedures-fields-two-stages");
}
