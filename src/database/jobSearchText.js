import { buildSearchText } from "../domain/text";

/** Stores the normalised text that the archive searches, because SQLite's LIKE is case-sensitive beyond ASCII. */
export async function refreshJobSearchText(connection, jobId) {
  const fields = await connection.getFirst(
    `SELECT jobs.report_number, jobs.location, jobs.technician_name,
       customers.name AS customer_name, customers.company, customers.street, customers.postcode, customers.city,
       buildings.name AS building_name, buildings.address,
       (SELECT group_concat(DISTINCT name) FROM job_points WHERE job_id = jobs.id AND point_id IS NULL) AS point_names
     FROM jobs
     LEFT JOIN customers ON customers.id = jobs.customer_id
     LEFT JOIN buildings ON buildings.id = jobs.building_id
     WHERE jobs.id = ?`,
    [jobId],
  );
  await connection.updateRow("jobs", jobId, { searchText: buildSearchText(Object.values(fields)) });
}
