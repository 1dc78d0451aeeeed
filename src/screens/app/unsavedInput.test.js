import { screen } from "@testing-library/react-native";
import { createSamplePlannedJob } from "../../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../../test/support/jobFixtures";
import { enterText, openScreen, pressButton, pressButtons, renderApp } from "../../../test/support/renderApp";

let routeParams;

beforeEach(async () => {
  const fixtures = await createJobFixtures();
  const { jobId, buildingId, jobPoints } = await fixtures.write(createSamplePlannedJob, { unitCount: 1 });
  routeParams = { jobId, buildingId, jobPointId: jobPoints[0].id, nodeId: null };
  await renderApp(fixtures);
});

test.each([
  ["CustomerEditor", "Name"],
  ["BuildingEditor", "Name"],
  ["PointEditor", "Point name"],
  ["StructureGenerator", "Floors"],
  ["QuickMeasurement", /^Location/],
  ["NewJob", /^Technician/],
  ["Letterhead", /^Company/],
])("%s asks before discarding typed text", async (routeName, fieldLabel) => {
  await openScreen(routeName, routeParams);
  await enterText(fieldLabel, "17");

  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test.each([
  ["a new customer", "NewJob", [/^Customer:/, "New customer"], "Name"],
  ["a new building", "NewJob", [/^Building:/, "New building"], "Name"],
  ["a generated point", "StructureGenerator", ["Add measuring point"], "Point name"],
  ["an added point", "Runner", ["Add room/point here"], "Point name"],
  ["a skip reason", "Runner", ["Skip point", "Other reason"], "Reason"],
])("the dialog for %s asks before discarding typed text", async (_, routeName, buttonNames, fieldLabel) => {
  await openScreen(routeName, routeParams);
  await pressButtons(...buttonNames);
  await enterText(fieldLabel, "17");

  await pressButton("Cancel");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
