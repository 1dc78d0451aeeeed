import { saveBuilding } from "../../../src/database/buildings";
import { createPlannedJob } from "../../../src/database/jobCreation";
import { skipJobPoints } from "../../../src/database/jobPointSkipping";
import { addDrafts } from "../../../src/database/structureEdits";
import { createJobInProgress, loadStandardData } from "../loadStandardData";
import { createSampleCustomer } from "../sampleBuildings";
import { createSamplePlannedJob, createSampleQuickJob } from "../sampleJobs";

const POINT_COUNT_PER_UNIT = 4;

const createPointDraft = (name, templateId = "hot-tap") => ({ kind: "point", name, templateId });
const createRoomDraft = (name, children = [createPointDraft("Hot tap")]) => ({ kind: "room", name, children });

const IRREGULAR_STRUCTURE = [
  createPointDraft("Gas supply pipe", "gas-tightness"),
  createRoomDraft("Boiler room", [
    createPointDraft("Boiler", "flue-gas-loss"),
    createPointDraft("Water heater", "heater-circulation"),
  ]),
  {
    kind: "section",
    name: "East wing",
    children: [
      {
        kind: "floor",
        name: "Ground floor",
        children: [
          createPointDraft("Riser 1", "general-temperature"),
          createRoomDraft("Canteen kitchen and scullery"),
          createRoomDraft(
            "Showers",
            Array.from({ length: 24 }, (_, index) => createPointDraft(`Shower ${index + 1}`)),
          ),
          { kind: "unit", name: "Caretaker’s flat", children: [createRoomDraft("Bathroom")] },
        ],
      },
    ],
  },
];

async function createEmptyBuilding(connection) {
  return saveBuilding(connection, { customerId: await createSampleCustomer(connection), name: "Sportzentrum Elbaue" });
}

async function createIrregularJob(connection) {
  const buildingId = await createEmptyBuilding(connection);
  await addDrafts(connection, { buildingId }, IRREGULAR_STRUCTURE);
  return createPlannedJob(connection, { buildingId });
}

/** Creates a job of 48 flats on 12 floors in which the first `skippedUnitCount` flats are skipped. */
async function createTowerBlockJob(connection, { skippedUnitCount }) {
  const { jobId, jobPoints } = await createSamplePlannedJob(connection, { floorCount: 12, unitCount: 4 });
  const skippedIds = jobPoints.slice(0, skippedUnitCount * POINT_COUNT_PER_UNIT).map(({ id }) => id);
  await skipJobPoints(connection, skippedIds, "No access");
  return { jobId };
}

export const jobDataSets = {
  standard: loadStandardData,
  jobInProgress: ({ database }) => database.write((connection) => createJobInProgress(connection)),
  towerBlockJob: ({ database }, options) => database.write((connection) => createTowerBlockJob(connection, options)),
  irregularJob: ({ database }) => database.write(createIrregularJob),
  unplannedBuilding: ({ database }) => database.write(createEmptyBuilding),
  draftJob: ({ database }, options) => database.write((connection) => createSamplePlannedJob(connection, options)),
  singlePointJob: ({ database }, options) => database.write((connection) => createSampleQuickJob(connection, options)),
};
