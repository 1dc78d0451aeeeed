import { centerElement } from "../../support/centerElement.js";

export async function showFirstCustomer(app, captureState) {
  const { t } = app;
  await app.openTab("Customers");
  await app.waitForText(t("customers:list.emptyTitle"));
  await captureState("customers-empty");

  await app.pressButton(t("customers:list.create"));
  await app.pressButton(t("common:actions.save"));
  await app.waitForText(t("common:validation.required"));
  await captureState("customers-editor-invalid");

  await app.enterText(t("customers:field.name"), "Anke Müller");
  await app.pressButton(t("common:actions.save"));
  await app.waitForText(t("buildings:list.emptyTitle"));
  await captureState("customers-customer-new");

  await app.pressButton(t("customers:delete.action"));
  await app.waitForText(t("customers:delete.message"));
  await captureState("customers-delete");
}

export async function showCustomerList(app, captureState) {
  const { t } = app;
  await app.loadSampleData("plannedBuildings");
  await app.openTab("Customers");
  await app.waitForText("Anke Müller");
  await captureState("customers-list");

  await app.enterText(t("customers:list.search"), "Schmidt");
  await app.waitForText(t("common:noMatch.title"));
  await captureState("customers-no-match");

  await app.pressButton(t("common:actions.clearSearch"));
  await app.pressButton("Wohnbau Nord");
  await app.waitForText("Petra Lange");
  await captureState("customers-customer");

  await app.pressButton(t("customers:delete.action"));
  await app.waitForText(t("customers:delete.blockedTitle"));
  await captureState("customers-delete-blocked");

  await app.pressButton(t("common:actions.ok"));
  await app.pressButton(t("customers:edit"));
  await app.enterText(t("customers:contact.email"), "lange(at)example.com");
  await app.pressButton(t("common:actions.save"));
  await centerElement(app.getText(t("common:validation.email")));
  await captureState("customers-editor-contacts");
}

export async function showCustomerExport(app, captureState) {
  await app.loadSampleData("customerWithReport");
  await app.openTab("Customers");
  await app.pressButton("Wohnbau Nord");
  await app.pressButton(app.t("customers:export.title"));
  await app.waitForText(app.t("archive:export.ready"));
  await captureState("customers-export");
}
