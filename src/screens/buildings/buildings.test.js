import { fireEvent, screen } from "@testing-library/react-native";
import { createSampleBuilding } from "../../../dev/sampleData/sampleBuildings";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  enterText,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
  waitUntilSettled,
} from "../../../test/support/renderApp";
import { simulateWriteFailure } from "../../../test/support/simulateWriteFailure";
import { listTreeNames } from "../../../test/support/structureScreen";

let environment;
let buildingId;

beforeEach(async () => {
  environment = await createTestEnvironment();
  const points = [{ name: "Tap", templateId: "general-temperature" }];
  buildingId = await environment.database.write((connection) =>
    createSampleBuilding(connection, { roomNames: [], points }),
  );
  await renderApp(environment);
  await pressControl("tab", "Buildings");
  await pressButton("Lindenallee 14");
});

async function chooseNodeAction(nodeName, actionName) {
  await pressButton(`Actions for ${nodeName}`);
  await pressButton(actionName);
}

describe("tree", () => {
  test("collapses a node on a tap", async () => {
    await pressButton("Flat 1");

    expect(listTreeNames()).toEqual(["1st floor", "Flat 1"]);
  });

  test("renames a node", async () => {
    await chooseNodeAction("Flat 1", "Rename");
    await enterText("Name", " Shop ");
    await pressButton("Save");

    expect(listTreeNames()).toEqual(["1st floor", "Shop", "Tap"]);
  });

  test("counts a duplicated floor in the summary", async () => {
    await chooseNodeAction("1st floor", "Duplicate");

    expect(screen.getByText("2 floors · 2 units · 2 points")).toBeOnTheScreen();
  });

  test("moves a point to the building itself", async () => {
    await pressButton("Tap");
    await pressButton("Move to…");
    await pressButton("Directly in the building");

    expect(listTreeNames()).toEqual(["Tap", "1st floor", "Flat 1"]);
  });

  test("states the counts before deleting", async () => {
    await chooseNodeAction("1st floor", "Delete");

    expect(screen.getByText("1 unit · 1 point")).toBeOnTheScreen();
  });

  test.each([
    ["Delete", ["1st floor"]],
    ["Cancel", ["1st floor", "Flat 1", "Tap"]],
  ])("answering a deletion with %s leaves %j", async (buttonName, expectedNames) => {
    await chooseNodeAction("Flat 1", "Delete");
    await pressButton(buttonName);

    expect(listTreeNames()).toEqual(expectedNames);
  });
});

describe("accessibility action Move up", () => {
  beforeEach(() => chooseNodeAction("1st floor", "Duplicate"));

  function moveUp(name) {
    fireEvent(screen.getByLabelText(`Reorder ${name}`), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });
  }

  test("moves a node above its sibling", async () => {
    moveUp("2nd floor");
    await waitUntilSettled();

    expect(listTreeNames()).toEqual(["2nd floor", "1st floor", "Flat 1", "Tap"]);
  });

  test("keeps a second move that is made while the first is being stored", async () => {
    await chooseNodeAction("2nd floor", "Duplicate");

    moveUp("3rd floor");
    moveUp("3rd floor");
    await waitUntilSettled();

    expect(listTreeNames()).toEqual(["3rd floor", "1st floor", "Flat 1", "Tap", "2nd floor"]);
  });

  test("restores the stored order when saving fails", async () => {
    simulateWriteFailure(environment);

    moveUp("2nd floor");
    await waitUntilSettled();

    expect(listTreeNames()).toEqual(["1st floor", "Flat 1", "Tap", "2nd floor"]);
  });
});

describe("point editor", () => {
  beforeEach(async () => {
    await pressButton("Tap");
    await pressButton("Edit");
  });

  test("shows a saved target in the tree", async () => {
    await enterText("Target maximum", "60,5");
    await pressButton("Save");

    expect(screen.getByText(/at most 60\.5\s°C/i)).toBeOnTheScreen();
  });

  test.each([
    ["Shower", "Shower"],
    ["", "Hot tap"],
  ])("choosing a procedure turns the name %j into %j", async (name, expectedName) => {
    await enterText("Point name", name);
    await pressButton(/^Procedure/);
    await pressControl("radio", "Hot tap");

    expect(screen.getByLabelText("Point name")).toHaveDisplayValue(expectedName);
  });
});

describe("generator", () => {
  test("adds units to the floor from which it was opened", async () => {
    await chooseNodeAction("1st floor", "Add inside");
    await pressButton("Generate structure");
    await pressButton("More: Units");
    await pressButton("Generate");

    expect(listTreeNames()).toEqual(["1st floor", "Flat 1", "Tap", "Flat 2", "Flat 3"]);
  });

  test.each([
    ["2,5", /^Enter a whole number from 0 to 999/],
    ["999", /^A building can have at most 15,000 sections, floors, units and rooms/],
  ])("explains why it refuses %s floors of 20 units", async (floorCount, expectedMessage) => {
    await pressButton("Add");
    await pressButton("Generate structure");
    await enterText("Floors", floorCount);
    await enterText("Units", "20");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("building", () => {
  test("takes a customer who is created on the spot", async () => {
    await pressButton("Edit");
    await pressButton("Customer: Wohnbau Nord");
    await enterText("Search customers", "New owner");
    await pressButton("New customer");
    await pressButton("Save");
    await pressButton("Save");

    expect(screen.getByText("New owner 20259 Hamburg")).toBeOnTheScreen();
  });

  test("leaves the list once it is deleted", async () => {
    await pressButton("More actions");
    await pressButton("Delete building");
    await pressButton("Delete");

    expect(screen.getByText("No buildings yet")).toBeOnTheScreen();
  });
});

describe("navigation", () => {
  test("New job selects the building's points", async () => {
    await pressButton("New job");

    expect(screen.getByText("1 of 1 point selected")).toBeVisible();
  });

  test("New job returns to a form that is already open", async () => {
    await pressButton("New job");
    await enterText("Technician (optional)", "K. Berg");
    await openScreen("Building", { buildingId });

    await pressButton("New job");

    expect(screen.getByLabelText("Technician (optional)")).toHaveDisplayValue("K. Berg");
  });

  test("Send to another phone offers the building's file", async () => {
    await pressButton("More actions");

    await pressButton(/^Send to another phone/);

    expect(screen.getByText(/^The file holds this building/)).toBeVisible();
  });
});
