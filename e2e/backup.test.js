import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { startPreview } from "./support/startPreview.js";

const preview = await startPreview();
after(() => preview.close());

async function downloadReportBytes(app, jobId) {
  await app.openScreen("ReportPreview", { jobId });
  const { path } = await app.downloadFile("Share");
  return fs.readFileSync(path);
}

test("a backup restores a signed PDF in an empty app", async () => {
  const oldApp = await preview.openApp();
  const { jobId } = await oldApp.loadSampleData("overdueBackup");
  await oldApp.pressButton("Time for a backup");
  const { path: backupPath } = await oldApp.downloadFile("Back up now");

  const newApp = await preview.openApp();
  await newApp.pressButton("Settings");
  await newApp.pickFile("Import a file", backupPath);
  await newApp.waitForText("Import this file?");
  await newApp.pressButton("Import");
  await newApp.waitForText("Import finished.");

  assert.deepEqual(await downloadReportBytes(newApp, jobId), await downloadReportBytes(oldApp, jobId));
  assert.deepEqual([...oldApp.consoleErrors, ...newApp.consoleErrors], []);
});
