import { enterKeypadValue } from "../../support/enterKeypadValue.js";

const TIGHTNESS_TEST = { templateId: "gas-tightness", parameters: { pipeSection: "A", pipeVolume: "under100" } };
const FLUE_GAS_LOSS = { templateId: "flue-gas-loss", parameters: { fuel: "mainsGas", ratedOutput: "upTo25" } };

async function openQuickPoint(app, point) {
  await app.openScreen("Runner", await app.loadSampleData("quickPoint", { ...point, language: app.language }));
}

async function pressButtons(app, ...textKeys) {
  for (const textKey of textKeys) {
    await app.page.getByRole("button", { name: app.t(textKey), exact: true, disabled: false }).click();
    // The button of the next step can have the same name.
    await app.page.locator('[aria-busy="true"]').waitFor({ state: "detached" });
  }
}

async function waitForButton(app, textKey) {
  await app.page
    .getByRole("button", { name: app.t(textKey), disabled: false })
    .first()
    .waitFor({ timeout: 60_000 });
}

export async function showSensorRun(app, captureState) {
  await app.loadSampleData("connectedSensor");
  await app.controlSensor("setWaveform", "warmingTap");
  await app.openScreen("Runner", await app.loadSampleData("plannedPoint"));
  await waitForButton(app, "runner:step.confirm");
  await captureState("runner-preparation");

  await pressButtons(app, "runner:step.confirm");
  await waitForButton(app, "runner:run.start");
  await captureState("runner-ready");

  await app.setConditions({ freeByteCount: 32_000_000 });
  await pressButtons(app, "runner:run.start");
  await captureState("runner-low-storage");

  await app.pressButton(app.t("runner:prompt.lowStorage.accept.title"));
  await app.waitForText(/^0:(0\d|1[0-2])$/);
  await captureState("runner-running");
}

export async function showLostSensor(app, captureState) {
  await app.loadSampleData("connectedSensor");
  await openQuickPoint(app, { templateId: "room-humidity" });
  await pressButtons(app, "runner:step.confirm", "runner:run.start");
  await app.waitForText(/^0:(1\d|2[0-3])$/);
  await app.controlSensor("simulateDisconnect");
  await app.waitForText(app.t("runner:sensor.reconnecting"));
  await captureState("runner-reconnecting");

  await pressButtons(app, "common:actions.close");
  await captureState("runner-leave");

  await pressButtons(app, "runner:leave.cancel", "runner:actions.skip");
  await captureState("runner-skip");

  await pressButtons(app, "runner:leave.cancel", "runner:run.stop");
  await captureState("runner-early-stop");

  await app.pressButton(app.t("runner:prompt.earlyStop.dismiss.title"));
  await waitForButton(app, "runner:interruption.keep.title");
  await captureState("runner-lost");
}

export async function showKeypad(app, captureState) {
  await openQuickPoint(app, { templateId: "general-temperature", targetMin: 18, targetMax: 25 });
  await waitForButton(app, "common:actions.next");
  await captureState("runner-keypad-empty");

  await enterKeypadValue(app, "20.4");
  await captureState("runner-keypad");

  await pressButtons(app, "runner:keypad.backspace", "runner:keypad.backspace");
  await enterKeypadValue(app, "40");
  await pressButtons(app, "common:actions.next");
  await captureState("runner-keypad-error");

  await app.pressControl("radio", app.t("runner:inputMode.sensor"));
  await waitForButton(app, "runner:problem.connect");
  await captureState("runner-no-sensor");

  await pressButtons(app, "runner:problem.connect");
  await app.pressButton("SimTherm Duo");
  await app.waitForText(app.t("runner:problem.channelChoice.title"));
  await captureState("runner-probe-choice");

  await app.controlSensor("setValue", "temperature", 21.4);
  await app.pressControl("radio", app.t("sensor:device.probe", { probeNumber: 1 }));
  await app.page.getByText(app.t("runner:sensor.stable"), { exact: true }).waitFor();
  await captureState("runner-stable");
}

