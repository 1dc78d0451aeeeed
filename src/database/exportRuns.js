import { getTimestamp } from "./getTimestamp";

export async function createExportRun(connection, jobIds) {
  const id = connection.createId();
  await connection.insertRow("export_runs", {
    id,
    jobIds,
    total: jobIds.length,
    status: "running",
    startedAt: getTimestamp(),
  });
  return id;
}

/** `changes` holds `done`, the number of exported jobs, or the final `status`. */
export function updateExportRun(connection, exportRunId, changes) {
  return connection.updateRow("export_runs", exportRunId, changes);
}

/** Marks the runs of a killed app as failed. */
export function failInterruptedExportRuns(connection) {
  return connection.run("UPDATE export_runs SET status = 'failed' WHERE status = 'running'");
}
