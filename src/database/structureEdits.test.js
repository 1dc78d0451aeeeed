import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createBuildingFixture } from "../../test/support/structureFixtures";
import { formatLocationPath } from "../domain/text";
import { createPlannedJob } from "./jobCreation";
import { listJobPoints } from "./jobPoints";
import { addNode, addPoint, renameNode, updatePoint } from "./structureEdits";
import { moveItem, reorderSiblings } from "./structureMoves";

let buildingId, read, write, findRow, listNames;

beforeEach(async () => {
  ({ buildingId, read, write, findRow, listNames } = await createBuildingFixture({
    floorCount: 2,
    roomNames: ["Kitchen"],
  }));
});

afterEach(() => jest.useRealTimers());

describe("adding", () => {
  test("appends a node after its siblings", async () => {
    await write(addNode, { buildingId, parentId: null, kind: "floor", name: "Attic" });

    expect(await listNames("floor")).toEqual(["1st floor", "2nd floor", "Attic"]);
  });

  test("refuses a floor inside a room", async () => {
    const { id: parentId } = await findRow("Kitchen");

    await expect(write(addNode, { buildingId, parentId, kind: "floor", name: "Attic" })).rejects.toThrow(
      "of kind room cannot contain kind floor",
    );
  });

  test("takes a point's unit from its procedure", async () => {
    await write(addPoint, { buildingId, nodeId: null, name: "Gas pipe", templateId: "gas-tightness" });

    expect(await findRow("Gas pipe")).toMatchObject({ quantity: "pressure", unit: "hPa" });
  });

  test("keeps a target of zero", async () => {
    await write(addPoint, { buildingId, name: "Freezer", templateId: "general-temperature", targetMax: 0 });

    expect(await findRow("Freezer")).toMatchObject({ targetMin: null, targetMax: 0 });
  });

  test("stores no target for a procedure with its own limits", async () => {
    await write(addPoint, { buildingId, name: "Shower", templateId: "hot-tap", targetMin: 10 });

    expect((await findRow("Shower")).targetMin).toBeNull();
  });
});

describe("moving", () => {
  test("appends a node to its new parent", async () => {
    await write(moveItem, await findRow("Flat 1"), (await findRow("2nd floor")).id);

    expect(await listNames("unit")).toEqual(["Flat 2", "Flat 1"]);
  });

  test("attaches a point to the building itself", async () => {
    await write(moveItem, await findRow("Hot tap"), null);

    expect((await findRow("Hot tap")).locationPath).toEqual([]);
  });

  test("refuses to move a node into its own descendant", async () => {
    const move = write(moveItem, await findRow("1st floor"), (await findRow("Flat 1")).id);

    await expect(move).rejects.toThrow("of kind unit cannot contain kind floor");
  });
});

test.each([
  ["renaming", "Flat 1", (row) => write(renameNode, row, "Flat 1")],
  ["editing", "Hot tap", (row) => write(updatePoint, row, row)],
  ["moving", "Flat 1", (row) => write(moveItem, row, null)],
  ["moving", "Hot tap", (row) => write(moveItem, row, null)],
  ["reordering", "Flat 1", (row) => write(reorderSiblings, row, [row.id])],
  ["reordering", "Cold tap", (row) => write(reorderSiblings, row, [row.id])],
])("%s %s sets its updatedAt", async (_, name, editRow) => {
  jest.useFakeTimers({ now: new Date("2030-01-01T00:00:00Z") });

  await editRow(await findRow(name));

  expect((await findRow(name)).updatedAt).toBe("2030-01-01T00:00:00.000Z");
});

describe("with an open job", () => {
  let jobId;

  const listPaths = async () =>
    (await read(listJobPoints, jobId)).map((point) => formatLocationPath(point.locationPath));

  beforeEach(async () => {
    jobId = await write(createPlannedJob, { buildingId });
  });

  test("renames a room only for the points that are not measured yet", async () => {
    const [firstPoint] = await read(listJobPoints, jobId);
    await write(measureJobPoint, firstPoint.id, { values: 12 });

    await write(renameNode, await findRow("Kitchen"), "Pantry");

    expect((await listPaths()).slice(0, 2)).toEqual(["1st floor › Flat 1 › Kitchen", "1st floor › Flat 1 › Pantry"]);
  });

  test("passes a new target on to the pending job point", async () => {
    await write(updatePoint, await findRow("Cold tap"), {
      name: "Tap",
      templateId: "general-temperature",
      targetMax: 20,
    });

    expect((await read(listJobPoints, jobId))[0]).toMatchObject({ templateId: "general-temperature", targetMax: 20 });
  });

  test("passes a new order on to the job", async () => {
    const [firstFloor, secondFloor] = [await findRow("1st floor"), await findRow("2nd floor")];

    await write(reorderSiblings, firstFloor, [secondFloor.id, firstFloor.id]);

    expect((await listPaths())[0]).toBe("2nd floor › Flat 2 › Kitchen");
  });

  test("passes a move on to the job", async () => {
    await write(moveItem, await findRow("Flat 1"), null);

    expect((await listPaths()).at(-1)).toBe("Flat 1 › Kitchen");
  });
});
