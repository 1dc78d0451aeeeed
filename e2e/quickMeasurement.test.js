import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { downloadReport, signAndFinish } from "./support/signJob.js";
import { startPreview } from "./support/startPreview.js";

const preview = await startPreview();
after(() => preview.close());

async function connectSensor(app) {
  await app.controlSensor("setValue", "temperature", 58.4);
  await app.pressButton("No sensor");
  await app.pressButton("SimMeter");
  await app.getControl("button", "Disconnect").waitFor();
  await app.pressButton("Back");
}

async function logTemperature(app) {
  await app.pressButton("Quick measurement");
  await app.enterText("Location", "Kirchweg 21");
  await app.pressControl("radio", "Timed log");
  await app.enterText("Duration", "5");
  await app.enterText("Target minimum", "55");
  await app.pressButton("Start measuring");
  await app.pressButton(/^Start$/);
  await app.pressButton("Sign off");
}

describe("a quick measurement from the empty Home to a downloaded PDF", () => {
  let app;
  let report;

  before(async () => {
    app = await preview.openApp({ viewport: { width: 390, height: 844 } });
    await app.waitForText("No customers yet");
    await connectSensor(app);
    await logTemperature(app);
    await signAndFinish(app);
    report = await downloadReport(app);
  });

  test("the file has a readable name", () => {
    assert.match(report.fileName, /^Temperature Kirchweg 21 \d{8}-[0-9A-F]{6}\.pdf$/);
  });

  test("the report states the result", () => {
    assert.match(report.pages[0].text, /58\.4 °C Pass/);
  });

  test("the report has the chart", () => {
    assert.equal(report.pages[0].imageCount, 1);
  });

  test("the report is marked as simulated", () => {
    assert.match(report.pages[0].text, /Simulated values/);
  });

  test("the report is signed on its only page", () => {
    assert.match(report.pages[0].text, /Technician: M\. Example, .* Page 1 of 1$/);
  });

  test("the console has no error", () => {
    assert.deepEqual(app.consoleErrors, []);
  });
});
