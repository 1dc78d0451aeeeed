export async function showStartupFailure(app, captureState) {
  await app.setConditions({ isReadingFailing: true });
  await app.page.evaluate(async () => (await globalThis.devEnvironment).restartApp());
  await app.waitForText(app.t("common:startup.title"));
  await captureState("app-startup-failure");
}

export async function showLoading(app, captureState) {
  await app.waitForText(app.t("home:noCustomers.title"));
  await app.setConditions({ isReadingStalled: true });
  await app.pressTab(app.t("common:tabs.Customers"));
  await app.getControl("progressbar", app.t("common:loading")).waitFor();
  await captureState("app-loading-tab");

  await app.openScreen("JobList");
  await app.waitForText(app.t("jobs:list.subtitle"));
  await captureState("app-loading-list");
}
