const SCAN_DURATION_MS = 15_000;
const RECONNECT_TIMEOUT_MS = 30_000;

export async function showConnection(app, captureState) {
  await app.openScreen("Sensor");
  await app.waitForText("SimBaro");
  await captureState("sensor-list");

  await app.pressButton("SimTherm Duo");
  await app.pressButton(app.t("sensor:calibration.title"));
  await app.waitForText(app.t("sensor:calibration.message"));
  await captureState("sensor-calibration");

  await app.pressButton("1");
  await app.getControl("button", app.t("sensor:actions.disconnect")).waitFor();
  await captureState("sensor-connected");

  await app.controlSensor("setBattery", 9);
  await app.pressButton("SimMeter");
  await app.waitForText(app.t("sensor:lowBattery.title"));
  await captureState("sensor-low-battery");

  await app.pressButton(app.t("sensor:actions.showAll", { channelCount: 13 }));
  await captureState("sensor-all-values");

  await app.controlSensor("simulateDisconnect");
  await app.pressButton("SimBaro");
  await app.waitForText(app.t("sensor:failure.failed.message"));
  await captureState("sensor-failed");
}

export async function showInterruption(app, captureState) {
  await app.page.clock.install();
  await app.loadSampleData("connectedSensor", { deviceId: "fake-thermometer" });
  await app.waitForText("82 %");
  await captureState("sensor-pill");

  await app.openScreen("Sensor");
  await app.waitForText("SimBaro");
  await captureState("sensor-connected-scanning");

  await app.page.clock.runFor(SCAN_DURATION_MS);
  await app.controlSensor("simulateDisconnect");
  await app.waitForText(app.t("sensor:interruption.reconnecting"));
  await captureState("sensor-reconnecting");

  await app.page.clock.fastForward(RECONNECT_TIMEOUT_MS);
  await app.waitForText(app.t("sensor:interruption.lost"));
  await captureState("sensor-lost");
}

export async function showUnreachableDevice(app, captureState) {
  await app.page.clock.install();
  await app.controlSensor("simulateDisconnect");
  await app.loadSampleData("connectedSensor");
  await app.openScreen("Sensor");
  await app.waitForText(app.t("sensor:connecting"));
  await captureState("sensor-connecting");

  await app.page.clock.fastForward(RECONNECT_TIMEOUT_MS);
  await app.waitForText(app.t("sensor:scan.empty.title"));
  await captureState("sensor-nothing-found");
}

export async function showBluetoothProblems(app, captureState) {
  await app.openScreen("Sensor");
  for (const bluetoothState of ["off", "unauthorized", "locationOff", "unsupported"]) {
    await app.controlSensor("setBluetoothState", bluetoothState);
    await app.waitForText(app.t(`sensor:bluetooth.${bluetoothState}.title`));
    await captureState(`sensor-bluetooth-${bluetoothState}`);
  }
}

export async function showFailures(app, captureState) {
  await app.openScreen("Sensor");
  await app.waitForText("SimBaro");
  await app.controlSensor("simulateScanFailure");
  await app.waitForText(app.t("sensor:scan.failed.title"));
  await captureState("sensor-scan-failed");

  await app.controlSensor("simulateIncompatibility");
  await app.pressButton(app.t("sensor:actions.searchAgain"));
  await app.pressButton("SimBaro");
  await app.waitForText(app.t("sensor:failure.incompatible.message"));
  await captureState("sensor-incompatible");
}
