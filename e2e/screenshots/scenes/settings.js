import { fileURLToPath } from "node:url";

const IMAGE_PATH = fileURLToPath(new URL("../../../assets/splash-icon.png", import.meta.url));

export async function showSettings(app, captureState) {
  await app.openScreen("Settings");
  await app.waitForText(app.t("backup:backUp.never"));
  await captureState("settings-empty");

  await app.pressButton(app.t("settings:language.title"));
  await captureState("settings-language");
  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressButton(app.t("settings:technician.title"));
  await captureState("settings-technician");
}

export async function showLetterhead(app, captureState) {
  await app.openScreen("Settings");
  await app.pressButton(app.t("settings:letterhead.emptyTitle"));
  await app.enterText(app.t("settings:letterhead.companyName"), "Example Haustechnik");
  await app.enterText(app.t("settings:letterhead.address"), "Werkstraße 1, 20095 Hamburg");
  await app.enterText(app.t("settings:letterhead.email"), "info.example.com");
  await app.pickFile(app.t("settings:letterhead.chooseLogo"), IMAGE_PATH);
  await app.waitForText(app.t("common:actions.remove"));
  await app.pressButton(app.t("common:actions.save"));
  await captureState("settings-letterhead-invalid");

  await app.pressButton(app.t("common:actions.back"));
  await captureState("settings-discard-changes");
  await app.pressButton(app.t("common:discard.cancel"));

  await app.enterText(app.t("settings:letterhead.email"), "info@example.com");
  await app.pressButton(app.t("common:actions.save"));
  await app.waitForText("Example Haustechnik");
  await captureState("settings-filled");
}

export async function showBackupAndImport(app, captureState) {
  const { jobId } = await app.loadSampleData("overdueBackup");
  await app.waitForText(app.t("backup:reminder.text"));
  await captureState("backup-reminder");

  await app.pressButton(app.t("backup:reminder.text"));
  const { path: backupPath } = await app.downloadFile(app.t("backup:backUp.title"));
  await app.pickFile(app.t("backup:import.title"), backupPath);
  await app.waitForText(app.t("backup:preview.upToDateTitle"));
  await captureState("backup-import-nothing-new");

  await app.loadSampleData("deletedJob", { jobId });
  await app.openScreen("Settings");
  await app.pickFile(app.t("backup:import.title"), backupPath);
  await app.waitForText(app.t("backup:preview.title"));
  await captureState("backup-import-preview");
}

export async function showRefusedFile(app, captureState) {
  await app.openScreen("Settings");
  await app.pickFile(app.t("backup:import.title"), IMAGE_PATH);
  await app.waitForText(app.t("backup:errors.notGaugebook"));
  await captureState("backup-import-refused");
}

export async function showSending(app, captureState) {
  const { buildingId, jobId } = await app.loadSampleData("overdueBackup");
  await app.openScreen("SendData", { buildingId });
  await app.waitForText(app.t("backup:send.buildingContent"));
  await captureState("backup-send-building");

  await app.openScreen("SendData", { jobId });
  await app.waitForText(app.t("backup:send.jobContent"));
  await app.setConditions({ isFileAccessStalled: true });
  await app.pressButton(app.t("backup:send.action"));
  await app.waitForText(app.t("backup:progress.send.title"));
  await captureState("backup-progress");

  await app.pressButton(app.t("common:actions.back"));
  await captureState("backup-leave");
}
