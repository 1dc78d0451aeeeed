/** Takes an array of ids as its one parameter, which binds as JSON and so has no limit on its length. */
export const IN_ID_LIST = "IN (SELECT value FROM json_each(?))";

// Subqueries that take a job id as their one parameter.
export const JOB_POINT_IDS = "SELECT id FROM job_points WHERE job_id = ?";
export const ATTEMPT_IDS = `SELECT id FROM attempts WHERE job_point_id IN (${JOB_POINT_IDS})`;

// Conditions on a row of job_points.
export const HAS_ATTEMPT = "EXISTS (SELECT 1 FROM attempts WHERE job_point_id = job_points.id)";
export const HAS_PHOTO_OR_NOTE = `(EXISTS (SELECT 1 FROM photos WHERE job_point_id = job_points.id)
  OR EXISTS (SELECT 1 FROM notes WHERE job_point_id = job_points.id))`;
