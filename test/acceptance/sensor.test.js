import { screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { advanceTime, openScreen, pressButton, renderApp } from "../support/renderApp";

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

describe("acceptance 3: Bluetooth permission is denied", () => {
  beforeEach(async () => {
    environment.fakeSensor.setBluetoothState("unauthorized");
    await renderApp(environment);
    await openScreen("Sensor");
  });

  test("the Sensor screen explains the permission", () => {
    expect(screen.getByText(/needs your permission to find your module/)).toBeOnTheScreen();
  });

  test("its button opens the app's settings", async () => {
    await pressButton("Open Settings");

    expect(environment.services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe("acceptance 4: a sensor is advertising", () => {
  beforeEach(async () => {
    await renderApp(environment);
    await openScreen("Sensor");
    await advanceTime(1000);
  });

  test.each([
    ["signal level", /^SimMeter.*Signal 4 of 4, Battery/],
    ["battery level", /^SimMeter.*, Battery 82 %$/],
  ])("the scan lists it with its %s", (_, expectedName) => {
    expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen();
  });

  test("its live value updates after connecting", async () => {
    environment.fakeSensor.setValue("temperature", 21.5);
    await pressButton(/^SimMeter/);
    expect(screen.getByLabelText("21.5 °C")).toBeOnTheScreen();

    environment.fakeSensor.setValue("temperature", 57.7);
    await advanceTime(1000);

    expect(screen.getByLabelText("57.7 °C")).toBeOnTheScreen();
  });
});
