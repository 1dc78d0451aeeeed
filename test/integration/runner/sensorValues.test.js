import { FAKE_BAROMETER, FAKE_MULTIMETER, FAKE_THERMOMETER } from "../../../dev/fakeSensorDevices";
import { canRepeatZeroing, getInputMode } from "../../../src/state/runner/runnerSelectors";
import { resolveSensorInput } from "../../../src/state/runner/sensorInput";
import { createRunnerDriver, LOAD_TEST } from "../../support/createRunnerDriver";

const TEMPERATURE = { templateId: "general-temperature" };
const FLOW_PRESSURE = { templateId: "gas-flow-pressure", parameters: { pipeSection: "A" } };

function getProblemKind(state) {
  return resolveSensorInput(state, state.step).problem?.kind ?? null;
}

async function zeroAt(pressurePa) {
  const runner = await createRunnerDriver(FLOW_PRESSURE, { device: FAKE_MULTIMETER });
  await runner.setSensorValue("pressure", pressurePa);
  await runner.runAction("zeroSensor");
  return runner;
}

describe("single readings", () => {
  test("stores the reading with its device", async () => {
    const runner = await createRunnerDriver(TEMPERATURE, { device: FAKE_MULTIMETER });
    await runner.setSensorValue("temperature", 62);

    await runner.runAction("captureReading");

    expect(await runner.listRecordings()).toMatchObject([
      { source: "simulated", device: { serialNumber: "SIM-0001" }, samples: [{ offsetMs: 0, value: 62 }] },
    ]);
  });

  test("refuses a stale reading", async () => {
    const runner = await createRunnerDriver(TEMPERATURE, { device: FAKE_MULTIMETER });
    runner.fakeSensor.simulateSilence();
    await runner.advanceTime(5000);

    await expect(runner.runAction("captureReading")).rejects.toThrow("No fresh reading");
  });

  test("a sensor that connects during typing leaves the keypad open", async () => {
    const runner = await createRunnerDriver(TEMPERATURE);
    await runner.runAction("pressKey", "6", ".");

    await runner.connectDevice(FAKE_MULTIMETER);

    expect(getInputMode(runner.getState())).toBe("manual");
  });
});

describe("channel matching", () => {
  test("a barometer cannot feed a gas load test", async () => {
    const runner = await createRunnerDriver(LOAD_TEST, { device: FAKE_BAROMETER });

    expect(getProblemKind(runner.getState())).toBe("mismatch");
  });

  test("neither of two matching probes is assumed", async () => {
    const runner = await createRunnerDriver(TEMPERATURE, { device: FAKE_THERMOMETER });

    expect(getProblemKind(runner.getState())).toBe("channelChoice");
  });

  test("a later runner reads the probe that was chosen", async () => {
    const runner = await createRunnerDriver(TEMPERATURE, { device: FAKE_THERMOMETER });
    await runner.setSensorValue("temperature", 60);
    await runner.runAction("chooseDeviceChannel", runner.getState().step.channels[0], "probe2");
    await runner.restartStore();

    await runner.runAction("captureReading");

    expect(await runner.listRecordings()).toMatchObject([{ samples: [{ value: 45 }] }]);
  });
});

describe("zeroing", () => {
  test("the offset is subtracted from later readings", async () => {
    const runner = await zeroAt(50);
    await runner.answerSteps(true);
    await runner.setSensorValue("pressure", 2250);

    await runner.runAction("captureReading");

    expect(await runner.listRecordings()).toMatchObject([{ unit: "hPa", samples: [{ value: 22 }] }]);
  });

  test.each([2200, -300])("a reading of %i Pa prompts instead of becoming the offset", async (pressurePa) => {
    const runner = await zeroAt(pressurePa);

    expect(runner.getState()).toMatchObject({ attempt: null, prompt: { kind: "zeroDrift" } });
  });

  test("a large offset is stored once the user insists", async () => {
    const runner = await zeroAt(2200);

    await runner.runAction("acceptPrompt");

    expect((await runner.getAttempt()).zeroOffsets).toEqual({
      pressure: { value: 22, unit: "hPa", deviceId: "fake-multimeter", deviceChannelId: "pressure" },
    });
  });

  test("the offset does not apply to another device with the same channel id", async () => {
    const runner = await zeroAt(50);
    await runner.answerSteps(true);
    const state = runner.getState();

    expect(getProblemKind({ ...state, device: { ...state.device, id: "second-gauge" } })).toBe("notZeroed");
  });

  test("confirming without a sensor withdraws an earlier offset", async () => {
    const runner = await zeroAt(50);
    await runner.runAction("goBack");

    await runner.answerSteps(true);

    expect((await runner.getAttempt()).zeroOffsets).toEqual({});
  });

  test("a sensor that connects after the zeroing step can return to it", async () => {
    const runner = await createRunnerDriver(FLOW_PRESSURE);
    await runner.answerSteps(true, true);
    await runner.connectDevice(FAKE_MULTIMETER);

    await runner.runAction("repeatZeroing", runner.getState().step.channels[0]);

    expect(runner.getState().step.id).toBe("zero");
  });

  test("the offset is fixed once a value is recorded", async () => {
    const runner = await zeroAt(50);
    await runner.answerSteps(true);

    await runner.runAction("captureReading");

    expect(canRepeatZeroing(runner.getState(), runner.getState().step.channels[0])).toBe(false);
  });
});
