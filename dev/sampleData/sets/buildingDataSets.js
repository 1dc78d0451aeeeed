import { saveBuilding } from "../../../src/database/buildings";
import { skipJobPoints } from "../../../src/database/jobPointSkipping";
import { finishSampleJob } from "../finishSampleJob";
import { createSampleBuilding, createSampleCustomer } from "../sampleBuildings";
import { createSamplePlannedJob } from "../sampleJobs";
import { createMeasuredBuildingJob } from "../sampleReportJobs";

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
      const { buildingId, jobPoints } = await createSamplePlannedJob(connection, { customerId, floorCount, unitCount });
      const firstUnitPointIds = jobPoints.slice(0, 4).map(({ id }) => id);
      await skipJobPoints(connection, firstUnitPointIds, "No access");
      return { customerId, buildingId };
    });
  },

  async customerWithReport(context) {
    const { jobId } = await context.database.write((connection) => createMeasuredBuildingJob(connection));
    await finishSampleJob(context, jobId);
  },
};
