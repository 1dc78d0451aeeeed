import { screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { enterText, pressButton, renderApp } from "../support/renderApp";

describe("acceptance 1: a fresh install", () => {
  let environment;

  beforeEach(async () => {
    environment = await createTestEnvironment();
    await renderApp(environment);
  });

  test("shows the empty state", async () => {
    expect(await screen.findByText("No customers yet")).toBeVisible();
  });

  test("has no sample data", async () => {
    const rows = await environment.database.read((connection) =>
      connection.getAll("SELECT id FROM customers UNION SELECT id FROM buildings UNION SELECT id FROM jobs"),
    );

    expect(rows).toEqual([]);
  });

  test("leaves the empty state once its prompt has created a customer", async () => {
    await pressButton("Create customer");
    await enterText("Name", "Wohnbau Nord");
    await pressButton("Save");
    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Gaugebook" })).toBeVisible();
    expect(screen.queryByText("No customers yet")).toBeNull();
  });
});
