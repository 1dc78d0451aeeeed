import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { transferData } from "../../test/support/backupTools";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { saveBuilding } from "./buildings";
import { getJob, reopenJob } from "./jobs";
import { deleteItem } from "./structureDeletion";
import { renameNode } from "./structureEdits";

describe("a job that is reopened after its building changed owner", () => {
  let fixtures;
  let job;
  let signedJob;
  let newOwnerId;

  const getRoom = () => ({ id: job.jobPoints[0].locationPath[2].id, buildingId: job.buildingId });
  const editBuilding = (customerId, name) => fixtures.write(saveBuilding, { id: job.buildingId, customerId, name });
  const getCustomerId = async ({ read }) => (await read(getJob, job.jobId)).customerId;

  beforeEach(async () => {
    fixtures = await createJobFixtures();
    job = await fixtures.createFinishedJob({ lockedUnits: ["Flat 1"] });
    signedJob = await fixtures.read(getJob, job.jobId);
    newOwnerId = await fixtures.write(createSampleCustomer, { name: "Elbe Immobilien" });
    await editBuilding(newOwnerId, "Lindenallee 14");
    await fixtures.write(reopenJob, job.jobId);
  });

  test("keeps the customer for whom it was signed", async () => {
    expect(await getCustomerId(fixtures)).toBe(signedJob.customerId);
  });

  test.each([
    ["a room is renamed", () => fixtures.write(renameNode, getRoom(), "Pantry")],
    ["a room is deleted", () => fixtures.write(deleteItem, getRoom())],
    ["the building is renamed", () => editBuilding(newOwnerId, "Lindenhof")],
  ])("keeps its customer when %s", async (_, applyEdit) => {
    await applyEdit();

    expect(await getCustomerId(fixtures)).toBe(signedJob.customerId);
  });

  test("keeps its customer when it is restored from a backup", async () => {
    const receiver = await createJobFixtures();

    await transferData(fixtures, receiver);

    expect(await getCustomerId(receiver)).toBe(signedJob.customerId);
  });

  test("keeps its customer when an edit of the building is imported", async () => {
    const office = await createJobFixtures();
    await transferData(fixtures, office, { buildingId: job.buildingId });
    await office.write(renameNode, getRoom(), "Pantry");

    await transferData(office, fixtures, { buildingId: job.buildingId });

    expect(await getCustomerId(fixtures)).toBe(signedJob.customerId);
  });

  test("names the same customer in its next report", async () => {
    await finishSampleJob(fixtures, job.jobId);

    expect((await fixtures.read(getJob, job.jobId)).signedHeader.customer).toEqual(signedJob.signedHeader.customer);
  });

  test("follows a further change of the building's customer", async () => {
    const customerId = await fixtures.write(createSampleCustomer, { name: "Alster Wohnen" });

    await editBuilding(customerId, "Lindenallee 14");

    expect(await getCustomerId(fixtures)).toBe(customerId);
  });
});
