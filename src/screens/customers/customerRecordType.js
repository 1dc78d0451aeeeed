import { joinParts } from "../../domain/text";

export function getCustomerStyle(customer) {
  return { icon: customer.company ? "briefcase" : "person", tone: "accent" };
}

/** @type {import("../records/useRecordSearch").RecordType} */
export const CUSTOMER_RECORD_TYPE = {
  keyPrefix: "customers:list",
  illustration: "customers",
  getSearchFields: ({ name, company, street, postcode, city, contactNames }) => [
    name,
    company,
    street,
    postcode,
    city,
    contactNames,
  ],
  describeRecord: (customer, { t }) => ({
    ...getCustomerStyle(customer),
    subtitle: joinParts([
      customer.company,
      customer.city,
      customer.buildingCount > 0 && t("customers:buildingCount", { count: customer.buildingCount }),
    ]),
  }),
};
