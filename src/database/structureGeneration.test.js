import * as fc from "fast-check";
import { createSamplePlan } from "../../dev/sampleData/sampleBuildings";
import { createBuildingFixture } from "../../test/support/structureFixtures";
import { countPlannedItems } from "../domain/structurePlan";
import { countItemsByKind } from "../domain/structureTree";
import { createLocalizer } from "../locales/localizer";
import { addPoint, renameNode } from "./structureEdits";
import { duplicateItem, generateStructure } from "./structureGeneration";

const localizer = createLocalizer({ locale: "en-GB" });
const POINT = { name: "Tap", templateId: "hot-tap" };

describe("generateStructure", () => {
  test("creates 192 points for 6 floors of 8 flats", async () => {
    const { listRows } = await createBuildingFixture({ floorCount: 6, unitCount: 8 });

    expect(countItemsByKind(await listRows())).toEqual({ section: 0, floor: 6, unit: 48, room: 96, point: 192 });
  });

  test("creates the previewed counts, whichever levels are omitted", async () => {
    const planArbitrary = fc.record({
      floorCount: fc.nat(3),
      unitCount: fc.nat(3),
      roomNames: fc.subarray(["Kitchen", "Bathroom"]),
      points: fc.subarray([POINT, POINT]),
    });

    await fc.assert(
      fc.asyncProperty(planArbitrary, async (plan) => {
        const { listRows } = await createBuildingFixture(plan);
        expect(countItemsByKind(await listRows())).toEqual(countPlannedItems(plan));
      }),
    );
  });

  test.each([
    [{}, ["Flat 1", "Flat 2", "Flat 3", "Flat 4"]],
    [{ unitName: null }, ["1", "2", "3", "4"]],
    [{ unitNumbering: "byFloor", firstFloorNumber: 0 }, ["Flat 001", "Flat 002", "Flat 101", "Flat 102"]],
  ])("with %j names the units %j", async (overrides, expectedNames) => {
    const { listNames } = await createBuildingFixture({ floorCount: 2, unitCount: 2, ...overrides });

    expect(await listNames("unit")).toEqual(expectedNames);
  });

  test.each([
    ["floor", ["1st floor", "2nd floor"]],
    ["unit", ["Flat 1", "Flat 2"]],
  ])("continues the %s numbers of an earlier run", async (kind, expectedNames) => {
    const { buildingId, write, listNames } = await createBuildingFixture();

    await write(generateStructure, { buildingId }, createSamplePlan(), localizer);

    expect(await listNames(kind)).toEqual(expectedNames);
  });
});

describe("duplicateItem", () => {
  test("copies all that a node contains", async () => {
    const { write, findRow, listRows } = await createBuildingFixture({ roomNames: ["Kitchen"] });

    await write(duplicateItem, await findRow("1st floor"), localizer);

    const copiedNames = (await listRows()).slice(5).map((row) => row.name);
    expect(copiedNames).toEqual(["2nd floor", "Flat 2", "Kitchen", "Cold tap", "Hot tap"]);
  });

  test("copies the settings of a point", async () => {
    const settings = { templateId: "general-flow", parameters: { method: "timed" }, targetMin: 0, notes: "Hatch" };
    const { write, findRow } = await createBuildingFixture({ points: [{ name: "Riser", ...settings }] });

    await write(duplicateItem, await findRow("Riser"), localizer);

    expect(await findRow("Riser 2")).toMatchObject(settings);
  });

  test.each([
    [
      ["Flat 1", "Flat 2", "Flat 3", "Flat 4"],
      ["Flat 5", "Flat 6"],
    ],
    [
      ["Flat 101", "Flat 102", "Flat 201", "Flat 202"],
      ["Flat 301", "Flat 302"],
    ],
    [
      ["WE 1.1", "WE 1.2", "WE 2.1", "WE 2.2"],
      ["WE 3.1", "WE 3.2"],
    ],
    [
      ["WE 0101", "WE 0102", "WE 0201", "WE 0202"],
      ["WE 0301", "WE 0302"],
    ],
    [
      ["Flat 1", "Flat 2", "Flat 1", "Flat 2"],
      ["Flat 1", "Flat 2"],
    ],
    [
      ["Left", "Right", "Shop", "Office"],
      ["Left", "Right"],
    ],
  ])("continues the units %j on a copied floor with %j", async (unitNames, expectedNames) => {
    const { write, findRow, listRows, listNames } = await createBuildingFixture({ floorCount: 2, unitCount: 2 });
    const units = (await listRows()).filter((row) => row.kind === "unit");
    await Promise.all(units.map((unit, index) => write(renameNode, unit, unitNames[index])));

    await write(duplicateItem, await findRow("1st floor"), localizer);

    expect((await listNames("unit")).slice(4)).toEqual(expectedNames);
  });

  test("gives a copied unit a number that no other floor uses", async () => {
    const { write, findRow } = await createBuildingFixture({ floorCount: 2, unitCount: 2 });

    expect(await write(duplicateItem, await findRow("Flat 2"), localizer)).toBe("Flat 5");
  });
});

describe("size limit", () => {
  const FULL_BUILDING = { floorCount: 25, unitCount: 50 };
  let fixture;

  beforeAll(async () => {
    fixture = await createBuildingFixture(FULL_BUILDING);
  });

  test("accepts exactly 5,000 points", async () => {
    expect(await fixture.listNames("point")).toHaveLength(5000);
  });

  test.each([
    ["adding", 5001, ({ write, buildingId }) => write(addPoint, { buildingId, ...POINT })],
    ["duplicating", 5002, async ({ write, findRow }) => write(duplicateItem, await findRow("Kitchen"), localizer)],
    [
      "generating",
      5004,
      ({ write, buildingId }) => write(generateStructure, { buildingId }, createSamplePlan(), localizer),
    ],
  ])("refuses %s up to %i points", async (_, totalCount, addItems) => {
    await expect(addItems(fixture)).rejects.toMatchObject({
      messageKey: "buildings:errors.pointCount",
      values: { totalCount, maxCount: 5000 },
    });
  });

  test("refuses a trillion nodes without building them", async () => {
    const plan = createSamplePlan({ floorCount: 1e6, unitCount: 1e6, points: [] });

    await expect(
      fixture.write(generateStructure, { buildingId: fixture.buildingId }, plan, localizer),
    ).rejects.toMatchObject({ messageKey: "buildings:errors.nodeCount" });
  });
});
