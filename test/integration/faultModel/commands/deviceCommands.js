import { pickItem } from "../model";

// The durations lie on both sides of the flush interval, the reading timeout and the reconnect timeout.
const DURATIONS_MS = [400, 2500, 6000, 35_000];
const DOWNTIMES_MS = [...DURATIONS_MS, 3 * 3_600_000];

const waitForDuration = (variantIndex) => jest.advanceTimersByTimeAsync(pickItem(DURATIONS_MS, variantIndex));

export const DEVICE_COMMANDS = {
  killApp: {
    weight: 2,
    keepsRunnerOpen: true,
    run: (model, phone, { variantIndex }) => phone.restartApp(pickItem(DOWNTIMES_MS, variantIndex)),
  },

  disconnectSensor: {
    keepsRunnerOpen: true,
    async run(model, phone, { targetIndex, variantIndex }) {
      const { simulateDisconnect, simulateSilence } = phone.services.sensorService;
      if (phone.getRunnerState()?.recorderStatus === "running") {
        phone.countEvent("disconnectDuringRun");
      }
      pickItem([simulateDisconnect, simulateSilence], targetIndex)();
      await waitForDuration(variantIndex);
    },
  },

  reconnectSensor: {
    weight: 3,
    keepsRunnerOpen: true,
    async run(model, { services, stores }, { variantIndex }) {
      services.sensorService.restoreDevice();
      await stores.sensorStore.getState().reconnectLastDevice();
      await waitForDuration(variantIndex);
    },
  },

  enterBackground: {
    keepsRunnerOpen: true,
    async run(model, phone, { variantIndex }) {
      const { enterBackground, enterForeground } = phone.stores.sensorStore.getState();
      const runnerActions = phone.getRunnerState()?.actions;
      enterBackground();
      await runnerActions?.suspend();
      await waitForDuration(variantIndex);
      enterForeground();
      runnerActions?.resume();
    },
  },
};
