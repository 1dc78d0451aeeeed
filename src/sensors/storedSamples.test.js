import { createConnectedEnvironment } from "../../test/support/createBluetoothEnvironment";
import {
  createEtiPeripheral,
  createRuuviFrame,
  createRuuviPeripheral,
  createSigCharacteristic,
  createStandardPeripheral,
  createTePeripheral,
  createTestoChannel,
  createTestoPeripheral,
  getSigUuid,
  getTeUuid,
  RUUVI_DATA_UUID,
} from "../../test/support/fakePeripherals";
import { startAttempt } from "../database/attempts";
import { createQuickJob } from "../database/jobCreation";
import { listRecordingsWithSamples } from "../database/recordings";
import { getStep, resolveProcedure } from "../procedures/resolveProcedure";
import { getMainChannel, getTemplate } from "../procedures/templates";
import { createRecorder } from "../recording/createRecorder";
import { matchChannel } from "../recording/matchChannels";

const PARAMETERS = { method: "timed" };
const TE_FRAME_OF_2_BAR = "480980841e0000000000449d3b01";

/** Starts the timed run of a general template. Returns the function that stops it and reads its stored recording. */
async function startRun({ database, sensorStore }, templateId) {
  const procedure = resolveProcedure({ template: getTemplate(templateId), parameters: PARAMETERS });
  const stepId = procedure.mainStepId;
  const [channel] = getStep(procedure, stepId).channels;
  const { id: attemptId } = await database.write(async (connection) => {
    const { jobPointId } = await createQuickJob(connection, { templateId, name: "Point", parameters: PARAMETERS });
    return startAttempt(connection, jobPointId, PARAMETERS);
  });
  const [deviceChannel] = matchChannel(channel, sensorStore.getState().device).candidates;
  const recorder = createRecorder({ database, sensorStore, procedure, stepId, recordings: [] }).getState();
  await recorder.start({ deviceChannels: { [channel.id]: deviceChannel }, getAttemptId: () => attemptId });

  return async function stopRun() {
    await recorder.stop();
    const [recording] = await database.read((connection) => listRecordingsWithSamples(connection, attemptId));
    return { ...recording, values: recording.samples.map((sample) => sample.value) };
  };
}

describe.each([
  {
    name: "Thunderboard",
    createPeripheral: createStandardPeripheral,
    notification: [getSigUuid("2a6e"), "f3fd"],
    templateId: "general-temperature",
    expectedSamples: { unit: "°C", values: [-5.25, 21.5] },
    expectedDevice: { model: "BRD4166A", serialNumber: "4711" },
  },
  {
    name: "ThermaQ Blue",
    createPeripheral: createEtiPeripheral,
    templateId: "general-temperature",
    expectedSamples: { unit: "°C", values: [62, 62] },
    expectedDevice: { serialNumber: "10000001", channel: { probeNumber: 1 } },
  },
  {
    name: "TESS 5600",
    createPeripheral: createTePeripheral,
    notification: [getTeUuid("ab31"), TE_FRAME_OF_2_BAR],
    templateId: "general-pressure",
    expectedSamples: { unit: "bar", values: [2] },
    expectedDevice: { serialNumber: null },
  },
  {
    name: "Ruuvi 884F",
    createPeripheral: createRuuviPeripheral,
    notification: [RUUVI_DATA_UUID, createRuuviFrame(206)],
    templateId: "general-humidity",
    expectedSamples: { unit: "%", values: [53.49] },
    expectedDevice: { serialNumber: null },
  },
  {
    name: "testo 300",
    createPeripheral: () => createTestoPeripheral(() => ({ channels: [createTestoChannel("CO_Dil", "UNIT_PPM", 80)] })),
    templateId: "general-flue-gas",
    expectedSamples: { unit: "ppm", values: [80] },
    expectedDevice: { serialNumber: "61349163" },
  },
])(
  "from the advertisement of $name",
  ({ name, createPeripheral, notification, templateId, expectedSamples, expectedDevice }) => {
    let recording;

    beforeEach(async () => {
      const environment = await createConnectedEnvironment(createPeripheral());
      await environment.getState().setCalibrationDate("2026-03-03");
      const stopRun = await startRun(environment, templateId);
      if (notification) {
        environment.radio.notify(...notification);
      }
      await jest.advanceTimersByTimeAsync(2500);
      recording = await stopRun();
    });

    test("a run stores its samples in the step's unit", () => {
      expect(recording).toMatchObject(expectedSamples);
    });

    test("a run stores the instrument", () => {
      expect(recording).toMatchObject({
        source: "sensor",
        device: { name, calibrationDate: "2026-03-03", ...expectedDevice },
      });
    });
  },
);

test("a no-reading code does not count toward the mean", async () => {
  const temperature = createSigCharacteristic("181a", "2a6e", { isReadable: false, isNotifiable: true });
  const environment = await createConnectedEnvironment(createStandardPeripheral([temperature]));
  const stopRun = await startRun(environment, "general-temperature");

  for (const hex of ["d007", "0080", "9808"]) {
    environment.radio.notify(getSigUuid("2a6e"), hex);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(await stopRun()).toMatchObject({ values: [20, 22], statistics: { mean: 21 } });
});

test("a device out of range leaves a gap without samples", async () => {
  const environment = await createConnectedEnvironment(createEtiPeripheral());
  const stopRun = await startRun(environment, "general-temperature");
  await jest.advanceTimersByTimeAsync(2000);

  environment.radio.setInRange(false);
  await jest.advanceTimersByTimeAsync(10_000);
  environment.radio.setInRange(true);
  await jest.advanceTimersByTimeAsync(8000);

  const { samples, gaps } = await stopRun();
  expect(samples.map((sample) => Math.round(sample.offsetMs / 1000))).toEqual([1, 2, 18, 19]);
  expect(gaps).toHaveLength(1);
});

test.each([
  [
    "a standard barometer",
    "gas-load",
    "measurand",
    () => createStandardPeripheral([createSigCharacteristic("181a", "2a6d", { hex: "02760f00" })]),
  ],
  ["a RuuviTag", "gas-load", "measurand", createRuuviPeripheral],
  ["a 20 bar transducer", "gas-tightness", "resolution", createTePeripheral],
])("%s cannot supply %s because of its %s", async (description, templateId, mismatch, createPeripheral) => {
  const { getState } = await createConnectedEnvironment(createPeripheral());
  expect(getState().connectionStatus).toBe("connected");

  const match = matchChannel(getMainChannel(getTemplate(templateId)), getState().device);

  expect(match).toEqual({ candidates: [], mismatch });
});
