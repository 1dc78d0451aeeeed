import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { resultDataSets } from "../../../dev/sampleData/sets/resultDataSets";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { openScreen, pressButton, renderApp } from "../../../test/support/renderApp";
import { simulateWriteFailure } from "../../../test/support/simulateWriteFailure";
import { getJobPoint } from "../../database/jobPoints";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));

async function openResult(kind, { isNew, prepareData } = {}) {
  const environment = await createTestEnvironment();
  const routeParams = (await resultDataSets.pointResults(environment))[kind];
  await environment.database.write((connection) => prepareData?.(connection));
  await renderApp(environment);
  notificationAsync.mockClear();
  await openScreen("PointResult", { ...routeParams, isNew });
  const readJobPoint = () => environment.database.read((connection) => getJobPoint(connection, routeParams.jobPointId));
  return { ...environment, readJobPoint };
}

function expectTexts(...texts) {
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
}

describe("the content", () => {
  test("explains a pass", async () => {
    await openResult("pass");

    expectTexts("Pass", "58.5 °C after 30 s. At least 55.0 °C is required.", "Based on DIN 1988-200 (2012)");
  });

  test("has the statistics of the run", async () => {
    await openResult("partial");

    expectTexts("15.2", "19.8", "28.0");
  });

  test("names the probe that supplied the samples", async () => {
    await openResult("partial");

    expectTexts("SimTherm Duo · Probe 1", /17 simulated samples/, /Serial SIM-0002/);
  });

  test("lists an earlier attempt", async () => {
    await openResult("pass");

    expectTexts("Attempt 1", "51.2 °C after 30 s. At least 55.0 °C is required.");
  });

  test("gives the advice of a fail", async () => {
    await openResult("fail");

    expectTexts("Fail", /Find and repair the leak/);
  });

  test("states the conditions of the attempt", async () => {
    const zeroOffsets = { pressure: { value: 0.3, unit: "hPa" } };
    await openResult("fail", {
      prepareData: (connection) => connection.run("UPDATE attempts SET zero_offsets = ?", [zeroOffsets]),
    });

    expectTexts("Meter to boiler", "Zero offset", "0.3 hPa");
  });

  test("says what a partial run lacks", async () => {
    await openResult("partial");

    expectTexts("Incomplete", "Partial data", /last reading at 22 s of 30 s/, /1 gap of 7 s/);
  });

  test("marks typed values", async () => {
    await openResult("manual");

    expectTexts("Typed in");
  });

  test("has a chart for each channel", async () => {
    await openResult("multichannel");

    expect(screen.getAllByLabelText(/^Chart:/)).toHaveLength(3);
  });

  test("gives the reason of a skip", async () => {
    await openResult("skipped");

    expectTexts("Skipped: No access");
  });
});

test.each([
  ["pass", true, [["success"]]],
  ["fail", true, [["error"]]],
  ["partial", true, [["warning"]]],
  ["fail", false, []],
])("a %s result with isNew %s plays the haptics %j", async (kind, isNew, expectedCalls) => {
  await openResult(kind, { isNew });

  expect(notificationAsync.mock.calls).toEqual(expectedCalls);
});

describe("the actions", () => {
  test("Next point opens the next pending point", async () => {
    await openResult("pass");

    await pressButton("Next point");

    expectTexts("1st floor › Flat 1 › Bathroom");
  });

  test("Sign off opens signing after the last point", async () => {
    await openResult("fail");

    await pressButton("Sign off");

    expectTexts("Finish job");
  });

  test.each([
    ["Measure again", "pending"],
    ["Cancel", "done"],
  ])("Redo, answered with %s, leaves the point %s", async (answer, status) => {
    const { readJobPoint } = await openResult("pass");

    await pressButton("Redo");
    await pressButton(answer);

    expect(await readJobPoint()).toMatchObject({ status });
  });

  test("Redo keeps the result on screen if the write fails", async () => {
    const environment = await openResult("pass");
    simulateWriteFailure(environment);

    await pressButton("Redo");
    await pressButton("Measure again");

    expectTexts(/Could not save/, "Pass");
  });

  test("Take up again makes a skipped point pending", async () => {
    const { readJobPoint } = await openResult("skipped");

    await pressButton("Take up again");

    expect(await readJobPoint()).toMatchObject({ status: "pending", skipReason: null });
  });

  test("a finished job offers only Back", async () => {
    const environment = await createTestEnvironment();
    const [routeParams] = await Promise.all([
      resultDataSets.finishedPointResult(environment),
      jest.runAllTimersAsync(),
    ]);
    await renderApp(environment);

    await openScreen("PointResult", routeParams);

    expect(screen.getByRole("button")).toHaveAccessibleName("Back");
  });
});
