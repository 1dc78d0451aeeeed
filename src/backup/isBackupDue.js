import { getSettings } from "../database/settings";

const REMINDER_THRESHOLD_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns whether a job was finished more than 30 days after the last backup or, without one, after the first job. */
export async function isBackupDue(connection) {
  const { lastBackupAt } = await getSettings(connection);
  const { firstFinishedAt, lastFinishedAt } = await connection.getFirst(
    `SELECT (SELECT min(finished_at) FROM jobs WHERE status = 'finished') AS first_finished_at,
       (SELECT max(finished_at) FROM jobs WHERE status = 'finished') AS last_finished_at`,
  );
  if (lastFinishedAt === null) {
    return false;
  }
  return Date.parse(lastFinishedAt) - Date.parse(lastBackupAt ?? firstFinishedAt) > REMINDER_THRESHOLD_MS;
}
