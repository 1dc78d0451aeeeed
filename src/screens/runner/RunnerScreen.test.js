import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { Dimensions } from "react-native";
import { FAKE_BAROMETER, FAKE_MULTIMETER } from "../../../dev/fakeSensorDevices";
import { LOAD_TEST, TIMED_LOG } from "../../../test/support/createRunnerDriver";
import { GERMAN_LOCALE } from "../../../test/support/createTestEnvironment";
import { advanceTime, enterText, pressButton, pressButtons, pressControl } from "../../../test/support/renderApp";
import { enterKeypadValue, openQuickPoint } from "../../../test/support/runnerScreen";
import { StepLayout } from "./StepLayout";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({ ...jest.requireActual("expo-keep-awake"), useKeepAwake: jest.fn() }));

const TEMPERATURE = { templateId: "general-temperature", targetMax: 60 };

beforeEach(() => {
  notificationAsync.mockClear();
  useKeepAwake.mockClear();
});

test("asks for a missing parameter before the first step", async () => {
  await openQuickPoint({ templateId: "gas-load" });

  await enterText("Pipe section", "Meter to boiler");
  await pressButton("Next");

  expect(screen.getByText("Step 1 of 7")).toBeOnTheScreen();
});

test("disables the next step's button for the second half of a double tap", async () => {
  await openQuickPoint(LOAD_TEST);

  await pressButton("Confirm");
  await advanceTime(200);

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

describe("keypad", () => {
  test("names the plausible range when it refuses a value", async () => {
    await openQuickPoint(TEMPERATURE);

    await enterKeypadValue("1300");
    await pressButton("Next");

    expect(screen.getByText("Enter a value from -50 to 1200 °C.")).toBeOnTheScreen();
  });

  test("types a decimal comma in German", async () => {
    await openQuickPoint(TEMPERATURE, { locale: GERMAN_LOCALE });

    await pressButtons("5", "Dezimaltrennzeichen", "5", "Vorzeichen ändern");

    expect(screen.getByLabelText("-5,5 °C")).toBeOnTheScreen();
  });

  test("asks before discarding a value that is not saved", async () => {
    await openQuickPoint(TEMPERATURE);

    await pressButtons("6", "Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  describe("on a short screen", () => {
    const initialWindow = Dimensions.get("window");
    beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 360, height: 640 } }));
    afterAll(() => Dimensions.set({ window: initialWindow }));

    test("has the point actions in one menu", async () => {
      await openQuickPoint(TEMPERATURE);

      await pressButtons("More actions", "Note");

      expect(screen.getByLabelText("Note for the report")).toBeOnTheScreen();
    });
  });
});

describe("live value", () => {
  test("shows Stable, with one haptic, once the reading has settled", async () => {
    const { fakeSensor } = await openQuickPoint(TEMPERATURE, { device: FAKE_MULTIMETER });
    fakeSensor.setValue("temperature", 21);

    await advanceTime(6000);

    expect(screen.getByText("Stable")).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("cannot be captured while it is stale", async () => {
    const { fakeSensor } = await openQuickPoint(TEMPERATURE, { device: FAKE_MULTIMETER });
    fakeSensor.simulateSilence();

    await advanceTime(6000);

    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("explains why a barometer does not fit a gas test", async () => {
    await openQuickPoint(LOAD_TEST, { device: FAKE_BAROMETER });

    expect(screen.getByText(/^SimBaro .*air pressure/)).toBeOnTheScreen();
  });

  test("appears after connecting from inside the step", async () => {
    const { fakeSensor } = await openQuickPoint(TEMPERATURE);
    fakeSensor.setValue("temperature", 62);
    await pressControl("radio", "Sensor");

    await pressButtons("Connect a sensor", /^SimMeter/);

    expect(await screen.findByText("Above 60.0 °C")).toBeOnTheScreen();
  });
});

describe("timed run", () => {
  let environment;

  beforeEach(async () => {
    environment = await openQuickPoint(TIMED_LOG, { device: FAKE_MULTIMETER });
    await pressButton("Start");
    await advanceTime(4500);
  });

  test("keeps the screen on", () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("shows a new reading without rendering the step again", async () => {
    const stepElement = screen.UNSAFE_getByType(StepLayout);
    const previousProps = stepElement.props;
    environment.fakeSensor.setValue("temperature", 33);

    await advanceTime(3000);

    expect(screen.getByLabelText("33.0 °C")).toBeOnTheScreen();
    expect(stepElement.props === previousProps).toBe(true);
  });

  test("marks its end with a haptic while the camera stays on top", async () => {
    await pressButton("Add photo");

    await advanceTime(120_000);

    expect(notificationAsync).toHaveBeenCalledWith("success");
    expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  });

  test("logs every sample under the camera", async () => {
    await pressButtons("Add photo", "Take photo");
    await advanceTime(120_000);

    await pressButton("Done");

    expect(await screen.findByText(/121 simulated samples/)).toBeOnTheScreen();
  });

  test("keeps its samples when the user confirms leaving", async () => {
    await pressButtons("Close", "Leave", "Continue");

    expect(screen.getByText(/Your 5 samples are saved/)).toBeOnTheScreen();
  });

  test("reports samples that cannot be saved", async () => {
    environment.simulatedDevice.setState({ isWritingFailing: true });

    await advanceTime(3000);

    expect(screen.getByText("The latest samples are not saved yet")).toBeOnTheScreen();
  });

  test("saves every sample with Retry after the final write failed", async () => {
    environment.simulatedDevice.setState({ isWritingFailing: true });
    await advanceTime(120_000);
    environment.simulatedDevice.setState({ isWritingFailing: false });

    await pressButton("Retry");

    expect(await screen.findByText(/121 simulated samples/)).toBeOnTheScreen();
  });
});
