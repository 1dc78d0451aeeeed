import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { startPreview } from "./support/startPreview.js";

const preview = await startPreview();
after(() => preview.close());

async function downloadReport(app, jobId) {
  await app.openScreen("ReportPreview", { jobId });
  return fs.readFileSync(await app.downloadFile("Share"));
}

test("a backup restores a signed PDF in an empty app", async () => {
  const oldApp = await preview.openApp();
  const { jobId } = await oldApp.loadSampleData("overdueBackup");
  await oldApp.pressButton("Time for a backup");
  const backupPath = await oldApp.downloadFile("Back up now");

  const newApp = await preview.openApp();
  await newApp.pressButton("Settings");
  await newApp.pickFile("Import a file", backupPath);
  await newApp.waitForText("Import this file?");
  await newApp.pressButton("Import");
  await newApp.waitForText("Import finished.");

  assert.deepEqual(await downloadReport(newApp, jobId), await downloadReport(oldApp, jobId));
  assert.deepEqual([...oldApp.consoleErrors, ...newApp.consoleErrors], []);
});