export async function showPressureTest(app, captureState) {
  await app.loadSampleData("connectedSensor");
  await openQuickPoint(app, TIGHTNESS_TEST);
  await pressButtons(app, "runner:sensor.zero");
  await captureState("runner-zero-drift");

  await app.controlSensor("setValue", "pressure", 30);
  await app.pressButton(app.t("runner:prompt.zeroDrift.dismiss.title"));
  await app.waitForText(/^0[.,]3$/);
  await captureState("runner-zero");

  await pressButtons(app, "runner:sensor.zero", "runner:step.confirm");
  await app.controlSensor("setValue", "pressure", 14_250);
  await app.waitForText(/^142[.,]2$/);
  await waitForButton(app, "common:actions.next");
  await captureState("runner-instruction");

  await pressButtons(app, "common:actions.next", "runner:run.start", "runner:run.stop");
  await app.pressButton(app.t("runner:prompt.earlyStop.accept.title"));
  await pressButtons(app, "runner:run.start");
  await captureState("runner-start-pressure");

  await app.pressButton(app.t("runner:prompt.startPressure.accept.title"));
  // Stop appears before the run is stored, and the countdown moves only afterwards.
  await app.waitForText(/^9:\d\d$/);
  await app.setConditions({ isWritingFailing: true });
  await app.waitForText(app.t("runner:run.unsaved.title"));
  await captureState("runner-unsaved");

  await app.setConditions({ isWritingFailing: false });
  await pressButtons(app, "runner:run.stop");
  await app.pressButton(app.t("runner:prompt.earlyStop.accept.title"));
  await waitForButton(app, "runner:step.yes");
  await captureState("runner-inspection-failed");

  await pressButtons(app, "runner:interimResult.endAsFailed");
  await waitForButton(app, "runner:step.confirm");
  await captureState("runner-make-safe");
}

export async function showManualRun(app, captureState) {
  await app.page.clock.install();
  await openQuickPoint(app, FLUE_GAS_LOSS);
  await pressButtons(app, "runner:step.confirm", "runner:step.confirm");
  await waitForButton(app, "runner:run.start");
  await captureState("runner-manual-ready");

  await pressButtons(app, "runner:run.start");
  await waitForButton(app, "runner:run.stop");
  await app.page.clock.fastForward(11_000);
  await captureState("runner-manual-countdown");

  await app.page.clock.fastForward(20_000);
  await enterKeypadValue(app, "6.1");
  await pressButtons(app, "common:actions.next");
  await enterKeypadValue(app, "140");
  await waitForButton(app, "common:actions.next");
  await captureState("runner-manual-channels");

  await pressButtons(app, "common:actions.next");
  await enterKeypadValue(app, "20");
  await pressButtons(app, "common:actions.next", "runner:step.confirm");
  await waitForButton(app, "pointResult:actions.signOff");
  await captureState("result-manual-channels");

  await pressButtons(app, "pointResult:actions.signOff");
  await app.waitForText(app.t("signing:canvas.placeholder"));
  await captureState("signing-quick-job");
}

export async function showInterruptedManualRun(app, captureState) {
  await openQuickPoint(app, FLUE_GAS_LOSS);
  await pressButtons(app, "runner:step.confirm", "runner:step.confirm", "runner:run.start");
  await pressButtons(app, "common:actions.close", "runner:leave.confirm", "common:actions.continue");
  await app.waitForText(app.t("runner:prompt.unverifiedTime.title"));
  await captureState("runner-unverified-time");
}

export async function showActionMenu(app, captureState) {
  await openQuickPoint(app, { templateId: "gas-serviceability" });
  await app.waitForText(app.t("runner:parameters.title"));
  await captureState("runner-long-name");

  await pressButtons(app, "common:actions.more");
  await app.waitForText(app.t("runner:actions.addHere"));
  await captureState("runner-action-menu");
}

export async function showPointStart(app, captureState) {
  await openQuickPoint(app, { templateId: "gas-tightness" });
  await pressButtons(app, "common:actions.next");
  await captureState("runner-parameters");

  await app.loadSampleData("connectedSensor", { deviceId: "fake-barometer" });
  await openQuickPoint(app, TIGHTNESS_TEST);
  await waitForButton(app, "runner:problem.typeInstead");
  await captureState("runner-mismatch");

  await app.loadSampleData("connectedSensor");
  await openQuickPoint(app, { templateId: "general-pressure" });
  await app.pressControl("radio", app.t("runner:inputMode.manual"));
  await pressButtons(app, "runner:step.confirm");
  await waitForButton(app, "common:actions.next");
  await app.pressControl("radio", app.t("runner:inputMode.sensor"));
  await waitForButton(app, "runner:problem.repeatZeroing");
  await captureState("runner-not-zeroed");

  await app.loadSampleData("connectedSensor");
  const routeParams = await app.loadSampleData("quickPoint", { ...FLUE_GAS_LOSS, language: app.language });
  await app.openScreen("Runner", routeParams);
  await pressButtons(app, "runner:step.confirm", "runner:step.confirm", "runner:run.start");
  await app.waitForText(/^0:(1\d|2[0-3])$/);
  await captureState("runner-channels");

  // Loading sample data restarts the app.
  await app.loadSampleData("connectedSensor");
  await app.openScreen("Runner", routeParams);
  await waitForButton(app, "runner:interruption.keep.title");
  await captureState("runner-interrupted");
}
