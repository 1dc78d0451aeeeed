import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createBuildingFixture } from "../../test/support/structureFixtures";
import { getBuilding, listBuildings } from "./buildings";
import { deleteCustomer } from "./customers";
import { createPlannedJob } from "./jobCreation";
import { listJobPoints } from "./jobPoints";
import { deleteJob } from "./jobs";
import { countPointUsage, deleteBuilding, deleteItem } from "./structureDeletion";
import { addPoint } from "./structureEdits";

let buildingId, read, write, findRow, listNames, listStoredRecords, jobId;

const listStoredNames = async (tableName) => (await listStoredRecords(tableName)).map((record) => record.name);

beforeEach(async () => {
  ({ buildingId, read, write, findRow, listNames, listStoredRecords } = await createBuildingFixture());
  jobId = await write(createPlannedJob, { buildingId });
});

describe("without recorded data", () => {
  test("erases a deleted node with its descendants", async () => {
    await write(deleteItem, await findRow("Flat 1"));

    expect(await listStoredNames("structure_nodes")).toEqual(["1st floor"]);
  });

  test("removes a deleted room's points from a draft job", async () => {
    await write(deleteItem, await findRow("Kitchen"));

    expect(await read(listJobPoints, jobId)).toHaveLength(2);
  });

  test.each(["buildings", "structure_nodes", "measuring_points", "jobs"])(
    "leaves no row in %s after deleting the building",
    async (tableName) => {
      await write(deleteBuilding, buildingId);

      expect(await listStoredRecords(tableName)).toEqual([]);
    },
  );
});

describe("with the kitchen's cold tap measured", () => {
  beforeEach(async () => {
    const [jobPoint] = await read(listJobPoints, jobId);
    await write(measureJobPoint, jobPoint.id, { values: 12 });
  });

  async function deleteBuildingAndCustomer() {
    const { customerId } = await read(getBuilding, buildingId);
    await write(deleteBuilding, buildingId);
    await write(deleteCustomer, customerId);
  }

  test("counts the points by their use in jobs", async () => {
    const pointIds = (await listStoredRecords("measuring_points")).map((point) => point.id);

    expect(await read(countPointUsage, pointIds)).toEqual({ recordedCount: 1, pendingCount: 3 });
  });

  test("archives only the measured point of a deleted floor", async () => {
    await write(deleteItem, await findRow("1st floor"));

    expect(await listStoredRecords("measuring_points")).toMatchObject([{ name: "Cold tap", isArchived: true }]);
  });

  test("hides an archived room from the tree", async () => {
    await write(deleteItem, await findRow("Kitchen"));

    expect(await listNames("room")).toEqual(["Bathroom"]);
  });

  test("refuses a new point in an archived room", async () => {
    const kitchen = await findRow("Kitchen");
    await write(deleteItem, kitchen);

    const addition = write(addPoint, { buildingId, nodeId: kitchen.id, name: "Tap", templateId: "hot-tap" });

    await expect(addition).rejects.toMatchObject({ messageKey: "buildings:errors.parentDeleted" });
  });

  test("hides an archived building from the list", async () => {
    await write(deleteBuilding, buildingId);

    expect(await read(listBuildings)).toEqual([]);
  });

  test("archives the customer of an archived building", async () => {
    await deleteBuildingAndCustomer();

    expect(await listStoredRecords("customers")).toMatchObject([{ name: "Wohnbau Nord", isArchived: true }]);
  });

  test("keeps the reading after everything around it is deleted", async () => {
    await deleteBuildingAndCustomer();

    expect(await listStoredRecords("samples")).toMatchObject([{ value: 12 }]);
  });

  test.each(["customers", "contact_persons", "buildings", "structure_nodes", "measuring_points"])(
    "erases the archived rows of %s with the last job",
    async (tableName) => {
      await deleteBuildingAndCustomer();

      await write(deleteJob, jobId);

      expect(await listStoredRecords(tableName)).toEqual([]);
    },
  );
});
