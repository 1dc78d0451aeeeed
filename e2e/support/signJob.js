import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { centerElement } from "./centerElement.js";

const SIGNATURE_POINTS = JSON.parse(
  fs.readFileSync(new URL("../../dev/sampleData/signaturePoints.json", import.meta.url)),
);
const SIGNATURE_WIDTH = 600;
const REPORT_TIMEOUT_MS = 120_000;

function getRoleLabel(app, key, role) {
  return app.t(`signing:${key}`, { role: app.t(`report:role.${role}`) });
}

export async function drawSignature(app, role) {
  const canvas = app.getControl("img", getRoleLabel(app, "canvas.empty", role));
  await centerElement(canvas);
  const { x, y, width } = await canvas.boundingBox();
  const scale = width / SIGNATURE_WIDTH;
  const positions = SIGNATURE_POINTS.map(([pointX, pointY]) => [x + pointX * scale, y + pointY * scale]);
  await app.page.mouse.move(...positions[0]);
  await app.page.mouse.down();
  for (const position of positions) {
    await app.page.mouse.move(...position);
  }
  await app.page.mouse.up();
}

export async function enterSignature(app, role, signerName) {
  await drawSignature(app, role);
  await app.enterText(getRoleLabel(app, "nameLabel", role), signerName);
}

/** Waits until the report preview has drawn the first page. */
export async function waitForReport(app) {
  await app.getControl("button", app.t("signing:preview.share")).waitFor({ timeout: REPORT_TIMEOUT_MS });
  await app.page.locator("canvas:visible").first().waitFor({ timeout: REPORT_TIMEOUT_MS });
}

export async function signAndFinish(app) {
  await enterSignature(app, "technician", "M. Example");
  await app.pressButton(app.t("signing:finish"));
  await waitForReport(app);
}

/** Presses Share, which the preview turns into a download, and returns `{ fileName, bytes, pages }`. */
export async function downloadReport(app) {
  const { fileName, path } = await app.downloadFile(app.t("signing:preview.share"));
  const bytes = fs.readFileSync(path);
  const pages = JSON.parse(execFileSync(process.execPath, ["test/support/readPdfCommand.mjs"], { input: bytes }));
  return { fileName, bytes, pages };
}
