import { runnerDataSets } from "../../dev/sampleData/sets/runnerDataSets";
import { connectFakeSensor } from "./connectFakeSensor";
import { createTestEnvironment } from "./createTestEnvironment";
import { openScreen, pressButtons, renderApp } from "./renderApp";

const KEY_LABELS = { ".": "Decimal separator", "-": "Change sign" };

/** Starts the app, with `device` connected if given, and opens the runner on a quick measurement of `point`. */
export async function openQuickPoint(point, { device, ...environmentOptions } = {}) {
  const environment = await createTestEnvironment(environmentOptions);
  const routeParams = await runnerDataSets.quickPoint(environment, point);
  if (device) {
    await connectFakeSensor(environment, device);
  }
  await renderApp(environment);
  await openScreen("Runner", routeParams);
  return { ...environment, ...routeParams };
}

/** Types `text`, such as "-5.5", on the runner's keypad. */
export function enterKeypadValue(text) {
  return pressButtons(...Array.from(text, (character) => KEY_LABELS[character] ?? character));
}
