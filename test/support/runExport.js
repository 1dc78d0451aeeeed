import { createLocalizer } from "../../src/locales/localizer";
import { exportJobs } from "../../src/reports/export/exportJobs";
import { readZip } from "./readZip";

/** Calls `exportJobs` with defaults for everything but `jobIds`. */
export function runExport(environment, jobIds, { locale = "en-GB", ...options } = {}) {
  const request = { jobIds, title: "Reports", signal: new AbortController().signal, onProgress: () => {}, ...options };
  return exportJobs(environment, request, createLocalizer({ locale }));
}

export async function exportZipEntries(environment, jobIds, options) {
  const { zipPath } = await runExport(environment, jobIds, options);
  return readZip(await environment.services.fileStorage.readBytes(zipPath));
}

export function listExportRuns({ database }) {
  return database.read((connection) => connection.getAll("SELECT job_ids, total, done, status FROM export_runs"));
}
