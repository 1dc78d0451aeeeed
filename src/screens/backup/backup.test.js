import { screen } from "@testing-library/react-native";
import { createFilledEnvironment, exportFile } from "../../../test/support/backupTools";
import { createPickedFile } from "../../../test/support/createNodeBackupFiles";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { openScreen, pressButton, renderApp } from "../../../test/support/renderApp";
import { listCustomers } from "../../database/customers";
import { updateSettings } from "../../database/settings";

let filledEnvironment;

beforeEach(async () => {
  const environmentPromise = createFilledEnvironment();
  await jest.advanceTimersByTimeAsync(1000);
  filledEnvironment = await environmentPromise;
});

async function openSettings(environment) {
  await renderApp(environment);
  await openScreen("Settings");
}

async function pickFile(environment, absolutePath) {
  const { backupFiles, fileStorage } = environment.services;
  jest.spyOn(backupFiles, "pickFile").mockResolvedValue(createPickedFile(fileStorage, absolutePath));
  await openSettings(environment);
  await pressButton(/Import a file/);
}

describe("Back up now", () => {
  test("shares a file named after the date", async () => {
    await openSettings(filledEnvironment);

    await pressButton(/Back up now/);

    expect(filledEnvironment.services.sharingService.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/Gaugebook backup 2027-01-1\d\.gaugebook$/),
      "application/octet-stream",
    );
  });

  test("shows the date of the last backup", async () => {
    await openSettings(filledEnvironment);

    await pressButton(/Back up now/);

    expect(screen.getByText(/^Last backup: 1\d January 2027$/)).toBeOnTheScreen();
  });

  test("records no backup where sharing is unavailable", async () => {
    filledEnvironment.simulatedDevice.setState({ isSharingAvailable: false });
    await openSettings(filledEnvironment);

    await pressButton(/Back up now/);

    expect(screen.getByText("Sharing is not available on this device.")).toBeOnTheScreen();
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });
});

describe("Import a file", () => {
  test("imports after the preview is confirmed", async () => {
    const environment = await createTestEnvironment();
    await pickFile(environment, await exportFile(filledEnvironment));

    await pressButton("Import");

    expect(await environment.database.read(listCustomers)).toMatchObject([{ name: "Wohnbau Nord" }]);
  });

  test("says so when the file holds nothing new", async () => {
    await pickFile(await createTestEnvironment(), await exportFile(filledEnvironment));
    await pressButton("Import");

    await pressButton(/Import a file/);

    expect(screen.getByText("Nothing new in this file")).toBeOnTheScreen();
  });

  test("names the cause of a refused file", async () => {
    await pickFile(filledEnvironment, require.resolve("../../../package.json"));

    expect(screen.getByText(/^This is not a Gaugebook file/)).toBeOnTheScreen();
  });
});

test("sends a building under its name", async () => {
  await renderApp(filledEnvironment);
  await openScreen("SendData", { buildingId: filledEnvironment.buildingId });

  await pressButton("Send file");

  expect(filledEnvironment.services.sharingService.shareFile).toHaveBeenCalledWith(
    "temporary/backup/Lindenallee 14.gaugebook",
    "application/octet-stream",
  );
});

test("Home reminds of a backup that is due", async () => {
  await filledEnvironment.database.write((connection) =>
    updateSettings(connection, { lastBackupAt: "2026-12-01T00:00:00.000Z" }),
  );

  await renderApp(filledEnvironment);

  expect(screen.getByText("Time for a backup")).toBeOnTheScreen();
});
