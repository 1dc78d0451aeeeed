import { screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { pressButton, renderApp } from "../../../test/support/renderApp";
import { getSettings, updateSettings } from "../../database/settings";

async function renderWithUnreadableDatabase() {
  const environment = await createTestEnvironment();
  await environment.database.write((connection) => updateSettings(connection, { companyName: "Nord GmbH" }));
  environment.simulatedDevice.setState({ isReadingFailing: true });
  await renderApp(environment);
  environment.simulatedDevice.setState({ isReadingFailing: false });
  return environment;
}

test("shows an error screen when the database cannot be opened", async () => {
  await renderWithUnreadableDatabase();

  expect(screen.getByText("Your data could not be opened")).toBeOnTheScreen();
});

test("opens the app on Retry", async () => {
  await renderWithUnreadableDatabase();

  await pressButton("Retry");

  expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("does not recreate a database that could not be opened", async () => {
  const { database } = await renderWithUnreadableDatabase();

  await pressButton("Retry");

  expect(await database.read(getSettings)).toMatchObject({ companyName: "Nord GmbH" });
});

test("asks for an update when the database is newer than the app", async () => {
  const environment = await createTestEnvironment();
  await environment.database.write((connection) => connection.executeScript("PRAGMA user_version = 999"));

  await renderApp(environment);

  expect(screen.getByText(/saved by a newer version of Gaugebook/)).toBeOnTheScreen();
});

test("removes the temporary files of an interrupted task", async () => {
  const environment = await createTestEnvironment();
  await environment.services.fileStorage.writeFile("temporary/export.zip", "partial");

  await renderApp(environment);

  expect(environment.services.fileStorage.listFiles()).toEqual([]);
});

test("starts in the stored language", async () => {
  const environment = await createTestEnvironment();
  await environment.database.write((connection) => updateSettings(connection, { language: "de" }));

  await renderApp(environment);

  expect(screen.getByRole("tab", { name: "Start" })).toBeOnTheScreen();
});
