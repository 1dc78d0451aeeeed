import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startPreview } from "./support/startPreview.js";

const SCROLL_DURATION_MS = 1500;

const preview = await startPreview();
after(() => preview.close());

for (const [skippedUnitCount, unitName] of [
  [20, "Flat 21"],
  [47, "Flat 48"],
]) {
  test(`the overview of 48 flats opens with ${unitName} above the footer`, async (context) => {
    const app = await preview.openApp();
    context.after(() => app.close());

    await app.openScreen("JobOverview", await app.loadSampleData("towerBlockJob", { skippedUnitCount }));
    const footerBox = await app.getControl("button", `Continue in ${unitName}`).boundingBox();
    await app.page.waitForTimeout(SCROLL_DURATION_MS);

    const { y, height } = await app.getControl("button", `${unitName}, 4 open`).boundingBox();
    assert.ok(y > 0 && y + height < footerBox.y, `Unexpected tile position, y: ${y}`);
  });
}
