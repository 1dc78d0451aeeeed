import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { useStore } from "zustand";
import { App } from "../App";
import { createDevEnvironment } from "./createDevEnvironment";
import { DevLayout } from "./panel/DevLayout";

const environmentPromise = createDevEnvironment();

// The browser tests and the screenshot run reach the controls through this global.
globalThis.devEnvironment = environmentPromise;

function DevApp() {
  const environment = use(environmentPromise);
  const isAppRunning = useStore(environment.statusStore, (status) => status.isAppRunning);
  const app = isAppRunning ? <App services={environment.services} navigationRef={environment.navigationRef} /> : null;

  return globalThis.isDevPanelHidden ? app : <DevLayout environment={environment}>{app}</DevLayout>;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
