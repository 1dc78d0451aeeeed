import { createBuildingFixture } from "../../test/support/structureFixtures";
import { getBuilding, listBuildings, saveBuilding } from "./buildings";
import { deleteCustomer, getCustomer, listCustomers, saveCustomer } from "./customers";
import { createPlannedJob, createQuickJob } from "./jobCreation";
import { attachCustomer, getJob } from "./jobs";

const getNames = (records) => records.map((record) => record.name);

let run;
let building;

beforeEach(async () => {
  const fixture = await createBuildingFixture();
  run = fixture.run;
  building = await run(getBuilding, fixture.buildingId);
});

afterEach(() => jest.useRealTimers());

describe("customers", () => {
  test("lists names in natural order", async () => {
    for (const name of ["Haus 10", "Ärztehaus", "haus 2"]) {
      await run(saveCustomer, { name });
    }

    expect(getNames(await run(listCustomers))).toEqual(["Ärztehaus", "haus 2", "Haus 10", "Wohnbau Nord"]);
  });

  test("stores SQL syntax in a name as text", async () => {
    const customerId = await run(saveCustomer, { name: "O'Brien; --" });

    expect((await run(getCustomer, customerId)).name).toBe("O'Brien; --");
  });

  test("replaces the contacts in the given order", async () => {
    const customer = await run(getCustomer, building.customerId);

    await run(saveCustomer, { ...customer, contacts: [{ name: "Zoe" }, { name: "Adam" }] });

    expect(getNames((await run(getCustomer, customer.id)).contacts)).toEqual(["Zoe", "Adam"]);
  });

  test("sets the customer's updatedAt when only a contact changes", async () => {
    const customer = await run(getCustomer, building.customerId);
    jest.useFakeTimers({ now: new Date("2030-01-01T00:00:00Z") });

    await run(saveCustomer, { ...customer, contacts: [] });

    expect((await run(getCustomer, customer.id)).updatedAt).toBe("2030-01-01T00:00:00.000Z");
  });

  test("refuses to delete a customer who has a building", async () => {
    await expect(run(deleteCustomer, building.customerId)).rejects.toMatchObject({
      messageKey: "customers:delete.blockedTitle",
    });
  });

  test("erases a customer whose building was reassigned", async () => {
    await run(saveBuilding, { ...building, customerId: await run(saveCustomer, { name: "New owner" }) });

    await run(deleteCustomer, building.customerId);

    expect(getNames(await run(listCustomers, { includeArchived: true }))).toEqual(["New owner"]);
  });

  test.each([
    [false, ["Wohnbau Nord"]],
    [true, ["Anke", "Wohnbau Nord"]],
  ])("after deleting a customer who has a job, includeArchived %s lists %j", async (includeArchived, expectedNames) => {
    const customerId = await run(saveCustomer, { name: "Anke" });
    const { jobId } = await run(createQuickJob, { templateId: "hot-tap", name: "Hot tap" });
    await run(attachCustomer, jobId, customerId);

    await run(deleteCustomer, customerId);

    expect(getNames(await run(listCustomers, { includeArchived }))).toEqual(expectedNames);
  });
});

describe("buildings", () => {
  test("lists one customer's buildings in natural order", async () => {
    const customerId = await run(saveCustomer, { name: "Anke" });
    await run(saveBuilding, { customerId, name: "Hafenweg 10" });
    await run(saveBuilding, { customerId, name: "Hafenweg 2" });

    expect(getNames(await run(listBuildings, { customerId }))).toEqual(["Hafenweg 2", "Hafenweg 10"]);
  });

  test("moves an open job to the building's new customer", async () => {
    const jobId = await run(createPlannedJob, { buildingId: building.id });

    await run(saveBuilding, { ...building, customerId: await run(saveCustomer, { name: "New owner" }) });

    expect((await run(getJob, jobId)).customerName).toBe("New owner");
  });
});
