import { findResumeJobPoint, listJobPoints } from "./jobPoints";
import { addJobSummaries, getJob } from "./jobs";

const RECENT_JOB_COUNT = 4;

// The unary plus keeps SQLite on the index that provides the order, so that it does not sort every finished job.
const STATUS_CONDITIONS = {
  all: "TRUE",
  open: "status IN ('draft', 'in_progress', 'signing')",
  started: "status IN ('in_progress', 'signing')",
  finished: "+status = 'finished'",
};

/** Returns a page of jobs with their summaries, most recently changed first. */
export async function listJobs(connection, { statusFilter, afterRow, limit }) {
  const cursorCondition = afterRow ? "AND (updated_at, id) < (?, ?)" : "";
  const jobRows = await connection.getAll(
    `SELECT * FROM jobs WHERE ${STATUS_CONDITIONS[statusFilter]} ${cursorCondition}
     ORDER BY updated_at DESC, id DESC LIMIT ?`,
    afterRow ? [afterRow.updatedAt, afterRow.id, limit] : [limit],
  );
  return addJobSummaries(connection, jobRows);
}

/** `activeJob` is the started, unfinished job that changed last, or null. `recentJobs` do not repeat it. */
export async function getHomeSummary(connection) {
  const [activeJob = null] = await listJobs(connection, { statusFilter: "started", limit: 1 });
  const latestJobs = await listJobs(connection, { statusFilter: "all", limit: RECENT_JOB_COUNT });
  return {
    activeJob,
    resumePoint: activeJob && (await findResumeJobPoint(connection, activeJob)),
    recentJobs: latestJobs.filter((job) => job.id !== activeJob?.id),
    hasCustomers: (await connection.getFirst("SELECT id FROM customers WHERE NOT is_archived LIMIT 1")) !== null,
  };
}

export async function getJobOverview(connection, jobId) {
  const job = await getJob(connection, jobId);
  return {
    job,
    jobPoints: await listJobPoints(connection, jobId),
    resumePoint: await findResumeJobPoint(connection, job),
  };
}
