import { createNavigationContainerRef } from "@react-navigation/native";
import { createStore } from "zustand/vanilla";
import { openAppDatabase } from "../src/database/openAppDatabase";
import { yieldToEventLoop } from "../src/utils/cancellation";
import { createExclusiveOpener } from "./createExclusiveOpener";
import { createSimulatedDevice } from "./createSimulatedDevice";
import { createFakeSensor } from "./FakeSensor";
import { SAMPLE_DATA_SETS } from "./sampleData";
import { enableTouchDragging } from "./services/enableTouchDragging";
import { withCameraFailure } from "./withCameraFailure";
import { withSimulatedConditions } from "./withSimulatedConditions";

// The imports are dynamic because each module fails to load on the other platform.
async function createPlatformServices(logEvent) {
  if (process.env.EXPO_OS !== "web") {
    const { createDeviceServices } = await import("../src/services/createDeviceServices");
    return createDeviceServices();
  }
  enableTouchDragging();
  const { createBrowserServices } = await import("./services/createBrowserServices");
  return createBrowserServices({ logEvent });
}

/** Creates the services for `App`, with the controls that the panel and the browser tests use. */
export async function createDevEnvironment() {
  const statusStore = createStore(() => ({ isAppRunning: true, lastEvent: null }));
  const simulatedDevice = createSimulatedDevice();
  const fakeSensor = createFakeSensor();
  const platformServices = await createPlatformServices((lastEvent) => statusStore.setState({ lastEvent }));
  const services = withSimulatedConditions(
    {
      ...platformServices,
      sensorService: fakeSensor,
      CameraView: withCameraFailure(platformServices.CameraView, simulatedDevice),
      openDatabase: createExclusiveOpener(platformServices.openDatabase),
    },
    simulatedDevice,
  );

  /** Unmounts the app, runs `operation` and mounts the app again. */
  async function restartApp(operation) {
    statusStore.setState({ isAppRunning: false });
    await yieldToEventLoop();
    try {
      return await operation?.();
    } finally {
      statusStore.setState({ isAppRunning: true });
    }
  }

  /** Runs one of SAMPLE_DATA_SETS and returns its result. */
  function loadSampleData(dataSetName, options) {
    return restartApp(async () => {
      const database = await openAppDatabase(services);
      try {
        return await SAMPLE_DATA_SETS[dataSetName]({ services, database }, options);
      } finally {
        await database.close();
      }
    });
  }

  const navigationRef = createNavigationContainerRef();
  return { services, statusStore, simulatedDevice, fakeSensor, navigationRef, restartApp, loadSampleData };
}
