import { screen } from "@testing-library/react-native";
import { readZip } from "./readZip";
import { advanceTime, pressControl, renderApp } from "./renderApp";

const EXPORT_TIMEOUT_MS = 2000;

export async function openArchive(environment) {
  await renderApp(environment);
  await pressControl("tab", "Archive");
}

/** Advances the clock in steps short enough to show each state of an export, until `text` appears. */
export async function advanceUntilText(text) {
  for (let elapsedMs = 0; elapsedMs < EXPORT_TIMEOUT_MS && !screen.queryByText(text); elapsedMs++) {
    await advanceTime(1);
  }
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function waitForExportEnd() {
  return advanceTime(EXPORT_TIMEOUT_MS);
}

/** Returns the entry names of the ZIP that was last handed to the share sheet. */
export async function listSharedEntryNames({ services }) {
  const [zipPath] = services.sharingService.shareFile.mock.lastCall;
  const entries = await readZip(await services.fileStorage.readBytes(zipPath));
  return entries.map((entry) => entry.name);
}
