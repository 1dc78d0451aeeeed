import { act, screen } from "@testing-library/react-native";
import { FAKE_THERMOMETER } from "../../../dev/fakeSensorDevices";
import { connectFakeSensor } from "../../../test/support/connectFakeSensor";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  advanceTime,
  changeAppState,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
} from "../../../test/support/renderApp";
import { trackRenderedTexts } from "../../../test/support/trackRenderedTexts";
import { SensorError } from "../../domain/SensorError";

let environment;
let fakeSensor;

beforeEach(async () => {
  environment = await createTestEnvironment();
  ({ fakeSensor } = environment);
});

async function openSensorScreen(params) {
  await renderApp(environment);
  await openScreen("Sensor", params);
  await advanceTime(1000);
}

describe("the sensor pill", () => {
  test("opens the Sensor screen", async () => {
    await renderApp(environment);

    await pressButton("No sensor");

    expect(screen.getByText("Bluetooth is on")).toBeOnTheScreen();
  });

  test("names the device that reconnected at start", async () => {
    await connectFakeSensor(environment);

    await renderApp(environment);

    expect(screen.getByRole("button", { name: "SimMeter, Connected, Battery 82 %" })).toBeOnTheScreen();
  });
});

describe("the scan", () => {
  test("does not start with the app", async () => {
    jest.spyOn(fakeSensor, "startScan");

    await renderApp(environment);

    expect(fakeSensor.startScan).not.toHaveBeenCalled();
  });

  test("counts down its 15 s", async () => {
    await openSensorScreen();

    await advanceTime(5100);

    expect(screen.getByText("Searching · 9 s")).toBeOnTheScreen();
  });

  test("reports after 15 s that nothing was found", async () => {
    fakeSensor.setAdvertising(false);
    await openSensorScreen();

    await advanceTime(14_000);

    expect(screen.getByText("No module found, check it is switched on")).toBeOnTheScreen();
  });

  test("can be repeated after it failed", async () => {
    jest.spyOn(fakeSensor, "startScan").mockRejectedValueOnce(new SensorError("errorCode 600", { reason: "failed" }));
    await openSensorScreen();
    expect(screen.getByText("The search did not work")).toBeOnTheScreen();

    await pressButton("Search again");

    expect(await screen.findByText("SimMeter")).toBeOnTheScreen();
  });

  test("stops when the screen is left", async () => {
    await openSensorScreen();
    jest.spyOn(fakeSensor, "stopScan");

    await pressButton("Back");

    expect(fakeSensor.stopScan).toHaveBeenCalledTimes(1);
  });
});

describe("without Bluetooth", () => {
  test.each([
    ["off", "Open Bluetooth settings", "openBluetoothSettings"],
    ["locationOff", "Open location settings", "openLocationSettings"],
  ])("the state %s offers %j", async (bluetoothState, label, functionName) => {
    fakeSensor.setBluetoothState(bluetoothState);
    await openSensorScreen();

    await pressButton(label);

    expect(environment.services.systemSettings[functionName]).toHaveBeenCalledTimes(1);
  });

  test("an unsupported phone is referred to manual values", async () => {
    fakeSensor.setBluetoothState("unsupported");

    await openSensorScreen();

    expect(screen.getByText(/read your instrument and type the values in/)).toBeOnTheScreen();
  });

  test("the scan starts when Bluetooth is switched on", async () => {
    fakeSensor.setBluetoothState("off");
    await openSensorScreen();

    await act(async () => fakeSensor.setBluetoothState("on"));

    expect(await screen.findByText("SimMeter")).toBeOnTheScreen();
  });

  test("returning from the settings scans without another prompt", async () => {
    fakeSensor.setBluetoothState("unauthorized");
    jest.spyOn(fakeSensor, "startScan");
    await openSensorScreen();

    await changeAppState("background");
    await changeAppState("active");

    expect(fakeSensor.startScan.mock.calls).toEqual([[{ canPrompt: true }], [{ canPrompt: false }]]);
  });
});

describe("connecting", () => {
  test("can be cancelled", async () => {
    jest.spyOn(fakeSensor, "connect").mockReturnValue(new Promise(() => {}));
    await openSensorScreen();
    await pressButton(/^SimMeter/);
    expect(screen.getByText("Connecting")).toBeOnTheScreen();

    await pressButton("Cancel");

    expect(screen.queryByText("Connecting")).toBeNull();
  });

  test("can be retried after a failure", async () => {
    await openSensorScreen();
    fakeSensor.simulateDisconnect();
    await pressButton(/^SimMeter/);
    expect(screen.getByText("Could not connect to SimMeter")).toBeOnTheScreen();

    fakeSensor.restoreDevice();
    await pressButton("Retry");

    expect(screen.getByText("Connected · 82 %")).toBeOnTheScreen();
  });

  test("closes the screen with returnOnConnect", async () => {
    await openSensorScreen({ returnOnConnect: true });

    await pressButton(/^SimMeter/);

    expect(screen.queryByRole("heading", { name: "Sensor" })).toBeNull();
  });
});

describe("a connected device", () => {
  beforeEach(async () => {
    await connectFakeSensor(environment, FAKE_THERMOMETER);
    await openSensorScreen();
  });

  test("shows a warning at a low battery level", async () => {
    await act(async () => fakeSensor.setBattery(9));

    expect(screen.getByText("The module’s battery is low")).toBeOnTheScreen();
  });

  test("can be reconnected after the retries ended", async () => {
    await act(async () => fakeSensor.simulateDisconnect());
    await advanceTime(60_000);
    fakeSensor.restoreDevice();

    await pressButton("Reconnect");

    expect(screen.getByText("Connected · 82 %")).toBeOnTheScreen();
  });

  test("shows no values after Disconnect", async () => {
    await pressButton("Disconnect");

    expect(screen.queryByText("Probe 1")).toBeNull();
  });

  test("shows no reading that arrives in the background", async () => {
    await changeAppState("background");

    fakeSensor.setValue("temperature", 99);
    await advanceTime(2000);

    expect(screen.queryByLabelText("99.0 °C")).toBeNull();
  });

  test("keeps its calibration date after a restart", async () => {
    await pressButton(/Last calibration/);
    await pressButton("5");

    await restartApp(environment);
    await openScreen("Sensor");

    expect(screen.getByText("5 January 2027")).toBeOnTheScreen();
  });

  test("accepts no calibration date in the future", async () => {
    await pressButton(/Last calibration/);

    expect(screen.getByRole("button", { name: "20" })).toBeDisabled();
  });

  test("re-renders only the live values for a new reading", async () => {
    await advanceTime(15_000);
    const listRenderedTexts = trackRenderedTexts();

    fakeSensor.setValue("temperature", 30);
    await advanceTime(1000);

    expect(listRenderedTexts()).toEqual(["30.0", "15.0"]);
  });
});
