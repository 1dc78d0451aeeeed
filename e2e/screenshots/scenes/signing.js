import { drawSignature, signAndFinish, waitForReport } from "../../support/signJob.js";

export async function showSigning(app, captureState) {
  const { jobId } = await app.loadSampleData("signableJob");
  await app.openScreen("Signing", { jobId });
  await app.pressButton(app.t("signing:finish"));
  await app.waitForText(app.t("signing:errors.unsigned"));
  await captureState("signing-unsigned");

  await drawSignature(app, "technician");
  await captureState("signing-signed");

  await app.pressButton(app.t("common:actions.back"));
  await app.waitForText(app.t("signing:leave.unsaved.title"));
  await captureState("signing-leave");

  await app.pressButton(app.t("signing:leave.cancel"));
  await app.waitForText(app.t("signing:leave.unsaved.title"), { state: "hidden" });
  await drawSignature(app, "customer");
  await app.pressButton(app.t("signing:finish"));
  await app.waitForText(app.t("signing:errors.missingName"));
  await captureState("signing-missing-name");
}

export async function showReport(app, captureState) {
  const { jobId } = await app.loadSampleData("signableJob");
  await app.openScreen("Signing", { jobId });
  await drawSignature(app, "technician");
  const printRequest = new Promise((resolve) => app.page.route("**/preview/print", resolve, { times: 1 }));
  await app.pressButton(app.t("signing:finish"));
  const printRoute = await printRequest;
  await captureState("signing-progress");

  await printRoute.fulfill({ body: "truncated" });
  await app.waitForText(app.t("signing:errors.finishFailed"));
  await captureState("signing-failed");

  await app.pressButton(app.t("signing:retryFinish"));
  await waitForReport(app);
  await captureState("report-preview");

  await app.pressButton(app.t("signing:preview.mail"));
  await app.waitForText(app.t("signing:preview.recipientTitle"));
  await captureState("report-recipients");

  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressButton(app.t("common:actions.more"));
  await app.waitForText(app.t("signing:preview.showPoints"));
  await captureState("report-menu");
}

export async function showQuickReport(app, captureState) {
  const { jobId } = await app.loadSampleData("signableQuickJob");
  await app.openScreen("Signing", { jobId });
  await signAndFinish(app);
  await app.setConditions({ isSharingAvailable: false });
  await app.pressButton(app.t("signing:preview.share"));
  await app.waitForText(app.t("signing:errors.sharingUnavailable"));
  await captureState("report-sharing-unavailable");
}

export async function showUnfinishedJob(app, captureState) {
  const { jobId } = await app.loadSampleData("unsignableJob");
  await app.openScreen("Signing", { jobId });
  await app.waitForText(app.t("signing:pending.title"));
  await captureState("signing-open-points");

  await app.openScreen("ReportPreview", { jobId });
  await app.waitForText(app.t("signing:preview.unfinishedTitle"));
  await captureState("report-unfinished");
}

export async function showDamagedReport(app, captureState) {
  const { jobId } = await app.loadSampleData("damagedReport");
  await app.openScreen("ReportPreview", { jobId });
  await app.waitForText(app.t("signing:preview.errorTitle"));
  await captureState("report-damaged");
}
