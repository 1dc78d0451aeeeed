import { screen } from "@testing-library/react-native";
import { FAKE_MULTIMETER, FAKE_THERMOMETER } from "../../../dev/fakeSensorDevices";
import { TIGHTNESS_TEST } from "../../../test/support/createRunnerDriver";
import {
  advanceTime,
  beginPress,
  changeAppState,
  pressButton,
  pressButtons,
  pressControl,
} from "../../../test/support/renderApp";
import { enterKeypadValue, openQuickPoint } from "../../../test/support/runnerScreen";

describe("while the start of a run is written", () => {
  test("the probe cannot be changed", async () => {
    const { simulatedDevice } = await openQuickPoint({ templateId: "hot-tap" }, { device: FAKE_THERMOMETER });
    await pressButton("Confirm");
    await pressControl("radio", "Probe 1");
    await advanceTime(1000);
    simulatedDevice.setState({ isReadingStalled: true });
    await pressButton("Start");

    await pressControl("radio", "Probe 2");

    expect(screen.getByRole("radio", { name: "Probe 1" })).toBeChecked();
  });

  describe("after Start anyway", () => {
    let environment;

    beforeEach(async () => {
      environment = await openQuickPoint(TIGHTNESS_TEST, { device: FAKE_MULTIMETER });
      environment.fakeSensor.setWaveform("tightPipe");
      environment.fakeSensor.setValue("pressure", 0);
      await advanceTime(1000);
      await pressButtons("Confirm and zero", "Confirm", "Next", "Start");
      await changeAppState("background");
      await advanceTime(600_000);
      await changeAppState("active");
      await advanceTime(2000);
      environment.simulatedDevice.setState({ isReadingStalled: true });
      await pressButton("Start anyway");
    });

    test("Start shows a spinner", () => {
      expect(screen.getByRole("button", { name: "Start" })).toBeBusy();
    });

    test("Start does not open the prompt over the run", async () => {
      await pressButton("Start");
      environment.simulatedDevice.setState({ isReadingStalled: false });
      await advanceTime(2000);

      expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
    });
  });
});

test("a typed value cannot be submitted once Sensor is selected", async () => {
  await openQuickPoint({ templateId: "general-temperature" }, { device: FAKE_MULTIMETER });
  await pressControl("radio", "Type in");
  await enterKeypadValue("21");
  await advanceTime(1000);

  await beginPress("radio", "Sensor");

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});
