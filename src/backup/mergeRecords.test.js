import { createSampleBuilding } from "../../dev/sampleData/sampleBuildings";
import { completeJob, transferData } from "../../test/support/backupTools";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { getBuilding } from "../database/buildings";
import { getCustomer, saveCustomer } from "../database/customers";
import { createPlannedJob } from "../database/jobCreation";
import { listJobPoints } from "../database/jobPoints";
import { listStructureRows } from "../database/structure";
import { deleteItem } from "../database/structureDeletion";
import { addDrafts, addNode, addPoint, renameNode } from "../database/structureEdits";

let office;
let technician;
let buildingId;
let rowsByName;

/** Runs a write with a later timestamp than every write before it. */
function editLater(environment, operation) {
  jest.setSystemTime(Date.now() + 1000);
  return environment.database.write(operation);
}

function renameKitchen(environment, name) {
  return editLater(environment, (connection) => renameNode(connection, rowsByName.Kitchen, name));
}

function createJob(environment) {
  return editLater(environment, (connection) => createPlannedJob(connection, { buildingId }));
}

function addBathroom(environment) {
  return editLater(environment, async (connection) => {
    const nodeId = await addNode(connection, {
      buildingId,
      parentId: rowsByName["Flat 1"].id,
      kind: "room",
      name: "Bathroom",
    });
    await addPoint(connection, { buildingId, nodeId, name: "Shower", templateId: "hot-tap" });
  });
}

async function listNames({ database }) {
  const rows = await database.read((connection) => listStructureRows(connection, buildingId));
  return rows.map((row) => row.name);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "setTimeout", "clearTimeout"] });
  office = await createTestEnvironment();
  technician = await createTestEnvironment();
  buildingId = await office.database.write((connection) =>
    createSampleBuilding(connection, { roomNames: ["Kitchen"] }),
  );
  const rows = await office.database.read((connection) => listStructureRows(connection, buildingId));
  rowsByName = Object.fromEntries(rows.map((row) => [row.name, row]));
  await transferData(office, technician, { buildingId });
});

describe("a finished job that returns to the office", () => {
  async function returnJob() {
    await addBathroom(technician);
    const jobId = await createJob(technician);
    const pdfPath = await completeJob(technician, jobId);
    await transferData(technician, office, { jobId });
    return pdfPath;
  }

  test("brings the signed PDF", async () => {
    const pdfPath = await returnJob();

    expect(await office.services.fileStorage.readBase64(pdfPath)).toBe(
      await technician.services.fileStorage.readBase64(pdfPath),
    );
  });

  test("brings the room that was added on site", async () => {
    await returnJob();

    expect(await listNames(office)).toEqual([
      "1st floor",
      "Flat 1",
      "Kitchen",
      "Cold tap",
      "Hot tap",
      "Bathroom",
      "Shower",
    ]);
  });

  test("keeps its samples when its recording ids are taken", async () => {
    await completeJob(office, await createJob(office));

    await returnJob();

    const rows = await office.database.read((connection) =>
      connection.getAll("SELECT count(*) AS sample_count FROM samples GROUP BY recording_id"),
    );
    expect(rows.map((row) => row.sampleCount)).toEqual([31, 31, 31, 31, 31]);
  });

  test("shows the added room although the office deleted its floor", async () => {
    await completeJob(office, await createJob(office));
    await editLater(office, (connection) => deleteItem(connection, rowsByName["1st floor"]));

    await returnJob();

    expect(await listNames(office)).toEqual(["1st floor", "Flat 1", "Bathroom", "Shower"]);
  });
});

test("takes the file's edit when it is newer", async () => {
  await renameKitchen(office, "Older");
  await renameKitchen(technician, "Newer");

  await transferData(technician, office, { buildingId });

  expect(await listNames(office)).toContain("Newer");
});

test("keeps the local edit when it is newer", async () => {
  await renameKitchen(technician, "Older");
  await renameKitchen(office, "Newer");

  await transferData(technician, office, { buildingId });

  expect(await listNames(office)).toContain("Newer");
});

test("previews each kind of change", async () => {
  await renameKitchen(technician, "Pantry");
  await addBathroom(technician);

  const countsByTable = await transferData(technician, office, { buildingId });

  expect(countsByTable.structure_nodes).toEqual({ added: 1, updated: 1, unchanged: 2 });
});

test("takes the contact persons of the newer customer", async () => {
  const { customerId } = await office.database.read((connection) => getBuilding(connection, buildingId));
  await editLater(technician, (connection) =>
    saveCustomer(connection, { id: customerId, name: "Nord", contacts: [{ name: "Ali Kaya" }] }),
  );

  await transferData(technician, office, { buildingId });

  const { contacts } = await office.database.read((connection) => getCustomer(connection, customerId));
  expect(contacts.map((contact) => contact.name)).toEqual(["Ali Kaya"]);
});

test("does not delete a room that the other phone deleted", async () => {
  await completeJob(technician, await createJob(technician));
  await editLater(technician, (connection) => deleteItem(connection, rowsByName.Kitchen));

  await transferData(technician, office);

  expect(await listNames(office)).toEqual(["1st floor", "Flat 1", "Kitchen", "Cold tap", "Hot tap"]);
});

test("applies an imported edit to the pending points of an open job", async () => {
  const jobId = await createJob(technician);
  await renameKitchen(office, "Pantry");

  await transferData(office, technician, { buildingId });

  const [jobPoint] = await technician.database.read((connection) => listJobPoints(connection, jobId));
  expect(jobPoint.locationPath.at(-1).name).toBe("Pantry");
});

test("refuses a merge that exceeds 5,000 points in a building", async () => {
  const drafts = Array(2600).fill({ kind: "point", name: "Tap", templateId: "hot-tap" });
  await editLater(office, (connection) => addDrafts(connection, { buildingId }, drafts));
  await editLater(technician, (connection) => addDrafts(connection, { buildingId }, drafts));

  await expect(transferData(technician, office, { buildingId })).rejects.toThrow("5202");
});
