import assert from "node:assert/strict";
import { after, afterEach, beforeEach, test } from "node:test";
import { startPreview } from "./support/startPreview.js";

const MAX_TAP_COUNT = 40;
const HOLD_DURATION_MS = 600;
const DRAG_STEP_COUNT = 30;

const preview = await startPreview();
after(() => preview.close());

let app;

beforeEach(async () => {
  app = await preview.openApp();
});
afterEach(() => app.close());

/** Counts in the page, so that no tap of the test goes uncounted. */
function startCountingTaps() {
  return app.page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener("pointerdown", () => (globalThis.tapCount += 1), { capture: true });
  });
}

async function typeIntoField(label, text) {
  await app.pressControl("textbox", label);
  await app.enterText(label, text);
}

async function createBuildingWithCustomer() {
  await app.pressTab("Buildings");
  await app.pressButton("New building");
  await typeIntoField("Name", "Lindenallee 14");
  await app.pressButton("Choose a customer");
  await app.pressButton("New customer");
  await typeIntoField("Name", "Wohnbau Nord");
  await app.pressButton("Save");
  await app.getControl("button", "Customer: Wohnbau Nord").waitFor();
  await app.pressButton("Save");
}

async function generateFlats() {
  await app.pressButton("Generate");
  await typeIntoField("Floors", "6");
  await typeIntoField("Units", "8");
  await app.pressControl("checkbox", "Kitchen");
  await app.pressControl("checkbox", "Bathroom");
  for (const procedureName of [/^Cold tap/, /^Hot tap/]) {
    await app.pressButton("Add measuring point");
    await app.pressButton(/^Procedure/);
    await app.pressControl("radio", procedureName);
    await app.pressButton("Done");
  }
  await app.pressButton("Generate");
}

function getHandles() {
  return app.page.getByRole("button", { name: /^Reorder / });
}

async function listTreeNames() {
  const labels = await getHandles().evaluateAll((handles) => handles.map((handle) => handle.ariaLabel));
  return labels.map((label) => label.replace("Reorder ", ""));
}

function waitForRow(name, index) {
  return getHandles()
    .nth(index)
    .and(app.getControl("button", `Reorder ${name}`))
    .waitFor();
}

async function getHandleCenter(name) {
  const { x, y, width, height } = await app.getControl("button", `Reorder ${name}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragRow(name, targetName) {
  const end = await getHandleCenter(targetName);
  await app.getControl("button", `Reorder ${name}`).hover();
  await app.page.mouse.down();
  await app.page.waitForTimeout(HOLD_DURATION_MS);
  await app.page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await app.page.mouse.up();
}

// Playwright's touchscreen can only tap.
async function dragRowByTouch(name, targetName) {
  const start = await getHandleCenter(name);
  const end = await getHandleCenter(targetName);
  const session = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", start);
  await app.page.waitForTimeout(HOLD_DURATION_MS);
  for (let stepNumber = 1; stepNumber <= DRAG_STEP_COUNT; stepNumber++) {
    await sendTouch("touchMove", { x: start.x, y: start.y + ((end.y - start.y) * stepNumber) / DRAG_STEP_COUNT });
  }
  await sendTouch("touchEnd");
}

async function openSampleBuilding() {
  await app.pressTab("Buildings");
  await app.pressButton("Lindenallee 14");
  await getHandles().first().waitFor();
}

test("plans 192 points from an empty app in at most 40 taps", async (context) => {
  await startCountingTaps();

  await createBuildingWithCustomer();
  await generateFlats();

  await app.waitForText("6 floors · 48 units · 192 points");
  const tapCount = await app.page.evaluate(() => globalThis.tapCount);
  context.diagnostic(`tapCount: ${tapCount}`);
  assert.ok(tapCount > 0 && tapCount <= MAX_TAP_COUNT, `Unexpected tapCount: ${tapCount}`);
  assert.deepEqual(app.consoleErrors, []);
});

test("stores the order of a dragged floor", async () => {
  await app.loadSampleData("plannedBuildings", { floorCount: 3, unitCount: 2 });
  await openSampleBuilding();

  await dragRow("1st floor", "3rd floor");
  await waitForRow("1st floor", 2);
  await app.pressButton("Back");
  await openSampleBuilding();

  assert.deepEqual(await listTreeNames(), ["2nd floor", "3rd floor", "1st floor"]);
  assert.deepEqual(app.consoleErrors, []);
});

test("reorders a floor that is dragged by touch", async () => {
  await app.loadSampleData("plannedBuildings", { floorCount: 3, unitCount: 2 });
  await openSampleBuilding();

  await dragRowByTouch("1st floor", "3rd floor");
  await waitForRow("1st floor", 2);

  assert.deepEqual(await listTreeNames(), ["2nd floor", "3rd floor", "1st floor"]);
});

test("keeps a flat on its floor when it is dragged beyond its siblings", async () => {
  await app.loadSampleData("plannedBuildings", { floorCount: 3, unitCount: 2 });
  await openSampleBuilding();
  await app.pressButton(/^1st floor/);
  await waitForRow("Flat 1", 1);

  await dragRow("Flat 1", "3rd floor");
  await waitForRow("Flat 1", 2);

  assert.deepEqual(await listTreeNames(), ["1st floor", "Flat 2", "Flat 1", "2nd floor", "3rd floor"]);
});
