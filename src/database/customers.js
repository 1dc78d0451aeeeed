import { compareNames } from "../domain/text";
import { UserFacingError } from "../domain/UserFacingError";
import { archiveRecords, purgeArchivedRecords } from "./archivedRecords";
import { saveRecord } from "./saveRecord";

const SELECT_CUSTOMERS = `
  SELECT *,
    (SELECT COUNT(*) FROM buildings WHERE customer_id = customers.id AND is_archived = 0) AS building_count,
    (SELECT GROUP_CONCAT(name, ' ') FROM contact_persons WHERE customer_id = customers.id) AS contact_names
  FROM customers`;

/** Returns the customers in natural order, each with `buildingCount` and, for searching, `contactNames`. */
export async function listCustomers(connection, { includeArchived = false } = {}) {
  const customers = await connection.getAll(`${SELECT_CUSTOMERS} WHERE ? OR is_archived = 0`, [includeArchived]);
  return customers.sort((first, second) => compareNames(first.name, second.name));
}

/** Returns a customer, archived or not, with `buildingCount` and `contacts`. */
export async function getCustomer(connection, customerId) {
  const customer = await connection.getFirst(`${SELECT_CUSTOMERS} WHERE id = ?`, [customerId]);
  if (!customer) {
    throw new Error(`Unknown customerId: ${customerId}`);
  }
  const contacts = await connection.getAll("SELECT * FROM contact_persons WHERE customer_id = ? ORDER BY sort_index", [
    customerId,
  ]);
  return { ...customer, contacts };
}

/** Returns `{ jobCount, finishedJobCount }`. */
export function countCustomerJobs(connection, customerId) {
  return connection.getFirst(
    `SELECT COUNT(*) AS job_count, COUNT(*) FILTER (WHERE status = 'finished') AS finished_job_count
     FROM jobs WHERE customer_id = ?`,
    [customerId],
  );
}

async function replaceContacts(connection, customerId, contacts) {
  await connection.run("DELETE FROM contact_persons WHERE customer_id = ?", [customerId]);
  await connection.insertRows(
    "contact_persons",
    contacts.map(({ name, role, phone, email }, sortIndex) => ({
      id: connection.createId(),
      customerId,
      name,
      role,
      phone,
      email,
      sortIndex,
    })),
  );
}

/** Creates a customer, or updates the one with `id`, together with all its `contacts`. Returns the id. */
export async function saveCustomer(connection, { id, name, company, street, postcode, city, country, contacts = [] }) {
  const customerId = await saveRecord(connection, "customers", { id, name, company, street, postcode, city, country });
  await replaceContacts(connection, customerId, contacts);
  return customerId;
}

/** Erases a customer, or archives one to which a job or an archived building refers. */
export async function deleteCustomer(connection, customerId) {
  const { buildingCount } = await getCustomer(connection, customerId);
  if (buildingCount > 0) {
    throw new UserFacingError(`customerId ${customerId} has buildingCount ${buildingCount}`, {
      messageKey: "customers:delete.blockedTitle",
    });
  }
  await archiveRecords(connection, "customers", [customerId]);
  await purgeArchivedRecords(connection);
}
