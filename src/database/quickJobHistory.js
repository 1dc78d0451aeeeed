import { getSettings } from "./settings";

async function findLastParameters(connection, templateId) {
  const row = await connection.getFirst(
    `SELECT coalesce(
       (SELECT parameters FROM attempts WHERE job_point_id = job_points.id ORDER BY attempt_number DESC LIMIT 1),
       job_points.parameters
     ) AS parameters
     FROM jobs CROSS JOIN job_points ON job_points.job_id = jobs.id
     WHERE mode = 'quick' AND template_id = ?
     ORDER BY jobs.updated_at DESC LIMIT 1`,
    [templateId],
  );
  return row?.parameters ?? {};
}

/** Returns `{ templateId, parameters }` for each procedure of the latest quick measurements, most recent first. */
export async function listRecentProcedures(connection) {
  const { recentTemplateIds } = await getSettings(connection);
  const procedures = [];
  for (const templateId of recentTemplateIds) {
    procedures.push({ templateId, parameters: await findLastParameters(connection, templateId) });
  }
  return procedures;
}
