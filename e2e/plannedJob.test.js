import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { enterKeypadValue } from "./support/enterKeypadValue.js";
import { downloadReport, signAndFinish } from "./support/signJob.js";
import { startPreview } from "./support/startPreview.js";

const preview = await startPreview();
after(() => preview.close());

async function createRecord(app, buttonName, recordName) {
  await app.pressButton(buttonName);
  await app.enterText("Name", recordName);
  await app.pressButton("Save");
}

async function planTwoKitchens(app) {
  await app.pressButton("Generate");
  await app.enterText("Units", "2");
  await app.pressControl("checkbox", "Kitchen");
  await app.pressButton("Add measuring point");
  await app.enterText("Point name", "Sink");
  await app.enterText("Target minimum", "55");
  await app.pressButton("Done");
  await app.pressButton("Generate");
}

async function startJob(app) {
  await app.pressButton("New job");
  await app.waitForText("2 of 2 points selected");
  await app.enterText("Technician", "K. Berg");
  await app.pressButton("Create job");
  await app.pressButton("Start in Flat 1");
}

async function measurePointWithPhoto(app) {
  await app.pressButton("Add photo");
  await app.pressButton("Take photo");
  await app.waitForText("1 of 10 photos");
  await app.pressButton("Done");
  await enterKeypadValue(app, "58.4");
  await app.pressButton("Next");
  await app.pressButton("Next point");
}

async function skipPoint(app) {
  await app.pressButton("Skip point");
  await app.pressButton("No access");
}

describe("a planned job, from an empty app to its PDF", () => {
  let app;
  let pages;
  let reportText;

  before(async () => {
    app = await preview.openApp();
    await createRecord(app, "Create customer", "Wohnbau Nord");
    await createRecord(app, "New building", "Lindenallee 14");
    await planTwoKitchens(app);
    await startJob(app);
    await measurePointWithPhoto(app);
    await skipPoint(app);
    await signAndFinish(app);
    ({ pages } = await downloadReport(app));
    reportText = pages.map((page) => page.text).join(" ");
  });

  for (const name of ["Wohnbau Nord", "Lindenallee 14", "K. Berg"]) {
    test(`names ${name} on the first page`, () => {
      assert.match(pages[0].text, new RegExp(name));
    });
  }

  test("reports the measured value in its room", () => {
    assert.match(reportText, /Flat 1 › Kitchen[^›]* 58\.4 °C Pass/);
  });

  test("reports the skipped point with its reason", () => {
    assert.match(reportText, /Flat 2 › Kitchen[^›]* No access Skipped/);
  });

  test("embeds the photo", () => {
    assert.equal(
      pages.reduce((imageCount, page) => imageCount + page.imageCount, 0),
      1,
    );
  });

  test("logs no console error", () => {
    assert.deepEqual(app.consoleErrors, []);
  });
});
