import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { enterText, pressButton, pressControl, renderApp, restartApp } from "../support/renderApp";
import { listTreeNames } from "../support/structureScreen";

async function saveName(label, name) {
  await enterText(label, name);
  await pressButton("Save");
}

async function createBuildingWithTwoPoints() {
  await pressControl("tab", "Buildings");
  await pressButton("New building");
  await pressButton("Customer: Choose a customer");
  await pressButton("Wohnbau Nord");
  await saveName("Name", "Lindenallee 14");

  await pressButton("Add");
  await pressButton("Floor");
  await saveName("Name", "Cellar");

  await pressButton("Cellar");
  await pressButton("Room");
  await saveName("Name", "Boiler room");

  for (const pointName of ["Supply pipe", "Return pipe"]) {
    await pressButton("Actions for Boiler room");
    await pressButton("Add measuring point");
    await saveName("Point name", pointName);
  }
}

describe("acceptance 2: a building with a floor, a room and two points", () => {
  let environment;

  beforeEach(async () => {
    environment = await createTestEnvironment();
    await environment.database.write(createSampleCustomer);
    await renderApp(environment);
    await createBuildingWithTwoPoints();
  });

  test("shows the tree in order", () => {
    expect(listTreeNames()).toEqual(["Cellar", "Boiler room", "Supply pipe", "Return pipe"]);
  });

  test("shows the same tree after a restart", async () => {
    await restartApp(environment);
    await pressControl("tab", "Buildings");
    await pressButton("Lindenallee 14");

    expect(listTreeNames()).toEqual(["Cellar", "Boiler room", "Supply pipe", "Return pipe"]);
  });
});
