import { screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { enterText, openScreen, pressButton, pressControl, renderApp } from "../../../test/support/renderApp";
import { simulateWriteFailure } from "../../../test/support/simulateWriteFailure";
import { getSettings } from "../../database/settings";

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
  await openScreen("Settings");
});

test("shows the app's version", () => {
  expect(screen.getByText("Gaugebook 1.2.3")).toBeOnTheScreen();
});

test("applies a language at once", async () => {
  await pressButton(/Language/);

  await pressControl("radio", /Deutsch/);

  expect(screen.getByRole("heading", { name: "Einstellungen" })).toBeOnTheScreen();
});

test("stores the default technician", async () => {
  await pressButton(/Default technician/);
  await enterText("Name", " Kim Berger ");

  await pressButton("Save");

  expect(await environment.database.read(getSettings)).toMatchObject({ technicianName: "Kim Berger" });
});

describe("letterhead", () => {
  beforeEach(async () => {
    await pressButton(/Add your company/);
    await enterText("Company name", "Berger Haustechnik");
  });

  test("shows the saved company in Settings", async () => {
    await pressButton("Save");

    expect(screen.getByText("Berger Haustechnik")).toBeOnTheScreen();
  });

  test("keeps only the latest logo file", async () => {
    await pressButton("Choose logo");
    await pressButton("Save");
    await pressButton(/Berger Haustechnik/);

    await pressButton("Choose logo");
    await pressButton("Save");

    const { logoPath } = await environment.database.read(getSettings);
    expect(environment.services.fileStorage.listFiles("letterhead")).toEqual([logoPath]);
  });

  test("explains an invalid e-mail address", async () => {
    await enterText("E-mail", "berger.example.com");

    await pressButton("Save");

    expect(screen.getByText("Enter an e-mail address such as name@example.com.")).toBeOnTheScreen();
  });

  test("asks before discarding changes", async () => {
    await pressButton("Back");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("reports a failed save without losing the input", async () => {
    simulateWriteFailure(environment);

    await pressButton("Save");

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Berger Haustechnik");
  });
});
