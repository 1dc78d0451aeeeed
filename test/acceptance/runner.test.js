import { act, screen } from "@testing-library/react-native";
import { FAKE_MULTIMETER } from "../../dev/fakeSensorDevices";
import { createSampleBuilding } from "../../dev/sampleData/sampleBuildings";
import { createPlannedJob } from "../../src/database/jobCreation";
import { listJobPoints } from "../../src/database/jobPoints";
import { getStructure } from "../../src/database/structure";
import { listPointsInTreeOrder } from "../../src/domain/structureTree";
import { formatLocationPath } from "../../src/domain/text";
import { TIMED_LOG } from "../support/createRunnerDriver";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { advanceTime, enterText, openScreen, pressButton, pressControl, renderApp } from "../support/renderApp";
import { enterKeypadValue, openQuickPoint } from "../support/runnerScreen";

async function openThreePointJob() {
  const environment = await createTestEnvironment();
  const ids = await environment.database.write(async (connection) => {
    const buildingId = await createSampleBuilding(connection, {
      roomNames: ["Kitchen", "Bathroom", "Hall"],
      points: [{ name: "Radiator", templateId: "general-temperature" }],
    });
    return { buildingId, jobId: await createPlannedJob(connection, { buildingId }) };
  });
  await renderApp(environment);
  await openScreen("JobOverview", { jobId: ids.jobId });
  await pressButton(/^Start/);
  return { ...environment, ...ids };
}

async function measurePoint() {
  const location = screen.getByText(/^1st floor › /).props.children;
  await enterKeypadValue("21");
  await pressButton("Next");
  return location;
}

/** Returns the locations in the order in which the runner showed them. */
async function measureThreePoints() {
  const locations = [await measurePoint()];
  while (locations.length < 3) {
    await pressButton("Next point");
    locations.push(await measurePoint());
  }
  return locations;
}

describe("acceptance 5: running a planned job with 3 points", () => {
  beforeEach(openThreePointJob);

  test("visits the points in room order", async () => {
    expect(await measureThreePoints()).toEqual([
      "1st floor › Flat 1 › Kitchen",
      "1st floor › Flat 1 › Bathroom",
      "1st floor › Flat 1 › Hall",
    ]);
  });

  test("progress reads 3/3 before signing opens", async () => {
    await measureThreePoints();
    expect(screen.getByText("3/3")).toBeOnTheScreen();

    await pressButton("Sign off");

    expect(screen.getByRole("button", { name: "Finish job" })).toBeOnTheScreen();
  });
});

describe("acceptance 6: switching the sensor off during a timed log", () => {
  let fakeSensor;

  beforeEach(async () => {
    ({ fakeSensor } = await openQuickPoint(TIMED_LOG, { device: FAKE_MULTIMETER }));
    await pressButton("Start");
    await advanceTime(5000);
    await act(async () => fakeSensor.simulateDisconnect());
  });

  test("shows the reconnect banner", () => {
    expect(screen.getByText("Sensor lost – reconnecting")).toBeOnTheScreen();
  });

  test("offers no choice before 30 s", async () => {
    await advanceTime(29_900);

    expect(screen.queryByText("Keep partial data")).toBeNull();
  });

  test("Keep partial data after 30 s marks the result as partial", async () => {
    await advanceTime(30_000);

    await pressButton("Keep partial data");

    expect(await screen.findByText("Partial data")).toBeOnTheScreen();
  });

  test("Resume after 30 s goes on logging, with the time that has passed", async () => {
    await advanceTime(30_000);
    fakeSensor.restoreDevice();

    await pressButton("Resume");
    await advanceTime(1000);

    expect(screen.getByRole("timer", { name: "Time left: 1:24" })).toBeOnTheScreen();
    expect(screen.queryByText("Sensor lost – reconnecting")).toBeNull();
  });
});

describe("acceptance 8: adding a room and a point from the runner", () => {
  let job;

  beforeEach(async () => {
    job = await openThreePointJob();
    await measurePoint();
    await pressButton("Next point");
    await pressButton("Add room/point here");
    await pressControl("radio", "Room and point");
    await enterText("Room name", "Pantry");
    await enterText("Point name", "Sink");
    await pressButton("Add");
  });

  test("the building gains them", async () => {
    const structure = await job.database.read((connection) => getStructure(connection, job.buildingId));

    const addedPoint = listPointsInTreeOrder(structure).find(({ name }) => name === "Sink");
    expect(formatLocationPath(addedPoint.locationPath)).toBe("1st floor › Flat 1 › Pantry");
  });

  test("the job gains a pending point", async () => {
    const jobPoints = await job.database.read((connection) => listJobPoints(connection, job.jobId));

    expect(jobPoints[3]).toMatchObject({ name: "Sink", status: "pending" });
  });

  test("the progress counts the new point", () => {
    expect(screen.getByText("1/4")).toBeOnTheScreen();
  });
});
