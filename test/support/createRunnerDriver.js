import { runnerDataSets } from "../../dev/sampleData/sets/runnerDataSets";
import { listAttempts } from "../../src/database/attempts";
import { listRecordingsWithSamples } from "../../src/database/recordings";
import { createSensorStore } from "../../src/state/createSensorStore";
import { createRunnerStore, getInitialRunnerState } from "../../src/state/runner/createRunnerStore";
import { createTestEnvironment } from "./createTestEnvironment";

const KEY_NAMES = { ".": "separator", "-": "sign" };

export const TIGHTNESS_TEST = { templateId: "gas-tightness", parameters: { pipeSection: "A", pipeVolume: "under100" } };
export const LOAD_TEST = { templateId: "gas-load", parameters: { pipeSection: "A" } };
export const FLUE_GAS_LOSS = { templateId: "flue-gas-loss", parameters: { fuel: "mainsGas", ratedOutput: "upTo25" } };
export const TIMED_LOG = { templateId: "general-temperature", parameters: { method: "timed", durationSec: 120 } };

/** Switches to fake timers, and operates the runner's store on a quick measurement of `point`, without screens. */
export async function createRunnerDriver(point, { device } = {}) {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const environment = await createTestEnvironment();
  const { services, database, fakeSensor, simulatedDevice } = environment;
  const { jobId, jobPointId } = await runnerDataSets.quickPoint(environment, point);
  const sensorStore = createSensorStore({ sensorService: fakeSensor, database });
  const onError = jest.fn();
  let store, deactivateStore;

  const getState = () => store.getState();
  const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
  const getAttempt = async () => (await database.read((connection) => listAttempts(connection, jobPointId))).at(-1);

  async function openStore() {
    const initialState = await database.read((connection) => getInitialRunnerState(connection, jobPointId));
    store = createRunnerStore({ services, database, sensorStore, initialState, onError });
    deactivateStore = getState().actions.activate();
  }

  async function runAction(actionName, ...parameters) {
    await getState().actions[actionName](...parameters);
    await advanceTime(0);
  }

  async function connectDevice({ id }) {
    await sensorStore.getState().connect(id);
    await advanceTime(1);
  }

  if (device) {
    await connectDevice(device);
  }
  await openStore();

  return {
    ...environment,
    jobId,
    jobPointId,
    onError,
    getState,
    getAttempt,
    advanceTime,
    runAction,
    connectDevice,

    async listRecordings() {
      const { id } = await getAttempt();
      return database.read((connection) => listRecordingsWithSamples(connection, id));
    },

    async answerSteps(...answers) {
      for (const answer of answers) {
        await runAction("answerStep", answer);
      }
    },

    submitValue(text) {
      Array.from(text).forEach((character) => getState().actions.pressKey(KEY_NAMES[character] ?? character, "."));
      return runAction("submitManualValue", "en-GB");
    },

    setSensorValue(measurand, baseValue) {
      fakeSensor.setValue(measurand, baseValue);
      return advanceTime(1000);
    },

    /** Discards the store as a kill does, with no final write, and opens a new one after `downtimeMs`. */
    async restartStore(downtimeMs = 0) {
      simulatedDevice.setState({ isWritingFailing: true });
      deactivateStore();
      await advanceTime(downtimeMs);
      simulatedDevice.setState({ isWritingFailing: false });
      await openStore();
    },
  };
}
