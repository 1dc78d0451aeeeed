import { saveBuilding } from "../../../src/database/buildings";
import { createPlannedJob } from "../../../src/database/jobCreation";
import { addDrafts } from "../../../src/database/structureEdits";
import { createJobInProgress, loadStandardData } from "../loadStandardData";
import { createSampleCustomer } from "../sampleBuildings";
import { createSamplePlannedJob, createSampleQuickJob } from "../sampleJobs";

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

export const jobDataSets = {
  standard: loadStandardData,
  jobInProgress: ({ database }) => database.write((connection) => createJobInProgress(connection)),
  irregularJob: ({ database }) => database.write(createIrregularJob),
  unplannedBuilding: ({ database }) => database.write(createEmptyBuilding),
  draftJob: ({ database }, options) => database.write((connection) => createSamplePlannedJob(connection, options)),
  singlePointJob: ({ database }, options) => database.write((connection) => createSampleQuickJob(connection, options)),
};
