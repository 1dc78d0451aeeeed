import { saveBuilding } from "../../../src/database/buildings";
import { createPlannedJob } from "../../../src/database/jobCreation";
import { listJobPoints } from "../../../src/database/jobPoints";
import { skipJobPoints } from "../../../src/database/jobPointSkipping";
import { finishSampleJob } from "../finishSampleJob";
import { measureJobPoint } from "../measureJobPoint";
import { createSampleBuilding, createSampleCustomer } from "../sampleBuildings";

const CONTACTS = [
  { name: "Petra Lange", role: "Property manager", phone: "+49 40 5550 1234", email: "lange@example.com" },
  { name: "Jens Albers", role: "Caretaker", phone: "+49 171 555 0199" },
];
const OTHER_CUSTOMERS = [
  { name: "Anke Müller", city: "Pinneberg" },
  { name: "Bäckerei Sørensen", company: "Sørensen & Töchter KG", city: "Wedel" },
  { name: "Wohnungseigentümergemeinschaft Am Alten Güterbahnhof 12–18", city: "Norderstedt" },
];

export const buildingDataSets = {
  /** Several customers and buildings. The building `buildingId` has a job in which one flat was skipped. */
  plannedBuildings({ database }, { floorCount = 6, unitCount = 4 } = {}) {
    return database.write(async (connection) => {
      for (const customer of OTHER_CUSTOMERS) {
        await createSampleCustomer(connection, { ...customer, contacts: [] });
      }
      const customerId = await createSampleCustomer(connection, { contacts: CONTACTS });
      await createSampleBuilding(connection, { customerId, name: "Hafenweg 2", floorCount: 2, unitCount: 2 });
      await saveBuilding(connection, { customerId, name: "Parkring 40", notes: "Key from the caretaker in Flat 1." });
      const buildingId = await createSampleBuilding(connection, { customerId, floorCount, unitCount });
      const jobId = await createPlannedJob(connection, { buildingId });
      const firstFlatPoints = (await listJobPoints(connection, jobId)).slice(0, 4);
      await skipJobPoints(
        connection,
        firstFlatPoints.map(({ id }) => id),
        "No access",
      );
      return { customerId, buildingId };
    });
  },

  async customerWithReport(context) {
    const jobId = await context.database.write(async (connection) => {
      const plannedJobId = await createPlannedJob(connection, { buildingId: await createSampleBuilding(connection) });
      for (const { id, templateId } of await listJobPoints(connection, plannedJobId)) {
        await measureJobPoint(connection, id, { values: templateId === "hot-tap" ? 58.4 : 12.6 });
      }
      return plannedJobId;
    });
    await finishSampleJob(context, jobId);
  },
};
