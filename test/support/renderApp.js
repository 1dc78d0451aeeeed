import { createNavigationContainerRef } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { App } from "../../App";
import { FakeCameraView, FakePdfView } from "./fakeViews";

// Each cycle completes one round of database query, store notification and render.
const SETTLE_CYCLE_COUNT = 4;

const appStateListeners = new Set();
let navigationRef;

/** Advances the fake clock, running timers, promises and renders. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitUntilSettled() {
  for (let cycle = 0; cycle < SETTLE_CYCLE_COUNT; cycle++) {
    await advanceTime(1);
  }
}

/** Renders the whole App on the services of a test environment. */
export async function renderApp({ services }) {
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  navigationRef = createNavigationContainerRef();
  const appServices = { PdfView: FakePdfView, CameraView: FakeCameraView, ...services };
  render(<App services={appServices} navigationRef={navigationRef} />);
  await waitUntilSettled();
}

/** Ends the app as a kill does, with no write during its shutdown, and starts it again on the same data. */
export async function restartApp(environment) {
  environment.simulatedDevice.setState({ isWritingFailing: true });
  screen.unmount();
  await waitUntilSettled();
  environment.simulatedDevice.setState({ isWritingFailing: false });
  await renderApp(environment);
}

/** Moves the app to "active", "inactive" or "background". */
export async function changeAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await waitUntilSettled();
}

export async function openScreen(routeName, params) {
  await act(async () => navigationRef.navigate(routeName, params));
  await waitUntilSettled();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await waitUntilSettled();
}

/** Presses a control and runs no timer, which leaves the screen in its first frame after the tap. */
export function beginPress(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilSettled();
}

/** Presses a button twice before anything that the first press started has completed. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilSettled();
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}
