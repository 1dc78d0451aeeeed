import { getBuilding } from "../database/buildings";
import { getCustomer } from "../database/customers";
import { getSettings } from "../database/settings";
import { resolveLocale } from "../locales/i18n";

async function getCustomerFields(connection, customerId) {
  const { name, company, street, postcode, city, country } = await getCustomer(connection, customerId);
  return { name, company, street, postcode, city, country };
}

async function getBuildingFields(connection, buildingId) {
  const { name, address } = await getBuilding(connection, buildingId);
  return { name, address };
}

/**
 * Returns everything that a report prints and that can be edited after the job is finished. `logoPath` still names
 * the file of the settings, which the caller copies.
 */
export async function createSignedHeader(connection, job, { languageTag, timeZone }) {
  const settings = await getSettings(connection);
  return {
    title: job.title,
    customer: job.customerId ? await getCustomerFields(connection, job.customerId) : null,
    building: job.buildingId ? await getBuildingFields(connection, job.buildingId) : null,
    company: {
      name: settings.companyName,
      address: settings.companyAddress,
      phone: settings.companyPhone,
      email: settings.companyEmail,
    },
    logoPath: settings.logoPath,
    technicianName: job.technicianName,
    location: job.location,
    locale: resolveLocale(settings.language, languageTag),
    timeZone,
  };
}
