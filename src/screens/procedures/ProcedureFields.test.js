import { screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { enterText, openScreen, pressButton, pressControl, renderApp } from "../../../test/support/renderApp";
import { updateSettings } from "../../database/settings";

async function openForm(settings = {}) {
  const environment = await createTestEnvironment();
  await environment.database.write((connection) => updateSettings(connection, settings));
  await renderApp(environment);
  await openScreen("QuickMeasurement");
  return environment;
}

async function chooseProcedure(title) {
  await pressButton(/^Procedure:/);
  await enterText("Search procedures", title);
  await pressControl("radio", title);
}

async function submitForm({ database }) {
  await pressButton("Start measuring");
  return database.read((connection) => connection.getFirst("SELECT * FROM job_points"));
}

describe("the picker", () => {
  test("lists recently used procedures first", async () => {
    await openForm({ recentTemplateIds: ["hot-tap", "draught"] });

    await pressButton(/^Procedure:/);

    expect(screen.getAllByLabelText(/^Details:/)[1]).toHaveAccessibleName("Details: Draught");
  });

  test("lists a chosen procedure first before any job uses it", async () => {
    await openForm();
    await chooseProcedure("Draught");

    await pressButton(/^Procedure:/);

    expect(screen.getAllByLabelText(/^Details:/)[0]).toHaveAccessibleName("Details: Draught");
  });

  test("filters by trade", async () => {
    await openForm();
    await pressButton(/^Procedure:/);

    await pressControl("radio", "Gas");

    expect(screen.getAllByLabelText(/^Details:/)).toHaveLength(4);
  });

  test("searches beyond the selected trade", async () => {
    await openForm();
    await pressButton(/^Procedure:/);
    await pressControl("radio", "Gas");

    await enterText("Search procedures", "vessel");

    expect(screen.getByRole("radio", { name: "Expansion vessel" })).toBeOnTheScreen();
  });

  test("shows a procedure's steps", async () => {
    await openForm();
    await pressButton(/^Procedure:/);

    await pressButton("Details: Hot tap");

    expect(screen.getByText("Keep the probe in the stream")).toBeOnTheScreen();
  });

  test("selects a procedure from its details", async () => {
    await openForm();
    await pressButton(/^Procedure:/);
    await enterText("Search procedures", "draught");
    await pressButton("Details: Draught");

    await pressButton("Use this procedure");

    expect(screen.getByRole("button", { name: "Procedure: Draught" })).toBeOnTheScreen();
  });
});

describe("the fields", () => {
  test("select the general template of a chosen quantity", async () => {
    await openForm();
    await pressButton(/^Quantity:/);

    await pressControl("radio", "Flue gas");

    expect(screen.getByRole("button", { name: "Procedure: Flue gas CO" })).toBeOnTheScreen();
  });

  test("hide the target of a procedure with its own limits", async () => {
    await openForm();

    await chooseProcedure("Hot tap");

    expect(screen.queryByLabelText("Target maximum")).not.toBeOnTheScreen();
  });

  test("show the limit that follows from a typed parameter", async () => {
    await openForm();
    await chooseProcedure("Expansion vessel");

    await enterText("Static height", "12");

    expect(screen.getByText("At least 1.40 bar")).toBeOnTheScreen();
  });

  test("clear the target when the procedure changes", async () => {
    await openForm();
    await enterText("Target maximum", "60");

    await chooseProcedure("Draught");

    expect(screen.getByLabelText("Target maximum")).toHaveDisplayValue("");
  });

  test("clear an error when the procedure changes", async () => {
    const environment = await openForm();
    await enterText("Target maximum", "12abc");
    await submitForm(environment);
    await screen.findByText(/is not a number/);

    await chooseProcedure("Draught");

    expect(screen.queryByText(/is not a number/)).not.toBeOnTheScreen();
  });

  test("store only the parameters of the last chosen procedure", async () => {
    const environment = await openForm();
    await chooseProcedure("Balancing flow");
    await enterText("Design flow", "200");
    await chooseProcedure("Air flow");
    await pressControl("radio", "A room");

    const { parameters } = await submitForm(environment);

    expect(parameters).toEqual({ scope: "room" });
  });
});
