import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createSamplePlannedJob, measureSampleTaps } from "../../dev/sampleData/sampleJobs";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { redoJobPoint } from "./attempts";
import { saveBuilding } from "./buildings";
import { addPointToJob } from "./jobPointAddition";
import { getJobPoint, listJobPoints } from "./jobPoints";
import { restoreSkippedJobPoints, skipJobPoints } from "./jobPointSkipping";
import { getJob, reopenJob } from "./jobs";
import { saveNote } from "./notes";
import { listSignatures } from "./signatures";
import { deleteItem } from "./structureDeletion";
import { renameNode, updatePoint } from "./structureEdits";

const POINT_EDIT = {
  name: "Meter",
  templateId: "general-flow",
  parameters: { method: "timed" },
  targetMin: 0,
  targetMax: 1.5,
};

let fixtures;
let job;

beforeEach(async () => {
  fixtures = await createJobFixtures();
  job = await fixtures.write(createSamplePlannedJob);
  await fixtures.write(measureSampleTaps, [job.jobPoints[0]]);
});

const getRoom = (pointIndex) => ({ id: job.jobPoints[pointIndex].locationPath[2].id, buildingId: job.buildingId });
const getPoint = (pointIndex) => ({ id: job.jobPoints[pointIndex].pointId, buildingId: job.buildingId });

async function listRoomNames() {
  const jobPoints = await fixtures.read(listJobPoints, job.jobId);
  return jobPoints.map((jobPoint) => jobPoint.locationPath[2].name);
}

test("a pending point follows an edit of its measuring point", async () => {
  await fixtures.write(updatePoint, getPoint(1), POINT_EDIT);

  expect(await fixtures.read(getJobPoint, job.jobPoints[1].id)).toMatchObject({
    ...POINT_EDIT,
    unit: "m³/h",
    template: { id: "general-flow" },
  });
});

test("a measured point keeps its copy", async () => {
  await fixtures.write(updatePoint, getPoint(0), POINT_EDIT);

  expect(await fixtures.read(getJobPoint, job.jobPoints[0].id)).toMatchObject({
    name: "Cold tap",
    templateId: "cold-tap",
  });
});

test("a renamed room changes only in the pending points", async () => {
  await fixtures.write(renameNode, getRoom(0), "Pantry");

  expect(await listRoomNames()).toEqual(["Kitchen", "Pantry", "Bathroom", "Bathroom"]);
});

test("a renamed floor changes in the pending points of all its rooms", async () => {
  const [floor] = job.jobPoints[0].locationPath;

  await fixtures.write(renameNode, { id: floor.id, buildingId: job.buildingId }, "Attic");

  const jobPoints = await fixtures.read(listJobPoints, job.jobId);
  expect(jobPoints.map((jobPoint) => jobPoint.locationPath[0].name)).toEqual(["1st floor", "Attic", "Attic", "Attic"]);
});

test("a deleted room keeps only its measured point, at the same position", async () => {
  await fixtures.write(deleteItem, getRoom(0));

  expect(await listRoomNames()).toEqual(["Kitchen", "Bathroom", "Bathroom"]);
});

test.each([
  ["a note", (connection, jobPointId) => saveNote(connection, jobPointId, "Tap drips")],
  ["a skip reason", (connection, jobPointId) => skipJobPoints(connection, [jobPointId], "Not present")],
])("a deleted point stays in the job if it has %s", async (_, annotatePoint) => {
  await fixtures.write(annotatePoint, job.jobPoints[1].id);

  await fixtures.write(deleteItem, getPoint(1));

  expect(await fixtures.read(listJobPoints, job.jobId)).toHaveLength(4);
});

test("the job is ready for signing once its last pending point is deleted", async () => {
  await fixtures.write(deleteItem, getRoom(0));
  await fixtures.write(deleteItem, getRoom(2));

  expect((await fixtures.read(getJob, job.jobId)).status).toBe("signing");
});

test("the job follows the building to another customer", async () => {
  const customerId = await fixtures.write(createSampleCustomer, { name: "Elbe Immobilien" });

  await fixtures.write(saveBuilding, { id: job.buildingId, customerId, name: "Lindenallee 14" });

  expect((await fixtures.read(getJob, job.jobId)).customerName).toBe("Elbe Immobilien");
});

test("a reopened job's skipped point takes an edit made while the job was finished", async () => {
  job = await fixtures.createFinishedJob({ lockedUnits: ["Flat 1"] });
  await fixtures.write(updatePoint, getPoint(0), POINT_EDIT);

  await fixtures.write(reopenJob, job.jobId);

  expect(await fixtures.read(getJobPoint, job.jobPoints[0].id)).toMatchObject(POINT_EDIT);
});

test("an edit of the building leaves a job's signatures in place", async () => {
  job = await fixtures.createSignedJob({ lockedUnits: ["Flat 1"] });

  await fixtures.write(renameNode, getRoom(0), "Pantry");

  expect(await fixtures.read(listSignatures, job.jobId)).toHaveLength(1);
});

test.each([
  ["restoreSkippedJobPoints", (connection, jobPointId) => restoreSkippedJobPoints(connection, [jobPointId])],
  ["redoJobPoint", redoJobPoint],
])("%s applies an edit made while the job was signed", async (_, restorePoint) => {
  job = await fixtures.createSignedJob({ lockedUnits: ["Flat 1"] });
  await fixtures.write(updatePoint, getPoint(0), POINT_EDIT);

  await fixtures.write(restorePoint, job.jobPoints[0].id);

  expect(await fixtures.read(getJobPoint, job.jobPoints[0].id)).toMatchObject(POINT_EDIT);
});

test("adding a point applies an edit made while the job was signed", async () => {
  job = await fixtures.createSignedJob({ lockedUnits: ["Flat 1"] });
  await fixtures.write(updatePoint, getPoint(0), POINT_EDIT);

  await fixtures.write(addPointToJob, job.jobId, { name: "Riser", templateId: "hot-tap", locationPath: [] });

  expect(await fixtures.read(getJobPoint, job.jobPoints[0].id)).toMatchObject(POINT_EDIT);
});

test("a point that was deleted while skipped and then restored survives the addition of another", async () => {
  const { id, locationPath } = job.jobPoints[1];
  await fixtures.write(skipJobPoints, [id], "Not present");
  await fixtures.write(deleteItem, getPoint(1));
  await fixtures.write(restoreSkippedJobPoints, [id]);

  await fixtures.write(addPointToJob, job.jobId, { ...POINT_EDIT, locationPath });

  expect((await fixtures.read(getJobPoint, id)).status).toBe("pending");
});
