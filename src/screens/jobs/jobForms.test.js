import { fireEvent, screen } from "@testing-library/react-native";
import { createSampleBuilding, createSampleCustomer } from "../../../dev/sampleData/sampleBuildings";
import { createSampleQuickJob } from "../../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../../test/support/jobFixtures";
import {
  enterText,
  openScreen,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
  waitUntilSettled,
} from "../../../test/support/renderApp";
import { listJobs } from "../../database/jobLists";
import { listJobPoints } from "../../database/jobPoints";
import { updateSettings } from "../../database/settings";

const FLUE_GAS_JOB = { templateId: "flue-gas-loss", parameters: { fuel: "mainsGas", ratedOutput: "upTo25" } };

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

const listAllJobs = () => fixtures.read(listJobs, { statusFilter: "all", limit: 10 });

describe("quick measurement", () => {
  async function openQuickMeasurement() {
    await renderApp(fixtures);
    await pressButton("Quick measurement");
  }

  async function startMeasurement() {
    await pressButton("Start measuring");
    const [latestJob] = await listAllJobs();
    const [jobPoint] = await fixtures.read(listJobPoints, latestJob.id);
    return jobPoint;
  }

  test("opens the runner at the entered location", async () => {
    await openQuickMeasurement();
    await enterText("Location (optional)", " Boiler room ");

    await pressButton("Start measuring");

    expect(await screen.findByRole("button", { name: "Skip point" })).toBeVisible();
    expect(screen.getByText("Boiler room")).toBeVisible();
  });

  test("creates one job on a double tap", async () => {
    await openQuickMeasurement();

    await pressButtonTwice("Start measuring");

    expect(await listAllJobs()).toHaveLength(1);
  });

  test("preselects the last procedure with its logging method, without its target", async () => {
    await fixtures.write(createSampleQuickJob, {
      templateId: "general-flow",
      parameters: { method: "timed" },
      targetMax: 2,
    });
    await openQuickMeasurement();

    expect(await startMeasurement()).toMatchObject({
      templateId: "general-flow",
      parameters: { method: "timed" },
      targetMax: null,
    });
  });

  test("does not prefill parameters that decide a limit", async () => {
    await fixtures.write(createSampleQuickJob, FLUE_GAS_JOB);
    await openQuickMeasurement();

    expect((await startMeasurement()).parameters).toEqual({ uncertainty: 0 });
  });

  test("fills in the last parameters on request", async () => {
    await fixtures.write(createSampleQuickJob, FLUE_GAS_JOB);
    await openQuickMeasurement();

    await pressButton(/^Same as last time/);

    expect((await startMeasurement()).parameters).toEqual({ fuel: "mainsGas", ratedOutput: "upTo25", uncertainty: 0 });
  });
});

describe("new job", () => {
  beforeEach(async () => {
    const customerId = await fixtures.write(createSampleCustomer, { name: "Elbe Immobilien" });
    await fixtures.write(createSampleBuilding, { customerId, name: "Hafenweg 2" });
    await fixtures.write(updateSettings, { technicianName: "K. Berg" });
  });

  async function openNewJob({ hasBuilding = true } = {}) {
    const buildingId = await fixtures.write(createSampleBuilding, { floorCount: 2, unitCount: 2 });
    await renderApp(fixtures);
    await openScreen("NewJob", hasBuilding ? { buildingId } : undefined);
  }

  test("creates a draft with all points for the remembered technician", async () => {
    await openNewJob();

    await pressButton("Create job");

    expect(await listAllJobs()).toMatchObject([
      { status: "draft", technicianName: "K. Berg", outcomeCounts: { pending: 16 } },
    ]);
  });

  test("omits a deselected branch", async () => {
    await openNewJob();

    await pressControl("checkbox", "1st floor");
    await pressButton("Create job");

    expect(await screen.findByRole("button", { name: "Start in Flat 3" })).toBeVisible();
  });

  test("shows a partly selected branch as mixed", async () => {
    await openNewJob();

    await pressButton("Expand 1st floor");
    await pressControl("checkbox", "Flat 2");

    expect(screen.getByRole("checkbox", { name: "1st floor" })).toBePartiallyChecked();
  });

  test("refuses an empty selection", async () => {
    await openNewJob();

    await pressButton("Deselect all");
    await pressButton("Create job");

    expect(screen.getByText("Select at least one measuring point.")).toBeVisible();
  });

  test("offers to plan a building without points", async () => {
    const buildingId = await fixtures.write(createSampleBuilding, { points: [] });
    await renderApp(fixtures);

    await openScreen("NewJob", { buildingId });

    expect(await screen.findByRole("button", { name: "Plan building" })).toBeVisible();
  });

  test("asks for a missing building", async () => {
    await openNewJob({ hasBuilding: false });

    await pressButton("Create job");

    expect(screen.getByText("Choose the building to measure.")).toBeVisible();
  });

  test("switches to the only building of a newly chosen customer", async () => {
    await openNewJob();

    await pressButton("Customer: Wohnbau Nord");
    fireEvent.press(await screen.findByText("Elbe Immobilien"));
    await waitUntilSettled();

    expect(screen.getByRole("button", { name: "Building: Hafenweg 2" })).toBeVisible();
  });
});
