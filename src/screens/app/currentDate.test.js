import { screen } from "@testing-library/react-native";
import { createJobFixtures } from "../../../test/support/jobFixtures";
import { advanceTime, changeAppState, openScreen, renderApp } from "../../../test/support/renderApp";

let routeParams;

beforeEach(async () => {
  jest.setSystemTime(new Date("2027-01-12T23:59"));
  const fixtures = await createJobFixtures();
  routeParams = await fixtures.createFinishedQuickJob();
  await renderApp(fixtures);
});

test("Home dates a job Yesterday from midnight", async () => {
  await advanceTime(60_000);

  expect(screen.getByText(/Yesterday/)).toBeOnTheScreen();
});

test("a result dates its source Yesterday after a night in the background", async () => {
  await openScreen("PointResult", routeParams);
  await changeAppState("background");

  jest.setSystemTime(new Date("2027-01-13T07:00"));
  await changeAppState("active");

  expect(screen.getByText(/Yesterday/)).toBeOnTheScreen();
});
