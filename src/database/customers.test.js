import { createBuildingFixture } from "../../test/support/structureFixtures";
import { getBuilding, listBuildings, saveBuilding } from "./buildings";
import { deleteCustomer, getCustomer, listCustomers, saveCustomer } from "./customers";
import { createPlannedJob, createQuickJob } from "./jobCreation";
import { attachCustomer, getJob } from "./jobs";

const getNames = (records) => records.map((record) => record.name);

let read, write;
let building;

beforeEach(async () => {
  const fixture = await createBuildingFixture();
  ({ read, write } = fixture);
  building = await read(getBuilding, fixture.buildingId);
});

afterEach(() => jest.useRealTimers());

describe("customers", () => {
  test("lists names in natural order", async () => {
    for (const name of ["Haus 10", "Ärztehaus", "haus 2"]) {
      await write(saveCustomer, { name });
    }

    expect(getNames(await read(listCustomers))).toEqual(["Ärztehaus", "haus 2", "Haus 10", "Wohnbau Nord"]);
  });

  test("stores SQL syntax in a name as text", async () => {
    const customerId = await write(saveCustomer, { name: "O'Brien; --" });

    expect((await read(getCustomer, customerId)).name).toBe("O'Brien; --");
  });

  test("replaces the contacts in the given order", async () => {
    const customer = await read(getCustomer, building.customerId);

    await write(saveCustomer, { ...customer, contacts: [{ name: "Zoe" }, { name: "Adam" }] });

    expect(getNames((await read(getCustomer, customer.id)).contacts)).toEqual(["Zoe", "Adam"]);
  });

  test("sets the customer's updatedAt when only a contact changes", async () => {
    const customer = await read(getCustomer, building.customerId);
    jest.useFakeTimers({ now: new Date("2030-01-01T00:00:00Z") });

    await write(saveCustomer, { ...customer, contacts: [] });

    expect((await read(getCustomer, customer.id)).updatedAt).toBe("2030-01-01T00:00:00.000Z");
  });

  test("refuses to delete a customer who has a building", async () => {
    await expect(write(deleteCustomer, building.customerId)).rejects.toMatchObject({
      messageKey: "customers:delete.blockedTitle",
    });
  });

  test("erases a customer whose building was reassigned", async () => {
    await write(saveBuilding, { ...building, customerId: await write(saveCustomer, { name: "New owner" }) });

    await write(deleteCustomer, building.customerId);

    expect(getNames(await read(listCustomers, { includeArchived: true }))).toEqual(["New owner"]);
  });

  test.each([
    [false, ["Wohnbau Nord"]],
    [true, ["Anke", "Wohnbau Nord"]],
  ])("after deleting a customer who has a job, includeArchived %s lists %j", async (includeArchived, expectedNames) => {
    const customerId = await write(saveCustomer, { name: "Anke" });
    const { jobId } = await write(createQuickJob, { templateId: "hot-tap", name: "Hot tap" });
    await write(attachCustomer, jobId, customerId);

    await write(deleteCustomer, customerId);

    expect(getNames(await read(listCustomers, { includeArchived }))).toEqual(expectedNames);
  });
});

describe("buildings", () => {
  test("lists one customer's buildings in natural order", async () => {
    const customerId = await write(saveCustomer, { name: "Anke" });
    await write(saveBuilding, { customerId, name: "Hafenweg 10" });
    await write(saveBuilding, { customerId, name: "Hafenweg 2" });

    expect(getNames(await read(listBuildings, { customerId }))).toEqual(["Hafenweg 2", "Hafenweg 10"]);
  });

  test("moves an open job to the building's new customer", async () => {
    const jobId = await write(createPlannedJob, { buildingId: building.id });

    await write(saveBuilding, { ...building, customerId: await write(saveCustomer, { name: "New owner" }) });

    expect((await read(getJob, jobId)).customerName).toBe("New owner");
  });
});
