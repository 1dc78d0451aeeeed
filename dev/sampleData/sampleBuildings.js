import { saveBuilding } from "../../src/database/buildings";
import { saveCustomer } from "../../src/database/customers";
import { generateStructure } from "../../src/database/structureGeneration";
import { createLocalizer } from "../../src/locales/localizer";

const localizer = createLocalizer({ locale: "en-GB" });

export function createSampleCustomer(connection, overrides = {}) {
  return saveCustomer(connection, {
    name: "Wohnbau Nord",
    street: "Postweg 8",
    postcode: "20095",
    city: "Hamburg",
    contacts: [
      { name: "Petra Lange", role: "Property manager", phone: "+49 40 5550 1234", email: "lange@example.com" },
    ],
    ...overrides,
  });
}

export function createSamplePlan(overrides = {}) {
  return {
    floorCount: 1,
    firstFloorNumber: 1,
    unitCount: 1,
    unitName: "Flat",
    unitNumbering: "consecutive",
    roomNames: ["Kitchen", "Bathroom"],
    points: [
      { name: "Cold tap", templateId: "cold-tap" },
      { name: "Hot tap", templateId: "hot-tap" },
    ],
    ...overrides,
  };
}

/** Creates `floorCount` floors of `unitCount` flats with four points each; without `customerId`, also a customer. */
export async function createSampleBuilding(connection, options = {}) {
  const { customerId, name = "Lindenallee 14", address = "20259 Hamburg", notes, ...planOverrides } = options;
  const buildingId = await saveBuilding(connection, {
    customerId: customerId ?? (await createSampleCustomer(connection)),
    name,
    address,
    notes,
  });
  await generateStructure(connection, { buildingId }, createSamplePlan(planOverrides), localizer);
  return buildingId;
}
