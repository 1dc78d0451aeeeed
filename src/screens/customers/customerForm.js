import { z } from "zod";
import { getCustomer, saveCustomer } from "../../database/customers";
import { isPhoneNumber } from "../../domain/contactLinks";
import { createOptionalEmailSchema, createOptionalTextSchema, createRequiredTextSchema } from "../../utils/formSchemas";
import { getTextValues } from "../records/getTextValues";

function createContactSchema(localizer) {
  return z.object({
    name: createRequiredTextSchema(localizer),
    role: createOptionalTextSchema(localizer),
    phone: createOptionalTextSchema(localizer).refine(
      (phone) => phone === null || isPhoneNumber(phone),
      localizer.t("customers:contact.invalidPhone"),
    ),
    email: createOptionalEmailSchema(localizer),
  });
}

function createCustomerSchema(localizer) {
  const optionalText = createOptionalTextSchema(localizer);
  return z.object({
    name: createRequiredTextSchema(localizer),
    company: optionalText,
    street: optionalText,
    postcode: optionalText,
    city: optionalText,
    country: optionalText,
    contacts: z.array(createContactSchema(localizer)),
  });
}

export function getContactFormValues(contact) {
  return getTextValues(contact, ["name", "role", "phone", "email"]);
}

/** Returns the FormDefinition for `customer`, which has no `id` if it is new. Saving resolves to the stored customer. */
export function createCustomerForm(customer, localizer) {
  return {
    schema: createCustomerSchema(localizer),
    defaultValues: {
      ...getTextValues(customer, ["name", "company", "street", "postcode", "city", "country"]),
      contacts: (customer.contacts ?? []).map(getContactFormValues),
    },
    saveValues: async (connection, values) =>
      getCustomer(connection, await saveCustomer(connection, { ...values, id: customer.id })),
  };
}
