import { FAKE_MULTIMETER } from "../../../dev/fakeSensorDevices";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { advanceTime, pressButton, pressButtons, renderApp } from "../../../test/support/renderApp";
import { enterKeypadValue, openQuickPoint } from "../../../test/support/runnerScreen";
import { trackRenderedTexts } from "../../../test/support/trackRenderedTexts";

test("a new reading of a timed run re-renders only the live values", async () => {
  const { fakeSensor } = await openQuickPoint({ templateId: "hot-tap" }, { device: FAKE_MULTIMETER });
  fakeSensor.setValue("temperature", 56);
  await advanceTime(1000);
  await pressButtons("Confirm", "Start");
  await advanceTime(3000);
  const listRenderedTexts = trackRenderedTexts();

  fakeSensor.setValue("temperature", 61);
  await advanceTime(1000);

  expect(listRenderedTexts().join(" ")).toBe("61.0 Min 56.0 Mean 57.0 Max 61.0 0:26");
});

test("a keypad key re-renders only the typed value", async () => {
  await openQuickPoint({ templateId: "general-temperature" });
  await enterKeypadValue("2");
  await advanceTime(1000);
  const listRenderedTexts = trackRenderedTexts();

  await enterKeypadValue("1");

  expect(listRenderedTexts()).toEqual(["21"]);
});

test("opening a screen does not re-render the covered one", async () => {
  await renderApp(await createTestEnvironment());
  await advanceTime(1000);
  const listRenderedTexts = trackRenderedTexts();

  await pressButton("Settings");

  expect(listRenderedTexts()).not.toContain("No customers yet");
});
