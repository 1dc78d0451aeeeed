import { screen } from "@testing-library/react-native";
import { createSampleQuickJob } from "../../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../../test/support/jobFixtures";
import { enterText, openScreen, pressButton, pressButtons, renderApp } from "../../../test/support/renderApp";
import { drawSignature } from "../../../test/support/signJob";
import { listJobs } from "../../database/jobLists";
import { getSettings, updateSettings } from "../../database/settings";

const MEASURED_JOB = { templateId: "hot-tap", location: "Kirchweg 21", values: 58.4 };

let fixtures;

beforeEach(async () => {
  fixtures = await createJobFixtures();
});

const listAllJobs = () => fixtures.read(listJobs, { statusFilter: "all", limit: 10 });

async function renderHome(jobFields) {
  const ids = await fixtures.write(createSampleQuickJob, jobFields);
  await renderApp(fixtures);
  return ids;
}

describe("closing the runner before the first step", () => {
  test("leaves no draft of a new quick measurement", async () => {
    await renderApp(fixtures);

    await pressButtons("Quick measurement", "Start measuring", "Close");

    expect(await listAllJobs()).toEqual([]);
  });

  test("keeps a draft whose overview is still open", async () => {
    await renderHome();

    await pressButtons(/^Temperature/, "Start measuring", "Close");

    expect(await listAllJobs()).toHaveLength(1);
  });
});

describe("a draft", () => {
  test("cannot be sent to another phone", async () => {
    await openScreen("JobOverview", await renderHome());

    await pressButton("More actions");

    expect(screen.queryByText("Send to another phone")).not.toBeOnTheScreen();
  });

  test("offers the current procedure for an added point", async () => {
    await openScreen("Runner", await renderHome({ templateId: "hot-tap" }));

    await pressButton("Add room/point here");

    expect(screen.getByRole("button", { name: "Procedure: Hot tap" })).toBeOnTheScreen();
  });
});

describe("a measured job", () => {
  test("shows its location on Home", async () => {
    await renderHome(MEASURED_JOB);

    expect(await screen.findByText(/Kirchweg 21/)).toBeOnTheScreen();
  });

  test("lists its single manual value as a reading", async () => {
    await openScreen("PointResult", await renderHome(MEASURED_JOB));

    expect(screen.getByText("After 30 s")).toBeOnTheScreen();
  });

  test("takes a corrected location on the signing screen", async () => {
    await renderHome(MEASURED_JOB);
    await pressButtons("Sign off", /Change location/);

    await enterText("Location (optional)", "Kirchweg 23");
    await pressButton("Save");

    expect(await listAllJobs()).toMatchObject([{ location: "Kirchweg 23" }]);
  });

  test.each([
    ["", "K. Berg"],
    ["M. Example", "M. Example"],
  ])("signed by K. Berg changes the default technician %p to %p", async (technicianName, expectedName) => {
    await fixtures.write(updateSettings, { technicianName });
    await renderHome(MEASURED_JOB);
    await pressButton("Sign off");
    await drawSignature("technician");
    await enterText("Printed name: Technician", "K. Berg");

    await pressButton("Finish job");
    await screen.findByTestId("pdf-view");

    expect((await fixtures.read(getSettings)).technicianName).toBe(expectedName);
  });
});
