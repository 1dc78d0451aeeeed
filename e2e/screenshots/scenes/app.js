export async function showStartupFailure(app, captureState) {
  await app.setConditions({ isReadingFailing: true });
  await app.page.evaluate(async () => (await globalThis.devEnvironment).restartApp());
  await app.waitForText(app.t("common:startup.title"));
  await captureState("app-startup-failure");
}
